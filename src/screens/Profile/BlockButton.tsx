import type {PublicUser} from '@bambalina/core/accounts/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {useSetBlocked} from '../../hooks/useBlocks';
import {useRunSignedIn} from '../../hooks/useSession';

export function BlockButton({user}: {user: PublicUser}) {
  const {t} = useTranslation();
  const runSignedIn = useRunSignedIn();
  const {mutateAsync: setBlocked} = useSetBlocked(user.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="account-cancel-outline"
        label={t('profile.block.label', {name: user.displayName})}
        onPress={() => runSignedIn(() => setIsConfirming(true))}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('profile.block.title', {handle: user.handle})}
          message={t('profile.block.message')}
          confirmLabel={t('profile.block.confirm')}
          onConfirm={() => setBlocked(true)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
