import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useChangeDiary} from '../../hooks/useDiary';
import {useFormatter} from '../../hooks/useFormatter';
import {useToast} from '../../hooks/useToast';
import type {SavedProduction} from '../../services/diaryLists';
import {DiaryRow} from './DiaryRow';
import {SwipeToRemove} from './SwipeToRemove';

export function WatchlistRow({item}: {item: SavedProduction}) {
  const {t} = useTranslation();
  const {formatDate, formatStartTime} = useFormatter();
  const changeDiary = useChangeDiary();
  const {showToast} = useToast();
  const {production, status, nextStartTime, isLastChance, isPending} = item;
  const {title, openingDate, closingDate} = production;

  async function removeProduction() {
    if (await changeDiary(production, {kind: 'removeFromWatchlist'})) {
      showToast({
        message: t('lists.watchlist.removed', {title}),
        action: {
          label: t('lists.watchlist.undo'),
          onPress: () => changeDiary(production, {kind: 'addToWatchlist'}),
        },
      });
    }
  }

  function describeSchedule(): string {
    if (nextStartTime) {
      return t('lists.watchlist.next', {
        start: formatStartTime(nextStartTime, 'weekdayDayMonth'),
      });
    }
    return status === 'upcoming'
      ? t('lists.watchlist.opens', {date: formatDate(openingDate, 'medium')})
      : t(`common.status.${status}`);
  }

  return (
    <SwipeToRemove onRemove={removeProduction}>
      {isSwiping => (
        <DiaryRow
          disabled={isSwiping}
          production={production}
          isPending={isPending}
          accessibilityActions={[
            {name: 'remove', label: t('lists.watchlist.remove')},
          ]}
          onAccessibilityAction={removeProduction}
          action={{
            icon: 'bookmark-remove-outline',
            label: t('lists.watchlist.removeTitle', {title}),
            onPress: removeProduction,
          }}>
          <AppText variant="caption" color="muted">
            {describeSchedule()}
          </AppText>
          {isLastChance && closingDate !== null && (
            <AppText variant="caption" color="warning" bold>
              {t('lists.watchlist.lastChance', {
                date: formatDate(closingDate, 'dayMonth'),
              })}
            </AppText>
          )}
        </DiaryRow>
      )}
    </SwipeToRemove>
  );
}
