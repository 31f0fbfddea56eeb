import {profileFieldsSchema} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {ProfileFormFields} from '../../components/ProfileFormFields';
import {useEmailSignIn} from '../../hooks/useEmailSignIn';
import {useForm} from '../../hooks/useForm';
import {PolicyLinks} from './PolicyLinks';
import {StepHeading} from './StepHeading';

interface ProfileStepProps {
  token: string;
  onCreated: (user: CurrentUser) => Promise<void>;
}

export function ProfileStep({token, onCreated}: ProfileStepProps) {
  const {t} = useTranslation();
  const {createProfile} = useEmailSignIn();
  const form = useForm({
    schema: profileFieldsSchema,
    initialValues: {displayName: '', handle: ''},
    fieldsByErrorCode: {handle_taken: 'handle'},
    onSubmit: async fields => onCreated(await createProfile(token, fields)),
  });
  return (
    <>
      <StepHeading title={t('signIn.profileTitle')}>
        {t('signIn.profileIntro')}
      </StepHeading>
      <ProfileFormFields form={form} />
      <ErrorText message={form.submitError} />
      <Button
        variant="primary"
        label={t('signIn.continue')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      <PolicyLinks />
    </>
  );
}
