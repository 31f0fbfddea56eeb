import type {ListingFilters} from '@bambalina/core/catalogue/listingFilter';
import type {ComponentProps} from 'react';
import {Chip} from '../../components/Chip';
import {
  useFilterActions,
  useFilterState,
  type MultiSelectFilter,
} from './useFilters';

interface FilterChipProps<Name extends MultiSelectFilter> extends Omit<
  ComponentProps<typeof Chip>,
  'isSelected'
> {
  name: Name;
  value: ListingFilters[Name][number];
}

/** Subscribes to its own value only, so that a tap renders one chip. */
export function FilterChip<Name extends MultiSelectFilter>({
  name,
  value,
  ...chipProps
}: FilterChipProps<Name>) {
  const isSelected = useFilterState(({filters}) =>
    filters[name].some(selectedValue => selectedValue === value),
  );
  const {toggleFilter} = useFilterActions();
  return (
    <Chip
      {...chipProps}
      icon={isSelected && !chipProps.isCompact ? 'check' : undefined}
      isSelected={isSelected}
      onPress={() => toggleFilter(name, value)}
    />
  );
}
