import type {PublicUser} from '@bambalina/core/accounts/user';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function ProfileIdentity({user}: {user: PublicUser}) {
  return (
    <View style={[layout.row, styles.identity]}>
      <Avatar user={user} size={72} />
      <View style={layout.fill}>
        <AppText role="heading" variant="section" style={styles.name}>
          {user.displayName}
        </AppText>
        <AppText color="secondary">@{user.handle}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {gap: spacing.md},
  name: {fontSize: 24, lineHeight: 30},
});
