import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/routes';
import {SettingsGroup} from './SettingsGroup';

export function AccountGroup({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsGroup title={t('settings.account')}>
      {user.role === 'editor' && (
        <ListRow
          icon="drama-masks"
          label={t('settings.editorMode')}
          onPress={() => navigation.navigate('Editor')}
        />
      )}
      <ListRow
        icon="account-key-outline"
        label={t('passkeys.title')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        icon="account-cancel-outline"
        label={t('settings.blockedPeople')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
    </SettingsGroup>
  );
}
