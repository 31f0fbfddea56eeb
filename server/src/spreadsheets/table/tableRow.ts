import {normalizeCellText, unescapeFormula} from './cellText';
import {tableErrors} from './errors';

export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 1024;
const MAX_CELL_LENGTH = 65_535;

export interface TableRow {
  /** As a spreadsheet program shows it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

/** Returns undefined for a row whose cells are all blank. */
export function toTableRow(
  rowNumber: number,
  rawCells: string[],
): TableRow | undefined {
  if (
    rawCells.length > MAX_COLUMN_COUNT ||
    rawCells.some(cell => cell.length > MAX_CELL_LENGTH)
  ) {
    throw tableErrors.rowTooLarge(rowNumber);
  }
  const cells = rawCells.map(
    cell => cell && unescapeFormula(normalizeCellText(cell)),
  );
  return cells.some(Boolean) ? {rowNumber, cells} : undefined;
}
