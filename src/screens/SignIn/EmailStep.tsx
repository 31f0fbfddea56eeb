import {accountRoutes} from '@bambalina/core/accounts/routes';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {TextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useServices} from '../../hooks/useServices';
import {StepHeading} from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({initialEmail, onCodeSent}: EmailStepProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const form = useForm({
    schema: accountRoutes.sendEmailCode.body,
    initialValues: {email: initialEmail},
    async onSubmit(body) {
      await api.call('sendEmailCode', {body});
      onCodeSent(body.email);
    },
  });
  return (
    <>
      <StepHeading title={t('signIn.title')}>{t('signIn.intro')}</StepHeading>
      <TextField
        {...form.getTextFieldProps('email')}
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.submitError} />
      <Button
        variant="primary"
        label={t('signIn.sendCode')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
