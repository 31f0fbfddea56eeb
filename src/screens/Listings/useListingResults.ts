import {selectMembers} from '@bambalina/core/arrays/bitSet';
import type {Listing} from '@bambalina/core/catalogue/listing';
import {
  createStartTimeFinder,
  indexListing,
} from '@bambalina/core/catalogue/listingFilter';
import {sortListing} from '@bambalina/core/catalogue/listingSort';
import {useMemo} from 'react';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useNow} from '../../hooks/useNow';
import {useFilterState} from './useFilters';

export function useListingResults(listing: Listing) {
  // A timer lets the tapped chip paint before the cards render. `useDeferredValue`
  // would not do: an interrupted render corrupts FlashList's row indexes.
  const filters = useDebouncedValue(
    useFilterState(state => state.filters),
    0,
  );
  const sort = useFilterState(state => state.sort);
  const now = useNow();
  const {today, findMatches} = useMemo(
    () => indexListing(listing, now),
    [listing, now],
  );
  const items = useMemo(() => {
    const findStartTime = createStartTimeFinder(
      filters,
      listing.utcOffsets,
      now,
    );
    const results = selectMembers(listing.items, findMatches(filters)).map(
      production => ({
        production,
        nextStartTime: findStartTime(production),
      }),
    );
    return sortListing(results, sort);
  }, [listing, findMatches, filters, sort, now]);
  return {items, filters, sort, today};
}
