import type {AmbiguousDate} from '@bambalina/core/spreadsheets/dateOrder';
import type {
  ImportChange,
  ImportReport,
  RecordType,
} from '@bambalina/core/spreadsheets/importReport';
import type {Language} from '@bambalina/core/text/language';
import {getDefaultHeader, type ColumnKey} from '../catalogueFile/columns';
import type {Fault} from '../catalogueFile/faults';
import {getColumnLetters} from '../table/header';
import type {Table} from '../table/readTable';
import {getAction, type ImportPlan, type PlannedRecord} from './plan';

const EMPTY_PLAN: ImportPlan = {venues: [], works: [], productions: []};

interface ImportOutcome {
  ambiguousDate?: AmbiguousDate;
  faults?: Fault[];
  plan?: ImportPlan;
}

/** Names a column as the file does, when the file has it. */
function getHeader(
  {columns}: Table<ColumnKey>,
  column: Fault['column'],
): string {
  const fileColumn = columns.find(
    ({key, index}) => column === key || column === index,
  );
  if (fileColumn) {
    return fileColumn.header;
  }
  return typeof column === 'number'
    ? getColumnLetters(column)
    : getDefaultHeader(column);
}

export function buildReport(
  table: Table<ColumnKey>,
  {ambiguousDate, faults = [], plan = EMPTY_PLAN}: ImportOutcome,
  language: Language,
): ImportReport {
  function summarizeRecords<Planned extends PlannedRecord<unknown>>(
    recordType: RecordType,
    records: Planned[],
    getName: (record: Planned) => string,
  ) {
    const counts = {created: 0, changed: 0, unchanged: 0};
    const changes: ImportChange[] = [];
    for (const record of records) {
      const action = getAction(record);
      counts[action]++;
      if (action !== 'unchanged') {
        changes.push({
          row: record.rowNumber,
          recordType,
          action,
          name: getName(record),
          columns: record.changedColumns.map(key => getHeader(table, key)),
        });
      }
    }
    return {counts, changes};
  }

  const venue = summarizeRecords(
    'venue',
    plan.venues,
    ({values}) => values.name,
  );
  const work = summarizeRecords('work', plan.works, ({values}) => values.title);
  const production = summarizeRecords(
    'production',
    plan.productions,
    ({values}) => `${values.title} (${values.versionLabel})`,
  );
  // Changes to stored records come first: they are the ones to check.
  const changes = [
    ...venue.changes,
    ...work.changes,
    ...production.changes,
  ].sort(
    (first, second) =>
      Number(first.action === 'created') -
        Number(second.action === 'created') || first.row - second.row,
  );

  return {
    ambiguousDate: ambiguousDate ?? null,
    unknownColumns: table.columns
      .filter(({key}) => !key)
      .map(({header}) => header),
    faults: faults
      .map(({rowNumber, column, message}) => ({
        row: rowNumber,
        column: getHeader(table, column),
        message: message[language],
      }))
      .sort((first, second) => first.row - second.row),
    faultCount: faults.length,
    changes,
    changeCount: changes.length,
    counts: {
      venue: venue.counts,
      work: work.counts,
      production: production.counts,
    },
  };
}
