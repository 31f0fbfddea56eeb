import type {Card} from '@bambalina/core/catalogue/production';
import {StyleSheet, View} from 'react-native';
import {PendingMark} from '../../components/PendingMark';
import {useDiaryItem} from '../../hooks/useDiary';
import {colors, radii, spacing} from '../../styles/theme';
import {
  RateButton,
  SeenButton,
  ShareButton,
  WatchlistButton,
} from './ActionButtons';
import {OwnEntryCard} from './OwnEntryCard';

export function ProductionActions({production}: {production: Card}) {
  const item = useDiaryItem(production.id);
  const entry = item?.entry ?? null;
  const isPending = item?.isPending ?? false;
  const isOnWatchlist = item !== undefined && item.watchlistAddedAt !== null;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <WatchlistButton
          production={production}
          isOnWatchlist={isOnWatchlist}
        />
        <SeenButton production={production} isSeen={entry !== null} />
      </View>
      <View style={styles.row}>
        <RateButton
          productionId={production.id}
          hasScore={Boolean(entry?.score)}
        />
        <ShareButton productionId={production.id} />
      </View>
      {entry && (
        <OwnEntryCard
          productionId={production.id}
          entry={entry}
          isPending={isPending}
        />
      )}
      {isPending && !entry && (
        <View style={styles.pendingBadge}>
          <PendingMark />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pendingBadge: {
    position: 'absolute',
    top: -spacing.xs,
    left: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
