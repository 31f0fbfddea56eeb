import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useWatchlist} from '../../hooks/useDiary';
import {useTrips} from '../../hooks/useTrips';
import {useAppNavigation} from '../../navigation/routes';
import type {SavedProduction} from '../../services/diaryLists';
import {BrowsePrompt} from './BrowsePrompt';
import {DiaryList} from './DiaryList';
import {ListSummary} from './ListSummary';
import {WatchlistRow} from './WatchlistRow';

function renderItem({item}: {item: SavedProduction}) {
  return <WatchlistRow item={item} />;
}

export function WatchlistSegment() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const watchlist = useWatchlist();
  const hasTrips = useTrips().length > 0;
  return (
    <DiaryList
      data={watchlist}
      renderItem={renderItem}
      keyExtractor={({production}) => production.id}
      ListHeaderComponent={
        watchlist.length > 0 || hasTrips ? (
          <ListSummary
            title={t('lists.watchlist.count', {count: watchlist.length})}>
            <Button
              icon="bag-suitcase-outline"
              label={t('lists.watchlist.planTrip')}
              onPress={() => navigation.navigate('TripPlanner')}
            />
          </ListSummary>
        ) : null
      }
      ListEmptyComponent={
        <BrowsePrompt
          art="ticket"
          ghost={t('lists.watchlist.emptyGhost')}
          message={t('lists.watchlist.empty')}
        />
      }
    />
  );
}
