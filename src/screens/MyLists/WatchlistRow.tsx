import {hasDetail, type Card} from '@bambalina/core/catalogue/production';
import {isLastChance} from '@bambalina/core/diary/watchlist';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useChangeDiary} from '../../hooks/useDiary';
import {useFormatter} from '../../hooks/useFormatter';
import {useToast} from '../../hooks/useToast';
import {DiaryRow} from './DiaryRow';
import {SwipeToRemove} from './SwipeToRemove';

interface WatchlistRowProps {
  production: Card;
  isPending: boolean;
  now: number;
}

export function WatchlistRow({production, isPending, now}: WatchlistRowProps) {
  const {t} = useTranslation();
  const {formatDate, formatStartTime} = useFormatter();
  const changeDiary = useChangeDiary();
  const {showToast} = useToast();
  const {title, status, openingDate, closingDate} = production;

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
    const startTimes = hasDetail(production)
      ? production.upcomingStartTimes
      : [];
    const nextStartTime = startTimes.find(time => Date.parse(time) >= now);
    if (nextStartTime && status !== 'closed') {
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
          {closingDate && isLastChance(production, formatLocalDate(now)) && (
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
