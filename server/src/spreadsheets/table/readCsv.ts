import Papa from 'papaparse';
import {normalizeLineEndings} from './cellText';
import {tableErrors} from './errors';
import {
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderMatcher,
} from './header';
import {MAX_ROW_COUNT, toTableRow, type TableRow} from './tableRow';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 32 * 1024;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw tableErrors.notUtf8({cause});
  }
}

/**
 * Returns the delimiter that reveals the most known headers, then the most cells.
 * Papa's own detection is misled by title rows and decimal commas.
 */
function detectDelimiter(text: string, matchHeader: HeaderMatcher) {
  const candidates = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      skipEmptyLines: true,
    });
    const {knownColumnCount} = findHeader(data, matchHeader);
    return {delimiter, knownColumnCount, cellCount: data.flat().length};
  });
  const [bestCandidate] = candidates.sort(
    (first, second) =>
      second.knownColumnCount - first.knownColumnCount ||
      second.cellCount - first.cellCount,
  );
  return bestCandidate?.delimiter;
}

/** Returns the non-empty rows. Yields to the event loop between chunks. */
export async function readCsv(
  bytes: Uint8Array,
  matchHeader: HeaderMatcher,
): Promise<TableRow[]> {
  const text = normalizeLineEndings(decodeUtf8(bytes));
  const rows: TableRow[] = [];
  let rowNumber = 0;

  function collectRows({data, errors}: Papa.ParseResult<string[]>): void {
    for (const [index, cells] of data.entries()) {
      rowNumber++;
      if (errors[0]?.row === index) {
        throw tableErrors.unbalancedQuotes(rowNumber);
      }
      const row = toTableRow(rowNumber, cells);
      if (row) {
        rows.push(row);
      }
    }
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw tableErrors.tooManyRows();
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: detectDelimiter(text, matchHeader),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        try {
          collectRows(result);
          setImmediate(() => parser.resume());
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(rows),
    });
  });
}
