import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {DateOrderQuestion} from '../../components/spreadsheet/DateOrderQuestion';
import {ImportStatus} from '../../components/spreadsheet/ImportStatus';
import {SwitchRow} from '../../components/SwitchRow';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ColumnsSheet} from './ColumnsSheet';
import type {PreviewProps} from './previewProps';

export function ReadingOptions({preview, historyImport}: PreviewProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {mapping, columns, scale, dateOrder, ambiguousDate} = preview;
  const {publishNotes, setPublishNotes, applyCorrection} = historyImport;
  const reviewColumn = columns.find(({index}) => index === mapping.review);
  const summary = [
    mapping.score === undefined
      ? t('historyImport.noScores')
      : t(`historyImport.scales.outOf${scale}`),
    mapping.date === undefined
      ? t('historyImport.noDates')
      : !ambiguousDate && t(`spreadsheet.dateOrder.${dateOrder}`),
  ];
  return (
    <>
      <View style={[layout.card, styles.card]}>
        <ListRow
          icon="tune-variant"
          label={t('historyImport.columnsTitle')}
          description={summary.filter(Boolean).join(' · ')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.columnsRow}
        />
        {mapping.note !== undefined && (
          <SwitchRow
            label={t('historyImport.publishNotes')}
            description={t(
              publishNotes
                ? 'historyImport.notesArePublic'
                : 'historyImport.notesArePrivate',
            )}
            value={publishNotes}
            onChange={setPublishNotes}
          />
        )}
        {reviewColumn && (
          <AppText variant="caption" color="warning">
            {t('historyImport.reviewsArePublic', {header: reviewColumn.header})}
          </AppText>
        )}
      </View>
      {mapping.title === undefined && (
        <ImportStatus
          color="danger"
          title={t('historyImport.noTitleColumn')}
          message={t('historyImport.noTitleColumnHint')}
        />
      )}
      {ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={ambiguousDate}
          onAnswer={answer => applyCorrection({dateOrder: answer})}
        />
      )}
      {isSheetOpen && (
        <ColumnsSheet
          preview={preview}
          historyImport={historyImport}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.sm},
  columnsRow: {paddingVertical: 0},
});
