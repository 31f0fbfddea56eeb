import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

export function loadTripStore(storage: Storage) {
  return loadPersistedStore<{trips: {userId: string}[]}>(storage, {
    name: 'trips',
    version: 1,
    initialState: {trips: []},
  });
}
