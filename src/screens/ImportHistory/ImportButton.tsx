import {countRows, needsCorrection} from '@bambalina/core/history/preview';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ImportFooter} from '../../components/spreadsheet/ImportFooter';
import type {PreviewProps} from './previewProps';

export function ImportButton({preview, historyImport}: PreviewProps) {
  const {t} = useTranslation();
  if (needsCorrection(preview)) {
    return null;
  }
  const {commit, choices} = historyImport;
  const {newRowCount} = countRows(preview, choices);
  return (
    <ImportFooter error={commit.error}>
      <Button
        variant="primary"
        label={
          newRowCount > 0
            ? t('historyImport.import', {count: newRowCount})
            : t('historyImport.nothingNew')
        }
        disabled={newRowCount === 0 || historyImport.preview.isFetching}
        isBusy={commit.isPending}
        onPress={() => commit.mutate()}
      />
    </ImportFooter>
  );
}
