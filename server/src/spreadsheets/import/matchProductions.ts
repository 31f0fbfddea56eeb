import {overlapsRun} from '@bambalina/core/catalogue/runDates';
import {foldText} from '@bambalina/core/text/foldText';
import {sql} from 'drizzle-orm';
import {productions} from '../../catalogue/tables';
import type {Database} from '../../database/connection';
import {faultMessages, type ReportFault} from '../catalogueFile/faults';
import type {ProductionRow} from '../catalogueFile/rowSchema';
import {
  loadProductions,
  type ProductionValues,
  type VenueValues,
} from '../storedCatalogue';
import {iterateInSlices} from '../table/iterateInSlices';
import {getTitleKey} from './plan';

export interface RowAtVenue {
  row: ProductionRow;
  venue: VenueValues;
}

function getRunKey(venueId: string, title: string): string {
  return `${venueId} ${getTitleKey(title)}`;
}

function hasSameOpening(row: ProductionRow, run: ProductionValues): boolean {
  return row.openingDate === run.openingDate;
}

function hasOverlap(row: ProductionRow, run: ProductionValues): boolean {
  return overlapsRun(run, row.openingDate, row.closingDate ?? null);
}

async function loadCandidates(db: Database, rows: RowAtVenue[]) {
  const ids = rows.flatMap(({row}) => row.id ?? []);
  const foldedTitles = new Set<string>();
  for await (const {row} of iterateInSlices(rows)) {
    foldedTitles.add(foldText(row.title));
  }
  const storedRows = await loadProductions(
    db,
    sql`${productions.id} = any(${sql.param(ids)})
      or ${productions.foldedTitle} = any(${sql.param([...foldedTitles])})`,
  );

  const runsById = new Map<string, ProductionValues>();
  const runsByKey = new Map<string, Set<ProductionValues>>();
  for await (const {production} of iterateInSlices(storedRows)) {
    const key = getRunKey(production.venueId, production.title);
    const runs = runsByKey.get(key) ?? new Set();
    runsById.set(production.id, production);
    runsByKey.set(key, runs.add(production));
  }
  return {runsById, runsByKey};
}

/** Two rows can share a venue, title and opening date only if each has its own id. */
export async function reportRepeatedRows(
  rows: RowAtVenue[],
  reportFault: ReportFault,
): Promise<void> {
  const rowsById = new Map<string | undefined, ProductionRow>();
  const rowsByKey = new Map<string, ProductionRow>();
  for await (const {row, venue} of iterateInSlices(rows)) {
    const key = `${row.openingDate} ${getRunKey(venue.id, row.title)}`;
    const rowWithId = row.id && rowsById.get(row.id);
    const rowWithKey = rowsByKey.get(key);
    if (rowWithId) {
      reportFault(row, 'id', faultMessages.repeatedId(rowWithId.rowNumber));
    } else if (rowWithKey && !(row.id && rowWithKey.id)) {
      reportFault(
        row,
        'title',
        faultMessages.repeatedProduction(rowWithKey.rowNumber),
      );
    } else {
      rowsById.set(row.id, row);
      rowsByKey.set(key, row);
    }
  }
}

/**
 * Matches rows to stored productions by id, then by opening date, then by overlap.
 * Each pass covers the whole file, so a weaker match never displaces a stronger one.
 */
export async function matchProductions(
  db: Database,
  rows: RowAtVenue[],
  reportFault: ReportFault,
): Promise<Map<ProductionRow, ProductionValues>> {
  const {runsById, runsByKey: unmatchedRuns} = await loadCandidates(db, rows);
  const matches = new Map<ProductionRow, ProductionValues>();

  function addMatch(
    row: ProductionRow,
    run: ProductionValues | undefined,
  ): void {
    if (run) {
      matches.set(row, run);
      unmatchedRuns.get(getRunKey(run.venueId, run.title))?.delete(run);
    }
  }

  for await (const {row} of iterateInSlices(rows)) {
    addMatch(row, runsById.get(row.id ?? ''));
  }
  for (const isMatch of [hasSameOpening, hasOverlap]) {
    const unmatchedRows = rows.filter(({row}) => !matches.has(row));
    for await (const {row, venue} of iterateInSlices(unmatchedRows)) {
      const runs = unmatchedRuns.get(getRunKey(venue.id, row.title)) ?? [];
      const candidates = [...runs].filter(run => isMatch(row, run));
      if (candidates.length > 1) {
        reportFault(row, 'openingDate', faultMessages.severalStoredRuns);
      }
      addMatch(row, candidates[0]);
    }
  }
  return matches;
}
