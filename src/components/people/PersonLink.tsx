import type {PublicUser} from '@bambalina/core/accounts/user';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Touchable} from '../Touchable';

interface PersonLinkProps {
  user: PublicUser;
  /** Replaces the handle under the name. */
  caption?: string;
}

/** Avatar and name, which open the profile. Fills the row that it is in. */
export function PersonLink({
  user,
  caption = `@${user.handle}`,
}: PersonLinkProps) {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      onPress={() => navigation.push('User', {userId: user.id})}
      style={[layout.row, styles.link]}>
      <Avatar user={user} size={38} />
      <View style={layout.fill}>
        <AppText bold numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={hasLargeText ? 2 : 1}>
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1, gap: 10, minHeight: sizes.touchTarget},
});
