import {
  findRepeatedTitles,
  type Listing,
} from '@bambalina/core/catalogue/listing';
import {hasActiveFilter} from '@bambalina/core/catalogue/listingFilter';
import type {ListingResult} from '@bambalina/core/catalogue/listingSort';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useMemo, useRef} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {POSTER_GRID_GAP, usePosterGrid} from '../../hooks/usePosterGrid';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {sizes} from '../../styles/theme';
import {EmptyListing} from './EmptyListing';
import {FilterBar} from './FilterBar';
import {ListingCell} from './ListingCell';
import {ResultsHeader} from './ResultsHeader';
import {useListingResults} from './useListingResults';

// Each cell adds half a gap on either side.
const SIDE_PADDING = sizes.gutter - POSTER_GRID_GAP / 2;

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
  const listRef = useRef<FlashListRef<ListingResult>>(null);
  useScrollToTop(listRef);

  const repeatedTitles = useMemo(
    () => findRepeatedTitles(listing.items),
    [listing.items],
  );
  const renderItem = useCallback(
    ({item}: {item: ListingResult}) => (
      <ListingCell
        result={item}
        today={today}
        showsVersion={repeatedTitles.has(item.production.title)}
        showsClosingDate={sort === 'closingSoon'}
      />
    ),
    [today, repeatedTitles, sort],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      drawDistance={sizes.listDrawDistance}
      keyExtractor={({production}) => production.id}
      renderItem={renderItem}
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
        paddingHorizontal: SIDE_PADDING,
        paddingBottom: tabBottomPadding,
      }}
    />
  );
});

const styles = StyleSheet.create({
  header: {marginHorizontal: -SIDE_PADDING},
});
