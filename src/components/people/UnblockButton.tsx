import type {PublicUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {useSetBlocked} from '../../hooks/useBlocks';
import {useToast} from '../../hooks/useToast';
import {Button} from '../Button';

export function UnblockButton({user}: {user: PublicUser}) {
  const {t} = useTranslation();
  const {showError} = useToast();
  const {mutate: setBlocked, isPending} = useSetBlocked(user.id);
  return (
    <Button
      label={t('profile.unblock')}
      accessibilityHint={user.displayName}
      isBusy={isPending}
      onPress={() => setBlocked(false, {onError: showError})}
    />
  );
}
