import type {PublicUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import {glass, radii, spacing} from '../../styles/theme';

interface CountTilesProps {
  user: PublicUser;
  onPressSeen: () => void;
}

export function CountTiles({user, onPressSeen}: CountTilesProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const userId = user.id;
  return (
    <View style={styles.tiles}>
      <CountTile
        count={user.seenCount}
        label={t('profile.seenCount', {count: user.seenCount})}
        onPress={onPressSeen}
      />
      <CountTile
        count={user.followerCount}
        label={t('profile.followerCount', {count: user.followerCount})}
        onPress={() => navigation.push('Follows', {userId, list: 'followers'})}
      />
      <CountTile
        count={user.followingCount}
        label={t('profile.following')}
        onPress={() => navigation.push('Follows', {userId, list: 'following'})}
      />
    </View>
  );
}

interface CountTileProps {
  count: number;
  label: string;
  onPress: () => void;
}

function CountTile({count, label, onPress}: CountTileProps) {
  const formattedCount = useFormatter().formatNumber(count);
  return (
    <Touchable
      aria-label={`${formattedCount} ${label}`}
      onPress={onPress}
      style={styles.tile}>
      <AppText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.count}>
        {formattedCount}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: spacing.sm},
  tile: {
    ...glass,
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  count: {fontSize: 24, lineHeight: 30},
});
