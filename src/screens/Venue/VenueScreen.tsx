import {RefreshControl, StyleSheet} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ScrolledTitle} from '../../components/ScrolledTitle';
import {StackHeader} from '../../components/StackHeader';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useScrollThreshold} from '../../hooks/useScrollThreshold';
import {useVenue} from '../../hooks/useVenue';
import type {ScreenProps} from '../../navigation/routes';
import {VenueHero} from './VenueHero';
import {VenueProductions} from './VenueProductions';

const NAME_OFFSET = 110;

export function VenueScreen({route}: ScreenProps<'Venue'>) {
  const query = useVenue(route.params.venueId);
  const refreshProps = usePullToRefresh(query.refetch);
  const {isPastThreshold, scrollProps} = useScrollThreshold(NAME_OFFSET);
  const title = isPastThreshold && query.data && (
    <ScrolledTitle title={query.data.name} />
  );
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryBoundary query={query} skeleton="grid">
        {venue => (
          <ScrollContent
            {...scrollProps}
            refreshControl={<RefreshControl {...refreshProps} />}
            contentContainerStyle={styles.content}>
            <VenueHero venue={venue} />
            <VenueProductions venue={venue} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: '100%'},
});
