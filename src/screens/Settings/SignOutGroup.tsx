import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useSignOut} from '../../hooks/useSignOut';
import {useToast} from '../../hooks/useToast';
import {ActionRow} from './ActionRow';
import {SettingsGroup} from './SettingsGroup';

export function SignOutGroup({userId}: {userId: string}) {
  return (
    <SettingsGroup>
      <SignOutRow userId={userId} />
      <SignOutEverywhereRow userId={userId} />
    </SettingsGroup>
  );
}

function SignOutRow({userId}: {userId: string}) {
  const {t} = useTranslation();
  const {showError} = useToast();
  const {flushChanges, signOut} = useSignOut(userId);
  const flush = useMutation({
    mutationFn: flushChanges,
    async onSuccess(unsentCount) {
      if (unsentCount === 0) {
        await signOut();
      }
    },
    onError: showError,
  });
  return (
    <>
      <ActionRow
        icon="logout"
        label={t('settings.signOut.label')}
        isBusy={flush.isPending}
        onPress={() => flush.mutate()}
      />
      {flush.isSuccess && flush.data > 0 && (
        <ConfirmSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.unsent', {count: flush.data})}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={signOut}
          onClose={flush.reset}
        />
      )}
    </>
  );
}

function SignOutEverywhereRow({userId}: {userId: string}) {
  const {t} = useTranslation();
  const {flushChanges, signOutEverywhere} = useSignOut(userId);
  const flush = useMutation({mutationFn: flushChanges});
  const warning = flush.data
    ? `\n\n${t('settings.signOut.unsent', {count: flush.data})}`
    : '';
  return (
    <>
      <ActionRow
        icon="devices"
        label={t('settings.signOutEverywhere.label')}
        isBusy={flush.isPending}
        onPress={() => flush.mutate()}
      />
      {flush.isSuccess && (
        <ConfirmSheet
          title={t('settings.signOutEverywhere.title')}
          message={t('settings.signOutEverywhere.message') + warning}
          confirmLabel={t('settings.signOutEverywhere.label')}
          onConfirm={signOutEverywhere}
          onClose={flush.reset}
        />
      )}
    </>
  );
}
