import type {PublicUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CountTile} from '../../components/CountTile';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';

interface CountTilesProps {
  user: PublicUser;
  onPressSeen: () => void;
}

export function CountTiles({user, onPressSeen}: CountTilesProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const navigation = useAppNavigation();
  const userId = user.id;
  return (
    <View style={layout.row}>
      <CountTile
        value={formatNumber(user.seenCount)}
        label={t('profile.seenCount', {count: user.seenCount})}
        onPress={onPressSeen}
      />
      <CountTile
        value={formatNumber(user.followerCount)}
        label={t('profile.followerCount', {count: user.followerCount})}
        onPress={() => navigation.push('Follows', {userId, list: 'followers'})}
      />
      <CountTile
        value={formatNumber(user.followingCount)}
        label={t('profile.following')}
        onPress={() => navigation.push('Follows', {userId, list: 'following'})}
      />
    </View>
  );
}
