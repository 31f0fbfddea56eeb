import type {
  ImportChange,
  ImportFault,
} from '@bambalina/core/spreadsheets/importReport';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FileCard} from '../../components/spreadsheet/FileCard';
import {PreviewFailure} from '../../components/spreadsheet/PreviewFailure';
import type {
  CatalogueImport,
  ImportRequest,
} from '../../hooks/useCatalogueFile';
import {useLayout} from '../../hooks/useLayout';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ImportActions} from './ImportActions';
import {ChangeRow, FaultRow} from './ReportRows';
import {ReportSummary} from './ReportSummary';

interface ImportPreviewProps {
  request: ImportRequest;
  catalogueImport: CatalogueImport;
}

export function ImportPreview({request, catalogueImport}: ImportPreviewProps) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const {preview, commit, closeFile} = catalogueImport;
  const report = commit.data ?? preview.data;
  const items: (ImportFault | ImportChange)[] = report
    ? [...report.faults, ...report.changes]
    : [];
  const unlistedCount = report
    ? report.faultCount + report.changeCount - items.length
    : 0;

  return (
    <>
      <FlashList
        data={items}
        renderItem={({item}) =>
          'message' in item ? (
            <FaultRow fault={item} />
          ) : (
            <ChangeRow change={item} />
          )
        }
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: columnPadding}}
        ListHeaderComponent={
          <View style={[layout.stack, styles.header]}>
            <FileCard
              name={request.file.name}
              isChecking={preview.isPending}
              canClose={!commit.isPending}
              onClose={closeFile}
            />
            {preview.isError && (
              <PreviewFailure
                error={preview.error}
                onRetry={() => preview.mutate(request)}
              />
            )}
            {report && (
              <ReportSummary
                report={report}
                isImported={commit.isSuccess}
                onDateOrder={dateOrder =>
                  preview.mutate({...request, dateOrder})
                }
              />
            )}
          </View>
        }
        ListFooterComponent={
          unlistedCount > 0 ? (
            <AppText color="secondary" centered>
              {t('spreadsheet.unlisted', {count: unlistedCount})}
            </AppText>
          ) : null
        }
      />
      <ImportActions request={request} catalogueImport={catalogueImport} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm, paddingBottom: spacing.md},
});
