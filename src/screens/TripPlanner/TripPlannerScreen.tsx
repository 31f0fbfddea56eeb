import type {Market} from '@bambalina/core/catalogue/markets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {MarketSwitcher} from '../../components/MarketSwitcher';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useDiaryQuery, useWatchlist} from '../../hooks/useDiary';
import {useLayout} from '../../hooks/useLayout';
import {useServices} from '../../hooks/useServices';
import {useTrips} from '../../hooks/useTrips';
import {spacing} from '../../styles/theme';
import {NewTrip} from './NewTrip';
import {TripAgenda} from './TripAgenda';

export function TripPlannerScreen() {
  const {t} = useTranslation();
  const query = useDiaryQuery();
  return (
    <Screen header={<StackHeader title={t('trip.title')} />}>
      <QueryBoundary query={query}>{() => <MarketTrips />}</QueryBoundary>
    </Screen>
  );
}

/** The market of the last trip, or else one with saved shows. */
function useDefaultMarket(): Market {
  const {stores} = useServices();
  const listingsMarket = useStore(stores.filters, state => state.market);
  const savedMarkets = useWatchlist().map(item => item.production.venue.market);
  const [lastTrip] = useTrips();
  if (lastTrip) {
    return lastTrip.market;
  }
  return savedMarkets.includes(listingsMarket)
    ? listingsMarket
    : (savedMarkets[0] ?? listingsMarket);
}

function MarketTrips() {
  const {columnPadding} = useLayout();
  const [market, setMarket] = useState(useDefaultMarket());
  const trip = useTrips().find(item => item.market === market);
  return (
    <>
      <View style={[styles.switcher, {paddingHorizontal: columnPadding}]}>
        <MarketSwitcher value={market} onChange={setMarket} />
      </View>
      {trip ? (
        <TripAgenda
          key={`${market} ${trip.startDate} ${trip.endDate}`}
          trip={trip}
        />
      ) : (
        <NewTrip key={market} market={market} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {paddingBottom: spacing.sm},
});
