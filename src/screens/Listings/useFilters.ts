import {toggleItem} from '@bambalina/core/arrays/toggleItem';
import {
  NO_FILTERS,
  type ListingFilters,
} from '@bambalina/core/catalogue/listingFilter';
import type {ListingSort} from '@bambalina/core/catalogue/listingSort';
import type {Market} from '@bambalina/core/catalogue/markets';
import {useStore} from 'zustand';
import {useServices} from '../../hooks/useServices';
import type {FilterState} from '../../store/filterStore';

export type MultiSelectFilter = 'genres' | 'weekdays' | 'days';

export function useFilterState<Value>(
  selectValue: (state: FilterState) => Value,
): Value {
  return useStore(useServices().stores.filters, selectValue);
}

export function useFilterActions() {
  const {getState, setState} = useServices().stores.filters;

  function updateFilters(changes: Partial<ListingFilters>) {
    void setState({filters: {...getState().filters, ...changes}});
  }

  function toggleFilter<Name extends MultiSelectFilter>(
    name: Name,
    value: ListingFilters[Name][number],
  ) {
    const values: unknown[] = getState().filters[name];
    updateFilters({[name]: toggleItem(values, value)});
  }

  function selectMarket(market: Market) {
    if (market !== getState().market) {
      void setState({market, filters: {...getState().filters, area: null}});
    }
  }

  return {
    updateFilters,
    toggleFilter,
    selectMarket,
    clearFilters: () => updateFilters(NO_FILTERS),
    selectSort: (sort: ListingSort) => void setState({sort}),
  };
}
