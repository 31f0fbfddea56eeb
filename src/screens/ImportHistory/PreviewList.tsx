import {
  needsCorrection,
  ROW_GROUPS,
  type PreviewRow,
  type RowGroup,
} from '@bambalina/core/history/preview';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';
import {GroupTabs} from './GroupTabs';
import type {PreviewProps} from './previewProps';
import {MatchedRow, UnmatchedRow} from './PreviewRows';
import {VersionSheet} from './VersionSheet';

export function PreviewList({
  preview,
  historyImport,
  children,
}: PreviewProps & {children: ReactNode}) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const [selectedGroup, setSelectedGroup] = useState<RowGroup>();
  const [openRow, setOpenRow] = useState<PreviewRow>();
  const {choices, selectVersion} = historyImport;
  const group =
    selectedGroup ??
    ROW_GROUPS.find(name => preview.groups[name].rowCount > 0) ??
    'matched';
  const {rows, rowCount} = preview.groups[group];

  function getProductionId(row: PreviewRow): string | null {
    const choice = choices[row.rowNumber];
    return choice === undefined ? row.productionId : choice;
  }

  function renderRow({item: row}: {item: PreviewRow}) {
    const production = preview.productions[getProductionId(row) ?? ''];
    const onPress = () => setOpenRow(row);
    return production && group !== 'leftOut' ? (
      <MatchedRow row={row} production={production} onPress={onPress} />
    ) : (
      <UnmatchedRow
        row={row}
        isSkipped={choices[row.rowNumber] === null}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={renderRow}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: columnPadding}}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {!needsCorrection(preview) && (
              <GroupTabs
                preview={preview}
                historyImport={historyImport}
                group={group}
                onChange={setSelectedGroup}
              />
            )}
          </View>
        }
        ListFooterComponent={
          rowCount > rows.length ? (
            <AppText color="secondary" centered>
              {t('spreadsheet.unlisted', {count: rowCount - rows.length})}
            </AppText>
          ) : null
        }
      />
      {openRow && (
        <VersionSheet
          row={openRow}
          productions={preview.productions}
          selectedId={getProductionId(openRow)}
          onSelect={productionId => {
            selectVersion(openRow.rowNumber, productionId);
            setOpenRow(undefined);
          }}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: 12, paddingTop: spacing.sm, paddingBottom: 12},
});
