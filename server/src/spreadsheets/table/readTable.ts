import {MAX_UPLOAD_BYTES} from '@bambalina/core/api/upload';
import {uploadErrors} from '../../http/upload';
import {tableErrors} from './errors';
import {
  createHeaderMatcher,
  findHeader,
  getColumnLetters,
  type ColumnHeaders,
} from './header';
import {readCsv} from './readCsv';
import {isZipArchive, readXlsx} from './readXlsx';
import {MAX_ROW_COUNT, type TableRow} from './tableRow';

interface TableColumn<Key extends string> {
  /** Index into each row's `cells`. */
  index: number;
  /** As the file spells it, or the column's letters when it is blank. */
  header: string;
  /** Undefined for an unknown column. Several columns can have the same key. */
  key: Key | undefined;
}

export interface Table<Key extends string> {
  /** The non-empty rows above the header. */
  leadingRows: TableRow[];
  headerRow: TableRow;
  /** Omits columns that have neither a header nor a value. */
  columns: TableColumn<Key>[];
  /** The non-empty rows below the header. A CSV row can have any number of cells. */
  rows: TableRow[];
}

/** Reads CSV or .xlsx, told apart by content. Throws an HttpError for an unreadable file. */
export async function readTable<Key extends string>(
  bytes: Uint8Array,
  columnHeaders: ColumnHeaders<Key>,
): Promise<Table<Key>> {
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw uploadErrors.fileTooLarge();
  }
  const matchHeader = createHeaderMatcher(columnHeaders);
  const readRows = isZipArchive(bytes) ? readXlsx : readCsv;
  const allRows = await readRows(bytes, matchHeader);

  const headerIndex = findHeader(
    allRows.map(({cells}) => cells),
    matchHeader,
  ).index;
  const headerRow = allRows[headerIndex];
  const rows = allRows.slice(headerIndex + 1);
  if (!headerRow) {
    throw tableErrors.emptyFile();
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw tableErrors.tooManyRows();
  }

  const columns = headerRow.cells
    .map((header, index) => ({header, index}))
    .filter(({header, index}) => header || rows.some(row => row.cells[index]))
    .map(({header, index}) => ({
      index,
      header: header || getColumnLetters(index),
      key: matchHeader(header),
    }));
  return {leadingRows: allRows.slice(0, headerIndex), headerRow, columns, rows};
}
