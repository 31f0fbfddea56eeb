import type {Listing} from '@bambalina/core/catalogue/listing';
import {createListingFilter} from '@bambalina/core/catalogue/listingFilter';
import {sortListing} from '@bambalina/core/catalogue/listingSort';
import {useMemo} from 'react';
import {useNow} from '../../hooks/useNow';
import {useFilterState} from './useFilters';

export function useListingResults({items, utcOffsets}: Listing) {
  // Not deferred: FlashList updates its row indexes while it renders, so an
  // interrupted render leaves indexes that the old data does not have.
  const filters = useFilterState(state => state.filters);
  const sort = useFilterState(state => state.sort);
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
