import {MINUTE_MS} from '@bambalina/core/time/durations';
import {getLocalDate, getLocalTime} from '@bambalina/core/time/startTime';
import {unzipSync} from 'fflate';
import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import {tableErrors} from './errors';
import {
  compareHeaders,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderMatcher,
} from './header';
import {iterateInSlices} from './iterateInSlices';
import {toTableRow, type TableRow} from './tableRow';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
const WORKER_HEAP_MB = 384;
const FIRST_WORKBOOK_YEAR = 1900;

type CellValue = string | number | boolean | Date | null;

/** The message of xlsxWorker.js holds one per sheet. */
interface Sheet {
  name: string;
  rows: {rowNumber: number; values: CellValue[]}[];
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Sums the declared sizes. The parser allocates no more than an entry declares. */
function countInflatedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  try {
    unzipSync(bytes, {
      filter({size, originalSize}) {
        byteCount += Math.max(size, originalSize);
        return false;
      },
    });
  } catch (cause) {
    throw tableErrors.unreadableWorkbook({cause});
  }
  return byteCount;
}

/** The parser is synchronous and pads sparse sheets, so it gets its own thread and heap. */
async function parseSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const worker = new Worker(new URL('./xlsxWorker.js', import.meta.url), {
    workerData: bytes,
    execArgv: [],
    resourceLimits: {maxOldGenerationSizeMb: WORKER_HEAP_MB},
  });
  try {
    const [sheets] = await once(worker, 'message');
    return sheets;
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? tableErrors.workbookTooLarge({cause})
      : tableErrors.unreadableWorkbook({cause});
  }
}

function formatValue(value: CellValue): string {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) {
    return String(value ?? '');
  }
  // A spreadsheet program stores a typed "2:22" as a time on its day zero, in 1899.
  if (value.getUTCFullYear() < FIRST_WORKBOOK_YEAR) {
    const time = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
    return getLocalTime(time.toISOString()).replace(/^0/, '');
  }
  return getLocalDate(value.toISOString());
}

/** Selects the sheet that names the most known columns, passing over notes and covers. */
function selectSheet(
  sheets: Sheet[],
  matchHeader: HeaderMatcher,
): Sheet | undefined {
  const rankedSheets = sheets
    .filter(({rows}) => rows.length > 0)
    .map(sheet => {
      const leadingRows = sheet.rows
        .slice(0, HEADER_SEARCH_ROW_COUNT)
        .map(({values}) => values.map(formatValue));
      return {...sheet, ...findHeader(leadingRows, matchHeader)};
    })
    .sort(compareHeaders);
  const tableSheets = rankedSheets.filter(sheet => sheet.knownColumnCount > 1);
  if (tableSheets.length > 1) {
    throw tableErrors.severalSheets(tableSheets.map(({name}) => name));
  }
  return rankedSheets[0];
}

/** Returns the non-empty rows, with date cells as `YYYY-MM-DD`. */
export async function readXlsx(
  bytes: Uint8Array,
  matchHeader: HeaderMatcher,
): Promise<TableRow[]> {
  if (countInflatedBytes(bytes) > MAX_INFLATED_BYTES) {
    throw tableErrors.workbookTooLarge();
  }
  const sheet = selectSheet(await parseSheets(bytes), matchHeader);
  const rows: TableRow[] = [];
  for await (const {rowNumber, values} of iterateInSlices(sheet?.rows ?? [])) {
    const row = toTableRow(rowNumber, values.map(formatValue));
    if (row) {
      rows.push(row);
    }
  }
  return rows;
}
