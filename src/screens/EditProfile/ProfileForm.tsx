import {profileFieldsSchema} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DiscardChangesGuard} from '../../components/DiscardChangesGuard';
import {ErrorText} from '../../components/ErrorText';
import {ProfileFormFields} from '../../components/ProfileFormFields';
import {useUpdateUser} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useAppNavigation} from '../../navigation/routes';

export function ProfileForm({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const updateUser = useUpdateUser();
  const form = useForm({
    schema: profileFieldsSchema,
    initialValues: {displayName: user.displayName, handle: user.handle},
    fieldsByErrorCode: {handle_taken: 'handle'},
    onSubmit: fields =>
      updateUser.mutateAsync(fields, {onSuccess: () => navigation.goBack()}),
  });
  return (
    <>
      <ProfileFormFields form={form} />
      <ErrorText message={form.submitError} />
      <Button
        variant="primary"
        label={t('common.save')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      <DiscardChangesGuard form={form} />
    </>
  );
}
