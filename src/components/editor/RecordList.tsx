import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {EmptyState} from '../EmptyState';
import {IconButton} from '../IconButton';
import {PagedList} from '../PagedList';
import {Screen} from '../Screen';
import {SearchField} from '../SearchField';
import {StackHeader} from '../StackHeader';

interface RecordListProps<Item> {
  title: string;
  addAction: {label: string; onPress: () => void};
  search: ComponentProps<typeof SearchField>;
  filters?: ReactNode;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactElement;
}

/** The screen of a searchable list of catalogue records. */
export function RecordList<Item extends {id: string}>({
  title,
  addAction,
  search,
  filters,
  query,
  renderItem,
  emptyState,
}: RecordListProps<Item>) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          action={<IconButton icon="plus" {...addAction} />}
        />
      }>
      <View style={[styles.controls, {paddingHorizontal: columnPadding}]}>
        <SearchField {...search} />
        <View style={[layout.row, styles.filters]}>{filters}</View>
      </View>
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          emptyState ?? (
            <EmptyState
              art="mask"
              ghost={t('editor.emptyGhost')}
              message={t('editor.noRecords')}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.xs},
  filters: {flexWrap: 'wrap', rowGap: 0},
});
