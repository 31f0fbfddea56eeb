import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useUpdateUser} from '../../hooks/useAccount';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useToast} from '../../hooks/useToast';
import {spacing} from '../../styles/theme';
import {SettingsGroup} from './SettingsGroup';

export function NotificationsGroup({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const {showError} = useToast();
  const {status, requestPermission} = usePushPermission();
  return (
    <SettingsGroup title={t('settings.push.title')}>
      {status && status !== 'granted' && (
        <ListRow
          icon="bell-off-outline"
          color="warning"
          label={t('settings.push.allow')}
          description={t(`settings.push.${status}`)}
          onPress={() => requestPermission().catch(showError)}
        />
      )}
      <NotificationSwitch user={user} field="notifyOnFollow" />
      <NotificationSwitch user={user} field="notifyOnLike" />
    </SettingsGroup>
  );
}

interface NotificationSwitchProps {
  user: CurrentUser;
  field: 'notifyOnFollow' | 'notifyOnLike';
}

function NotificationSwitch({user, field}: NotificationSwitchProps) {
  const {t} = useTranslation();
  const {showError} = useToast();
  const updateUser = useUpdateUser();
  const pendingValue = updateUser.isPending
    ? updateUser.variables[field]
    : undefined;
  return (
    <View style={styles.switch}>
      <SwitchRow
        label={t(`settings.push.${field}`)}
        value={pendingValue ?? user[field]}
        onChange={value =>
          updateUser.mutate({[field]: value}, {onError: showError})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: {paddingVertical: spacing.xs},
});
