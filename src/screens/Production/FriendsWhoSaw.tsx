import type {FriendScore} from '@bambalina/core/social/review';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ScoreBadge} from '../../components/ScoreBadge';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {useFriendScores} from '../../hooks/useEntries';
import {useRailProps} from '../../hooks/useRailProps';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {glass, radii, spacing} from '../../styles/theme';

/** Draws nothing until it knows of a friend who saw the production. */
export const FriendsWhoSaw = memo(function FriendsWhoSaw({
  productionId,
}: {
  productionId: string;
}) {
  const {t} = useTranslation();
  const railProps = useRailProps(spacing.sm);
  const {
    data: friendScores,
    hasNextPage,
    fetchNextPage,
  } = useFriendScores(productionId);
  if (!friendScores?.length) {
    return null;
  }
  return (
    <Section title={t('friends.whoSaw')}>
      <FlatList
        {...railProps}
        data={friendScores}
        renderItem={({item}) => <FriendPill {...item} />}
        onEndReached={() =>
          hasNextPage && fetchNextPage({cancelRefetch: false})
        }
      />
    </Section>
  );
});

function FriendPill({author, score}: FriendScore) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('User', {userId: author.id})}
      style={[layout.row, styles.pill]}>
      <Avatar user={author} size={34} />
      <AppText variant="label" bold numberOfLines={1} style={styles.name}>
        {author.displayName}
      </AppText>
      <ScoreBadge score={score} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {...glass, gap: 0, padding: 6, borderRadius: radii.pill},
  name: {maxWidth: 160, marginHorizontal: spacing.sm},
});
