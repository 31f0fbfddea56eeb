import type {Market} from '@bambalina/core/catalogue/markets';
import type {Trip} from '@bambalina/core/trips/trip';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

interface StoredTrip extends Trip {
  userId: string;
}

/** Holds one trip per user and market, with the last updated one first. */
export function loadTripStore(storage: Storage) {
  return loadPersistedStore<{trips: StoredTrip[]}>(storage, {
    name: 'trips',
    version: 1,
    initialState: {trips: []},
  });
}

type TripStore = Awaited<ReturnType<typeof loadTripStore>>;

/** Returns the new trip, or undefined to remove it. */
export type TripUpdater = (trip: Trip | undefined) => Trip | undefined;

export async function updateStoredTrip(
  store: TripStore,
  userId: string,
  market: Market,
  updater: TripUpdater,
): Promise<void> {
  const {trips} = store.getState();
  const storedTrip = trips.find(
    trip => trip.userId === userId && trip.market === market,
  );
  const otherTrips = trips.filter(trip => trip !== storedTrip);
  const updatedTrip = updater(storedTrip);
  await store.setState({
    trips: updatedTrip ? [{...updatedTrip, userId}, ...otherTrips] : otherTrips,
  });
}
