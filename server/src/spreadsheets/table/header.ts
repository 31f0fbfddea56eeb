import {foldText} from '@bambalina/core/text/foldText';
import {MAX_COLUMN_COUNT} from './tableRow';

/** The header is among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** The headers that name each column. Case, accents, spaces and punctuation are ignored. */
export type ColumnHeaders<Key extends string> = Record<Key, readonly string[]>;

export type HeaderMatcher<Key extends string = string> = (
  header: string,
) => Key | undefined;

interface HeaderCandidate {
  index: number;
  knownColumnCount: number;
  filledCellCount: number;
}

function foldHeader(header: string): string {
  return foldText(header).replaceAll(' ', '');
}

export function createHeaderMatcher<Key extends string>(
  columnHeaders: ColumnHeaders<Key>,
): HeaderMatcher<Key> {
  const keysByHeader = new Map<string, Key>();
  for (const key in columnHeaders) {
    for (const header of columnHeaders[key]) {
      keysByHeader.set(foldHeader(header), key);
    }
  }
  return header => keysByHeader.get(foldHeader(header));
}

/** Sorts the likeliest header first. */
export function compareHeaders(
  first: HeaderCandidate,
  second: HeaderCandidate,
): number {
  return (
    second.knownColumnCount - first.knownColumnCount ||
    second.filledCellCount - first.filledCellCount
  );
}

/** Finds the row that names the most known columns, or else the first widest row. */
export function findHeader(
  rows: string[][],
  matchHeader: HeaderMatcher,
): HeaderCandidate {
  const [header] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, index) => {
      const filledCells = cells.slice(0, MAX_COLUMN_COUNT).filter(Boolean);
      const keys = new Set(filledCells.map(matchHeader).filter(Boolean));
      return {
        index,
        knownColumnCount: keys.size,
        filledCellCount: filledCells.length,
      };
    })
    .sort(compareHeaders);
  return header ?? {index: 0, knownColumnCount: 0, filledCellCount: 0};
}

/** Returns a column's spreadsheet name: index 0 is A, and index 26 is AA. */
export function getColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (index % 26));
}
