import type {Listing} from '@bambalina/core/catalogue/listing';
import {createListingFilter} from '@bambalina/core/catalogue/listingFilter';
import {sortListing} from '@bambalina/core/catalogue/listingSort';
import {useDeferredValue, useMemo} from 'react';
import {useNow} from '../../hooks/useNow';
import {useFilterState} from './useFilters';

export function useListingResults({items, utcOffsets}: Listing) {
  // Deferred, so that a tapped chip paints before the new posters render.
  const filters = useDeferredValue(useFilterState(state => state.filters));
  const sort = useDeferredValue(useFilterState(state => state.sort));
  const now = useNow();
  return useMemo(() => {
    const {today, matchesCard, findNextStartTime} = createListingFilter(
      filters,
      utcOffsets,
      now,
    );
    const results = items.filter(matchesCard).map(production => ({
      production,
      nextStartTime: findNextStartTime(production),
    }));
    return {items: sortListing(results, sort), filters, sort, today};
  }, [items, utcOffsets, filters, sort, now]);
}
