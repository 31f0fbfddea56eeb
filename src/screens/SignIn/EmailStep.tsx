import {accountRoutes} from '@bambalina/core/accounts/routes';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {TextField} from '../../components/TextField';
import {useEmailSignIn} from '../../hooks/useEmailSignIn';
import {useForm} from '../../hooks/useForm';
import {StepHeading} from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({initialEmail, onCodeSent}: EmailStepProps) {
  const {t} = useTranslation();
  const {sendCode} = useEmailSignIn();
  const form = useForm({
    schema: accountRoutes.sendEmailCode.body,
    initialValues: {email: initialEmail},
    async onSubmit({email}) {
      await sendCode(email);
      onCodeSent(email);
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
