import {SECOND_MS} from '@bambalina/core/time/durations';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useEmailSignIn} from '../../hooks/useEmailSignIn';
import {useNow} from '../../hooks/useNow';
import {useToast} from '../../hooks/useToast';

const RESEND_DELAY_SECONDS = 30;

export function ResendCode({email}: {email: string}) {
  const {t} = useTranslation();
  const {sendCode} = useEmailSignIn();
  const {showError} = useToast();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess: () => setSentAt(now),
    onError: showError,
  });

  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.round((now - sentAt) / SECOND_MS);
  if (remainingSeconds <= 0) {
    return (
      <Button
        label={t('signIn.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    );
  }
  return (
    <AppText variant="label" color="secondary" centered>
      {t('signIn.resendCountdown', {
        countdown: `0:${String(remainingSeconds).padStart(2, '0')}`,
      })}
    </AppText>
  );
}
