import {
  NO_FILTERS,
  type ListingFilters,
} from '@bambalina/core/catalogue/listingFilter';
import type {ListingSort} from '@bambalina/core/catalogue/listingSort';
import {guessMarket, type Market} from '@bambalina/core/catalogue/markets';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

export interface FilterState {
  market: Market;
  sort: ListingSort;
  filters: ListingFilters;
}

export function loadFilterStore(storage: Storage, countryCode: string) {
  return loadPersistedStore<FilterState>(storage, {
    name: 'filters',
    version: 1,
    initialState: {
      market: guessMarket(countryCode),
      sort: 'nextPerformance',
      filters: NO_FILTERS,
    },
    // A filter left over from last week would make the market look empty.
    partialize: ({market, sort}) => ({market, sort}),
  });
}
