import {MAX_UPLOAD_BYTES} from '@bambalina/core/api/upload';
import {
  RECORD_TYPES,
  type ImportReport,
} from '@bambalina/core/spreadsheets/importReport';
import {createReadStream} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import type {ServerContext} from '../context';
import {importErrors} from '../spreadsheets/errors';
import {
  importCatalogue,
  type ImportOptions,
} from '../spreadsheets/importCatalogue';
import {resolveArgumentPath} from './resolveArgumentPath';

const MAX_PRINTED_CHANGE_COUNT = 50;
const RECORD_LABELS = {
  venue: 'Venues',
  work: 'Works',
  production: 'Productions',
};

/** Reads at most one byte past the size limit, which is enough to refuse the file. */
function readBytes(path: string): Promise<Buffer> {
  const stream = createReadStream(resolveArgumentPath(path), {
    end: MAX_UPLOAD_BYTES,
  });
  return buffer(stream).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === 'ENOENT' ? 'no such file' : cause.message;
    throw new Error(`Cannot read ${path}: ${reason}.`, {cause});
  });
}

function printChanges({changes}: ImportReport): void {
  for (const change of changes.slice(0, MAX_PRINTED_CHANGE_COUNT)) {
    const detail =
      change.action === 'created'
        ? 'new'
        : `changes ${change.columns.join(', ')}`;
    console.log(
      `Row ${change.row}, ${change.recordType} ${change.name}: ${detail}`,
    );
  }
  if (changes.length > MAX_PRINTED_CHANGE_COUNT) {
    console.log(`… and ${changes.length - MAX_PRINTED_CHANGE_COUNT} more`);
  }
}

function printCounts({counts}: ImportReport): void {
  for (const recordType of RECORD_TYPES) {
    const {created, changed, unchanged} = counts[recordType];
    console.log(
      `${RECORD_LABELS[recordType]}: ${created} created, ${changed} changed, ${unchanged} unchanged`,
    );
  }
}

/** Prints progress and faults to standard error, and the result to standard output. */
export async function importFile(
  context: Pick<ServerContext, 'db' | 'clock'>,
  path: string,
  options: ImportOptions,
): Promise<void> {
  const report = await importCatalogue(context, await readBytes(path), {
    ...options,
    onProgress: console.error,
  });
  if (report.unknownColumns.length > 0) {
    console.error(
      `Ignored unknown columns: ${report.unknownColumns.join(', ')}`,
    );
  }
  if (report.ambiguousDate) {
    const {text, dates} = report.ambiguousDate;
    throw new Error(
      `Nothing was imported: the dates are ambiguous. Add --date-order day-first if "${text}" is ${dates['day-first']}, or --date-order month-first if it is ${dates['month-first']}.`,
    );
  }
  if (report.faultCount > 0) {
    console.error(
      importErrors.invalidRows(report).localizedMessage[options.language],
    );
    // process.exit() would truncate a long list that is written to a pipe.
    process.exitCode = 1;
    return;
  }
  if (options.dryRun) {
    printChanges(report);
  }
  printCounts(report);
  if (options.dryRun) {
    console.log('Dry run: nothing was written.');
  }
}
