import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {
  findRepeatedTitles,
  type Listing,
} from '@bambalina/core/catalogue/listing';
import {hasActiveFilter} from '@bambalina/core/catalogue/listingFilter';
import type {ListingResult} from '@bambalina/core/catalogue/listingSort';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useMemo, useRef} from 'react';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {POSTER_GRID_GAP, usePosterGrid} from '../../hooks/usePosterGrid';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {sizes} from '../../styles/theme';
import {EmptyListing} from './EmptyListing';
import {FilterBar} from './FilterBar';
import {ListingCell} from './ListingCell';
import {ResultsHeader} from './ResultsHeader';
import {useListingResults} from './useListingResults';

interface ListingGridProps {
  listing: Listing;
  refetch: () => Promise<{error: unknown}>;
}

export const ListingGrid = memo(function ListingGrid({
  listing,
  refetch,
}: ListingGridProps) {
  const {items, filters, sort, today} = useListingResults(listing);
  const {columnCount} = usePosterGrid();
  const {tabBottomPadding} = useLayout();
  const refreshProps = usePullToRefresh(refetch);
  const listRef = useRef<FlashListRef<ListingResult[]>>(null);
  useScrollToTop(listRef);

  const repeatedTitles = useMemo(
    () => findRepeatedTitles(listing.items),
    [listing.items],
  );
  // FlashList's `numColumns` can leave a row too short for its tallest card after a filter.
  const rows = useMemo(
    () => splitIntoBatches(items, columnCount),
    [items, columnCount],
  );
  const renderRow = useCallback(
    ({item: results}: {item: ListingResult[]}) => (
      <View style={styles.row}>
        {results.map((result, columnIndex) => (
          <ListingCell
            key={columnIndex}
            result={result}
            today={today}
            showsVersion={repeatedTitles.has(result.production.title)}
            showsClosingDate={sort === 'closingSoon'}
          />
        ))}
      </View>
    ),
    [today, repeatedTitles, sort],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={sizes.listDrawDistance}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <FilterBar cards={listing.items} />
          {items.length > 0 && <ResultsHeader resultCount={items.length} />}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyListing
          isFiltered={hasActiveFilter(filters)}
          onRefresh={refreshProps.onRefresh}
        />
      }
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        paddingHorizontal: sizes.gutter,
        paddingBottom: tabBottomPadding,
      }}
    />
  );
});

const styles = StyleSheet.create({
  header: {marginHorizontal: -sizes.gutter},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: POSTER_GRID_GAP,
    paddingBottom: 20,
  },
});
