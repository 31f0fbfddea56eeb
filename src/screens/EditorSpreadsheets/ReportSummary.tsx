import type {DateOrder} from '@bambalina/core/spreadsheets/dateOrder';
import type {ImportReport} from '@bambalina/core/spreadsheets/importReport';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {DateOrderQuestion} from '../../components/spreadsheet/DateOrderQuestion';
import {ImportStatus} from '../../components/spreadsheet/ImportStatus';
import {CountsTable} from './CountsTable';

interface ReportProps {
  report: ImportReport;
  isImported: boolean;
}

export function ReportSummary({
  report,
  isImported,
  onDateOrder,
}: ReportProps & {onDateOrder: (dateOrder: DateOrder) => void}) {
  const {t} = useTranslation();
  const {ambiguousDate, unknownColumns, faultCount, counts} = report;
  if (ambiguousDate) {
    return (
      <DateOrderQuestion ambiguousDate={ambiguousDate} onAnswer={onDateOrder} />
    );
  }
  return (
    <>
      <ReportStatus report={report} isImported={isImported} />
      {faultCount === 0 && <CountsTable counts={counts} />}
      {unknownColumns.length > 0 && (
        <AppText variant="label" color="warning">
          {t('catalogueFile.unknownColumns', {
            count: unknownColumns.length,
            columns: unknownColumns.join(', '),
          })}
        </AppText>
      )}
    </>
  );
}

function ReportStatus({report, isImported}: ReportProps) {
  const {t} = useTranslation();
  if (isImported) {
    return <ImportStatus color="success" title={t('catalogueFile.imported')} />;
  }
  if (report.faultCount > 0) {
    return (
      <ImportStatus
        color="danger"
        title={t('catalogueFile.faults', {count: report.faultCount})}
        message={t('catalogueFile.faultsHint')}
      />
    );
  }
  if (report.changeCount === 0) {
    return (
      <ImportStatus
        color="success"
        title={t('catalogueFile.noChanges')}
        message={t('catalogueFile.noChangesHint')}
      />
    );
  }
  return (
    <ImportStatus
      color="link"
      title={t('catalogueFile.preview')}
      message={t('catalogueFile.previewHint')}
    />
  );
}
