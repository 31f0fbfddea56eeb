import type {
  ColumnMapping,
  HistoryField,
  HistoryOptions,
  ScoreScale,
} from '@bambalina/core/history/options';
import type {AmbiguousDate} from '@bambalina/core/spreadsheets/dateOrder';
import {getYear} from '@bambalina/core/time/localDate';
import {diaryErrors} from '../../diary/errors';
import type {DateFormat} from '../../spreadsheets/table/dateCell';
import {detectDateOrder} from '../../spreadsheets/table/detectDateOrder';
import {getColumnLetters} from '../../spreadsheets/table/header';
import {readTable, type Table} from '../../spreadsheets/table/readTable';
import type {TableRow} from '../../spreadsheets/table/tableRow';
import {getZonedDate, isValidTimezone} from '../../time/zonedTime';
import {COLUMN_HEADERS, detectMapping} from './columns';
import {detectScale} from './scoreCell';

/** A table and how to read it: the user's options, completed by detection. */
export interface HistoryFile extends Pick<
  HistoryOptions,
  'choices' | 'publishNotes'
> {
  table: Table<HistoryField>;
  mapping: ColumnMapping;
  scale: ScoreScale;
  dateFormat: DateFormat;
  /** When set, `dateFormat.order` is unknown and no row may be parsed. */
  ambiguousDate: AmbiguousDate | null;
  /** The user's date. */
  today: string;
}

export function getCell(row: TableRow, index: number | undefined): string {
  return (index !== undefined && row.cells[index]) || '';
}

/** With no known header, any row may be data. A real header then matches no show. */
function treatHeaderAsData(table: Table<HistoryField>): Table<HistoryField> {
  return {
    ...table,
    columns: table.columns.map(column => ({
      ...column,
      header: getColumnLetters(column.index),
    })),
    rows: [...table.leadingRows, table.headerRow, ...table.rows],
  };
}

export async function readHistoryFile(
  bytes: Uint8Array,
  options: HistoryOptions,
  now: number,
): Promise<HistoryFile> {
  if (!isValidTimezone(options.timezone)) {
    throw diaryErrors.invalidTimezone();
  }
  const today = getZonedDate(now, options.timezone);
  const latestYear = Number(getYear(today));

  const rawTable = await readTable(bytes, COLUMN_HEADERS);
  const detectedMapping = detectMapping(rawTable);
  const hasHeader = Object.keys(detectedMapping).length > 0;
  const table = hasHeader ? rawTable : treatHeaderAsData(rawTable);
  const mapping = options.mapping ?? detectedMapping;
  const listCells = (field: HistoryField) =>
    table.rows.map(row => getCell(row, mapping[field]));

  const scoreColumn = table.columns.find(({index}) => index === mapping.score);
  const order =
    options.dateOrder ?? (await detectDateOrder(listCells('date'), latestYear));
  const isOrderKnown = typeof order === 'string';
  return {
    table,
    mapping,
    scale:
      options.scale ??
      detectScale(scoreColumn?.header ?? '', listCells('score')),
    dateFormat: {order: isOrderKnown ? order : 'day-first', latestYear},
    ambiguousDate: isOrderKnown ? null : order,
    today,
    choices: options.choices,
    publishNotes: options.publishNotes,
  };
}
