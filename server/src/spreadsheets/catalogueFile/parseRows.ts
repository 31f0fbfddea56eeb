import type {Language, LocalizedText} from '@bambalina/core/text/language';
import {getIssueMessage} from '@bambalina/core/validation/issueMessage';
import {z} from 'zod';
import {isFormulaError, truncateCellText} from '../table/cellText';
import type {DateFormat} from '../table/dateCell';
import {iterateInSlices} from '../table/iterateInSlices';
import type {Table} from '../table/readTable';
import type {TableRow} from '../table/tableRow';
import {
  COLUMN_KEYS,
  REQUIRED_COLUMNS,
  REQUIRED_PRODUCTION_COLUMNS,
  VENUE_ROW_COLUMNS,
  type ColumnKey,
} from './columns';
import {faultMessages, type Fault} from './faults';
import {createRowSchema, type CatalogueRow} from './rowSchema';

const MAX_EXCERPT_LENGTH = 40;

/** The non-empty cells of a row. */
type Cells = Partial<Record<ColumnKey, string>>;

type CellFault = Omit<Fault, 'rowNumber'>;

export function listDateCells({columns, rows}: Table<ColumnKey>): string[] {
  return columns
    .filter(({key}) => key === 'openingDate' || key === 'closingDate')
    .flatMap(({index}) => rows.map(({cells}) => cells[index] ?? ''));
}

function getCells({columns}: Table<ColumnKey>, row: TableRow): Cells {
  const cells: Cells = {};
  for (const {key, index} of columns) {
    if (key && row.cells[index]) {
      cells[key] = row.cells[index];
    }
  }
  return cells;
}

function findExtraCell(
  {headerRow}: Table<ColumnKey>,
  row: TableRow,
): CellFault[] {
  const column = row.cells.findLastIndex(Boolean);
  return column < headerRow.cells.length
    ? []
    : [{column, message: faultMessages.extraCell}];
}

function findEmptyCells(
  cells: Cells,
  columns: ColumnKey[],
  message: LocalizedText,
): CellFault[] {
  return columns
    .filter(column => !cells[column])
    .map(column => ({column, message}));
}

function findMissingValues(cells: Cells): CellFault[] {
  const isVenueRow = Object.keys(cells).every(key =>
    VENUE_ROW_COLUMNS.has(key),
  );
  return [
    ...findEmptyCells(cells, REQUIRED_COLUMNS, faultMessages.required),
    ...findEmptyCells(
      cells,
      isVenueRow ? [] : REQUIRED_PRODUCTION_COLUMNS,
      faultMessages.requiredForProduction,
    ),
  ];
}

function findFormulaErrors(cells: Cells): CellFault[] {
  return COLUMN_KEYS.filter(column => isFormulaError(cells[column] ?? '')).map(
    column => ({column, message: faultMessages.formulaError}),
  );
}

function toCellFault(issue: z.core.$ZodIssue, cells: Cells): CellFault {
  const column = issue.path[0] as ColumnKey;
  const text = (cells[column] ?? '').replace(/\p{Control}/gu, ' ');
  const excerpt = truncateCellText(text, MAX_EXCERPT_LENGTH);
  const describeIssue = (language: Language) =>
    `“${excerpt}”: ${getIssueMessage(issue, language) ?? faultMessages.tooManyItems[language]}`;
  const message: LocalizedText = {
    en: describeIssue('en'),
    es: describeIssue('es'),
  };
  return {column, message};
}

/** Returns the valid rows, and one fault for each invalid cell of the others. */
export async function parseRows(
  table: Table<ColumnKey>,
  dateFormat: DateFormat,
): Promise<{rows: CatalogueRow[]; faults: Fault[]}> {
  const rowSchema = z.compile(createRowSchema(dateFormat));
  const rows: CatalogueRow[] = [];
  const faults: Fault[] = [];
  for await (const tableRow of iterateInSlices(table.rows)) {
    const {rowNumber} = tableRow;
    const cells = getCells(table, tableRow);
    const {data, error} = rowSchema.safeParse(cells);
    const cellFaults = [
      ...(error?.issues ?? []).map(issue => toCellFault(issue, cells)),
      ...findFormulaErrors(cells),
      ...findMissingValues(cells),
      ...findExtraCell(table, tableRow),
    ];
    const faultsByColumn = new Map(
      cellFaults.map(fault => [fault.column, {rowNumber, ...fault}]),
    );
    faults.push(...faultsByColumn.values());
    if (cellFaults.length === 0 && data?.market && data.venue) {
      rows.push({...data, market: data.market, venue: data.venue, rowNumber});
    }
  }
  return {rows, faults};
}
