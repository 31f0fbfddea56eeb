import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useRef} from 'react';
import {RefreshControl} from 'react-native';
import {useDiaryQuery} from '../../hooks/useDiary';
import {useLayout} from '../../hooks/useLayout';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {sizes, spacing} from '../../styles/theme';

// By default, a new list runs a layout pass for every two rows.
const OVERRIDE_PROPS = {initialDrawBatchSize: 8};

export function DiaryList<Item>(listProps: FlashListProps<Item>) {
  const {tabBottomPadding, columnPadding} = useLayout();
  const refreshProps = usePullToRefresh(useDiaryQuery().refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      drawDistance={sizes.listDrawDistance}
      overrideProps={OVERRIDE_PROPS}
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: spacing.sm,
        paddingHorizontal: columnPadding,
        paddingBottom: tabBottomPadding,
      }}
    />
  );
}
