import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import type {PagedQuery} from '../hooks/usePagedQuery';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {sizes, spacing, textColors} from '../styles/theme';
import {QueryBoundary} from './QueryBoundary';
import {RetryNotice} from './RetryNotice';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement | null;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A full-screen list that loads its next page on scroll and refreshes on a pull. */
export function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>) {
  const {tabBottomPadding, columnPadding} = useLayout();
  const refreshProps = usePullToRefresh(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryBoundary query={query}>
      {items => (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={item => item.id}
          renderItem={({item}) => (
            <View style={styles.item}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<NextPageStatus query={query} />}
          onEndReached={loadNextPage}
          refreshControl={<RefreshControl {...refreshProps} />}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            paddingTop: spacing.sm,
            paddingHorizontal: columnPadding,
            paddingBottom: tabBottomPadding,
          }}
        />
      )}
    </QueryBoundary>
  );
}

function NextPageStatus<Item>({query}: {query: PagedQuery<Item>}) {
  const {t} = useTranslation();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={textColors.primary}
      />
    );
  }
  return query.isFetchNextPageError ? (
    <RetryNotice error={query.error} onRetry={query.fetchNextPage} />
  ) : null;
}

const styles = StyleSheet.create({
  item: {paddingBottom: sizes.cardGap},
});
