import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {SettingsGroup} from './SettingsGroup';

export function ProfileCard({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsGroup>
      <View style={[layout.row, styles.identity]}>
        <Avatar user={user} size={64} />
        <View style={layout.fill}>
          <AppText variant="section">{user.displayName}</AppText>
          <AppText variant="label" color="secondary">
            @{user.handle}
          </AppText>
          <AppText variant="caption" color="muted">
            {user.email}
          </AppText>
        </View>
      </View>
      <ListRow
        icon="pencil-outline"
        label={t('settings.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  identity: {gap: spacing.md, paddingVertical: spacing.md},
});
