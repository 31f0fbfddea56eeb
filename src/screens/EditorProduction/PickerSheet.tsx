import {Fragment, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {QueryBoundary} from '../../components/QueryBoundary';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {spacing} from '../../styles/theme';

interface PickerSheetProps<Item> {
  title: string;
  search: ComponentProps<typeof SearchField>;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  createLabel: string;
  onCreate: () => void;
  onClose: () => void;
}

export function PickerSheet<Item extends {id: string}>({
  title,
  search,
  query,
  renderItem,
  createLabel,
  onCreate,
  onClose,
}: PickerSheetProps<Item>) {
  const {t} = useTranslation();

  function openForm() {
    onClose();
    onCreate();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button icon="plus" label={createLabel} onPress={openForm} />}>
      <SearchField autoFocus {...search} />
      <View style={styles.results}>
        <QueryBoundary query={query} skeleton="card" isInline>
          {items =>
            items.map(item => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))
          }
        </QueryBoundary>
        {(query.hasNextPage || query.data?.length === 0) && (
          <AppText color="secondary" centered>
            {t(query.hasNextPage ? 'editor.searchForMore' : 'editor.noRecords')}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({results: {gap: spacing.sm, minHeight: 220}});
