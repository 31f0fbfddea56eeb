import {
  accountRoutes,
  type SignInResult,
} from '@bambalina/core/accounts/routes';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {useEmailSignIn} from '../../hooks/useEmailSignIn';
import {useForm} from '../../hooks/useForm';
import {CodeInput} from './CodeInput';
import {ResendCode} from './ResendCode';
import {StepHeading} from './StepHeading';

interface CodeStepProps {
  email: string;
  onVerified: (result: SignInResult) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({email, onVerified, onChangeEmail}: CodeStepProps) {
  const {t} = useTranslation();
  const {verifyCode} = useEmailSignIn();
  const form = useForm({
    schema: accountRoutes.verifyEmailCode.body,
    initialValues: {email, code: ''},
    onSubmit: async body => onVerified(await verifyCode(body)),
  });
  return (
    <>
      <StepHeading title={t('signIn.codeTitle')}>
        {t('signIn.codeIntro')}
        {'\n'}
        <AppText bold>{email}</AppText>
      </StepHeading>
      <CodeInput
        onChange={code => form.setValue('code', code)}
        onSubmit={form.submit}
      />
      <ErrorText message={form.getError('code') ?? form.submitError} />
      <Button
        variant="primary"
        label={t('signIn.continue')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCode email={email} />
      <Button
        variant="link"
        label={t('signIn.changeEmail')}
        onPress={onChangeEmail}
      />
    </>
  );
}
