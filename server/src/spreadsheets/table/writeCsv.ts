import Papa from 'papaparse';
import {FORMULA_PATTERN} from './cellText';
import {iterateInSlices} from './iterateInSlices';

export type CsvValue = string | number | null | undefined;

/** Writes CSV in which no text starts a formula, and which `readTable` reads back whole. */
export async function writeCsv(rows: Iterable<CsvValue[]>): Promise<string> {
  // Excel reads a file as UTF-8 only when it starts with a byte order mark.
  let csv: string = Papa.BYTE_ORDER_MARK;
  for await (const row of iterateInSlices(rows)) {
    csv += `${Papa.unparse([row], {escapeFormulae: FORMULA_PATTERN})}\r\n`;
  }
  return csv;
}
