import type {ImportReport} from '@bambalina/core/spreadsheets/importReport';
import type {spreadsheetRoutes} from '@bambalina/core/spreadsheets/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {readUploadedFile} from '../http/upload';
import {importErrors} from './errors';
import {exportCatalogue} from './exportCatalogue';
import {importCatalogue} from './importCatalogue';

const MAX_LISTED_ITEM_COUNT = 5000;

function truncateReport(report: ImportReport): ImportReport {
  return {
    ...report,
    faults: report.faults.slice(0, MAX_LISTED_ITEM_COUNT),
    changes: report.changes.slice(0, MAX_LISTED_ITEM_COUNT),
  };
}

export function createSpreadsheetHandlers(
  context: ServerContext,
): Handlers<typeof spreadsheetRoutes> {
  return {
    async importCatalogue({query, language, request}) {
      const {bytes} = await readUploadedFile(request);
      const report = truncateReport(
        await importCatalogue(context, bytes, {...query, language}),
      );
      if (!query.dryRun && report.ambiguousDate) {
        throw importErrors.ambiguousDates(report.ambiguousDate);
      }
      if (!query.dryRun && report.faultCount > 0) {
        throw importErrors.invalidRows(report);
      }
      return report;
    },

    exportCatalogue: ({params}) => exportCatalogue(context.db, params.market),
  };
}
