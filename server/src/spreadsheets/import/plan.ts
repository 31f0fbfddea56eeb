import {foldText} from '@bambalina/core/text/foldText';
import type {ColumnKey} from '../catalogueFile/columns';
import type {
  ProductionValues,
  VenueValues,
  WorkValues,
} from '../storedCatalogue';
import {normalizeCellText} from '../table/cellText';
import {iterateInSlices} from '../table/iterateInSlices';

/** A record that the file refers to. */
export interface Draft<Values> {
  /** The first row that refers to it. */
  rowNumber: number;
  /** Undefined for a new record. */
  stored: Values | undefined;
  /** The values after the import, but the revision before it: 0 for a new record. */
  values: Values;
}

export interface PlannedRecord<Values> extends Draft<Values> {
  /** Empty for a new or an unchanged record. */
  changedColumns: ColumnKey[];
}

export type PlannedProduction = PlannedRecord<ProductionValues>;

export interface ImportPlan {
  venues: PlannedRecord<VenueValues>[];
  works: PlannedRecord<WorkValues>[];
  productions: PlannedProduction[];
}

type ColumnValues = Partial<Record<ColumnKey, string | number | null>>;

/** Text is compared as the table reader would return it. */
function isSameCellValue(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    (typeof first === 'string' &&
      typeof second === 'string' &&
      normalizeCellText(first) === normalizeCellText(second))
  );
}

export function toPlannedRecord<Values>(
  {rowNumber, stored, values}: Draft<Values>,
  toColumnValues: (values: Values) => ColumnValues,
): PlannedRecord<Values> {
  if (!stored) {
    return {rowNumber, stored, values, changedColumns: []};
  }
  const before = toColumnValues(stored);
  const after = toColumnValues(values);
  const changedColumns = (Object.keys(after) as ColumnKey[]).filter(
    key => !isSameCellValue(before[key], after[key]),
  );
  return {rowNumber, stored, values, changedColumns};
}

export async function toPlannedRecords<Values>(
  drafts: Iterable<Draft<Values>>,
  toColumnValues: (values: Values) => ColumnValues,
): Promise<PlannedRecord<Values>[]> {
  const records: PlannedRecord<Values>[] = [];
  for await (const draft of iterateInSlices(drafts)) {
    records.push(toPlannedRecord(draft, toColumnValues));
  }
  return records;
}

export function getAction({stored, changedColumns}: PlannedRecord<unknown>) {
  if (!stored) {
    return 'created';
  }
  return changedColumns.length > 0 ? 'changed' : 'unchanged';
}

/** A title of punctuation alone folds to nothing, so it is its own key. */
export function getTitleKey(title: string): string {
  return foldText(title) || title;
}
