import {reviewTextSchema, visitNoteSchema} from '@bambalina/core/diary/fields';
import {
  HISTORY_FIELDS,
  type HistoryField,
} from '@bambalina/core/history/options';
import type {RowStatus} from '@bambalina/core/history/preview';
import {foldText} from '@bambalina/core/text/foldText';
import {isFormulaError} from '../../spreadsheets/table/cellText';
import type {TableRow} from '../../spreadsheets/table/tableRow';
import {isFullDate, parsePeriodCell} from './periodCell';
import {getCell, type HistoryFile} from './readHistoryFile';
import {parseScoreCell} from './scoreCell';

const NO_VALUE_PATTERN =
  /^([-–—?¿.]*|n\/?a|s\/[dfn]|none|null|unknown|unrated|sin (fecha|puntaje))$/i;
const FALSE_PATTERN = /^(no?|false|falso|0)$/i;

export interface HistoryRow {
  source: TableRow;
  cells: Record<HistoryField, string>;
  /** A date, a month or a year. The last two select a version and date no visit. */
  period: string | null;
  seenOn: string | null;
  foldedVenue: string | null;
  score: number | null;
  reviewText: string | null;
  hasSpoilers: boolean;
  note: string | null;
  /** Why the row cannot be imported, whatever the catalogue holds. */
  fault: RowStatus | undefined;
}

function hasValue(text: string): boolean {
  return !NO_VALUE_PATTERN.test(text);
}

function hasValidTexts({review, note}: HistoryRow['cells']): boolean {
  return (
    ![review, note].some(isFormulaError) &&
    (!review || reviewTextSchema.safeParse(review).success) &&
    (!note || visitNoteSchema.safeParse(note).success)
  );
}

export function parseRow(file: HistoryFile, source: TableRow): HistoryRow {
  const cells = Object.fromEntries(
    HISTORY_FIELDS.map(field => [field, getCell(source, file.mapping[field])]),
  ) as HistoryRow['cells'];
  const period = hasValue(cells.date)
    ? parsePeriodCell(cells.date, file.dateFormat)
    : null;
  const score = hasValue(cells.score)
    ? parseScoreCell(cells.score, file.scale)
    : null;
  const extraCells = source.cells.slice(file.table.headerRow.cells.length);
  const checks: [fault: RowStatus, hasFailed: boolean][] = [
    ['missingTitle', !cells.title && !cells.productionId],
    ['extraCells', extraCells.some(Boolean)],
    ['invalidDate', period === undefined],
    ['futureDate', (period ?? '') > file.today],
    ['invalidScore', score === undefined],
    ['invalidText', !hasValidTexts(cells)],
  ];
  return {
    source,
    cells,
    period: period ?? null,
    seenOn: period && isFullDate(period) ? period : null,
    foldedVenue: hasValue(cells.venue) ? foldText(cells.venue) : null,
    score: score ?? null,
    reviewText: cells.review || (file.publishNotes && cells.note) || null,
    hasSpoilers:
      hasValue(cells.spoilers) && !FALSE_PATTERN.test(cells.spoilers),
    note: cells.note || null,
    fault: checks.find(([, hasFailed]) => hasFailed)?.[0],
  };
}
