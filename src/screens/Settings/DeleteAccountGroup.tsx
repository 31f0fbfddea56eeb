import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useDeleteAccount} from '../../hooks/useAccount';
import {useToast} from '../../hooks/useToast';
import {ActionRow} from './ActionRow';
import {SettingsGroup} from './SettingsGroup';

export function DeleteAccountGroup({userId}: {userId: string}) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const deleteAccount = useDeleteAccount(userId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteAccount();
    showToast({message: t('settings.deleteAccount.done')});
  }

  return (
    <>
      <SettingsGroup>
        <ActionRow
          icon="trash-can-outline"
          color="danger"
          label={t('settings.deleteAccount.label')}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteAccount.title')}
          message={t('settings.deleteAccount.message')}
          confirmLabel={t('settings.deleteAccount.confirm')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
