import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

export function loadFilterStore(storage: Storage, _countryCode: string) {
  return loadPersistedStore(storage, {
    name: 'filters',
    version: 1,
    initialState: {},
  });
}
