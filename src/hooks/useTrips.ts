import type {Market} from '@bambalina/core/catalogue/markets';
import type {Card} from '@bambalina/core/catalogue/production';
import type {Trip} from '@bambalina/core/trips/trip';
import type {TripRange} from '@bambalina/core/trips/tripRange';
import {
  createTrip,
  listRequiredProductionIds,
  updateTripShows,
} from '@bambalina/core/trips/updateTrip';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {viewerKeys} from '../services/queryKeys';
import {updateStoredTrip, type TripUpdater} from '../store/tripStore';
import {useWatchlist} from './useDiary';
import {useServices} from './useServices';
import {useUserId} from './useSession';

/** The user's trips, with the last updated one first. */
export function useTrips(): Trip[] {
  const userId = useUserId();
  return useStore(
    useServices().stores.trips,
    useShallow(({trips}) => trips.filter(trip => trip.userId === userId)),
  );
}

export function useSavedProductions(market: Market): Card[] {
  const watchlist = useWatchlist();
  return useMemo(
    () =>
      watchlist
        .map(({production}) => production)
        .filter(({venue}) => venue.market === market),
    [watchlist, market],
  );
}

export function useUpdateTrip(market: Market) {
  const {stores, session} = useServices();
  const userId = useUserId();
  return async (updater: TripUpdater) => {
    // A response that arrives after sign-out must not restore a wiped trip.
    if (userId !== null && userId === session.getUserId()) {
      await updateStoredTrip(stores.trips, userId, market, updater);
    }
  };
}

function buildShowsRequest(trip: Trip, savedProductions: Card[]) {
  const {market, startDate, endDate} = trip;
  const productionIds = listRequiredProductionIds(trip, savedProductions);
  return {market, startDate, endDate, productionIds};
}

/** Returns a function that creates the market's trip, or changes its dates. */
export function useSaveTripRange(market: Market) {
  const {api} = useServices();
  const storedTrip = useTrips().find(trip => trip.market === market);
  const savedProductions = useSavedProductions(market);
  const updateTrip = useUpdateTrip(market);
  return async (range: TripRange) => {
    const trip = storedTrip ? {...storedTrip, ...range} : createTrip(range);
    const body = buildShowsRequest(trip, savedProductions);
    const {items} = await api.call('listTripShows', {body});
    await updateTrip(() => updateTripShows(trip, items));
  };
}

/** Keeps the stored performances of `trip` in step with the server and the watchlist. */
export function useTripSync(trip: Trip) {
  const {api} = useServices();
  const userId = useUserId();
  const updateTrip = useUpdateTrip(trip.market);
  const body = buildShowsRequest(trip, useSavedProductions(trip.market));
  return useQuery({
    queryKey: [...viewerKeys.root(userId), 'trip', body],
    // A new key aborts `signal`, so a response for older dates is never stored.
    async queryFn({signal}) {
      const {items} = await api.call('listTripShows', {body, signal});
      await updateTrip(current => current && updateTripShows(current, items));
      return null;
    },
    staleTime: 0,
  });
}
