import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {PendingMark} from '../../components/PendingMark';
import {useChangeDiary, useDiaryItem} from '../../hooks/useDiary';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useRunSignedIn} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/routes';
import {colors, radii, spacing} from '../../styles/theme';
import {OwnEntryCard} from './OwnEntryCard';

export function ProductionActions({production}: {production: Card}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const runSignedIn = useRunSignedIn();
  const changeDiary = useChangeDiary();
  const item = useDiaryItem(production.id);
  const isOnWatchlist = item !== undefined && item.watchlistAddedAt !== null;
  const pillStyle = [styles.pill, useHasLargeText() && styles.widePill];
  const params = {productionId: production.id};

  function submitChange(change: DiaryChange) {
    runSignedIn(() => changeDiary(production, change));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Button
          label={t('diary.wantToSee')}
          icon={isOnWatchlist ? 'bookmark' : 'bookmark-outline'}
          variant={isOnWatchlist ? 'selected' : 'glass'}
          aria-pressed={isOnWatchlist}
          accessibilityState={{selected: isOnWatchlist}}
          onPress={() =>
            submitChange({
              kind: isOnWatchlist ? 'removeFromWatchlist' : 'addToWatchlist',
            })
          }
          style={pillStyle}
        />
        {item?.entry ? (
          <Button
            label={t('diary.seenAgain')}
            icon="repeat"
            onPress={() => navigation.navigate('EditVisit', params)}
            style={pillStyle}
          />
        ) : (
          <Button
            label={t('diary.markAsSeen')}
            icon="eye-check-outline"
            onPress={() => submitChange({kind: 'saveEntry', fields: {}})}
            style={pillStyle}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button
          label={t('diary.rateAndReview')}
          icon={item?.entry?.score ? 'star' : 'star-outline'}
          onPress={() =>
            runSignedIn(() => navigation.navigate('RateAndReview', params))
          }
          style={pillStyle}
        />
        <Button
          label={t('diary.share')}
          icon="export-variant"
          onPress={() => navigation.navigate('ShareProduction', params)}
          style={pillStyle}
        />
      </View>
      {item?.entry && (
        <OwnEntryCard
          productionId={production.id}
          entry={item.entry}
          isPending={item.isPending}
        />
      )}
      {item?.isPending && !item.entry && (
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
  pill: {flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.sm},
  widePill: {flexBasis: '100%'},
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
