import type {Page} from '@bambalina/core/api/pagination';
import type {Market} from '@bambalina/core/catalogue/markets';
import type {VenueQuery} from '@bambalina/core/editor/queries';
import type {VenueRecord} from '@bambalina/core/editor/records';
import {and, count, desc, eq, getTableColumns} from 'drizzle-orm';
import {productions, venues} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {buildPage} from '../http/cursor';
import {containsWords, isAfterNameCursor, isSimilarName} from './nameFilters';
import {requireRecord} from './recordChecks';

function selectVenues(db: Database) {
  return db
    .select({
      ...getTableColumns(venues),
      productionCount: db.$count(
        productions,
        eq(productions.venueId, venues.id),
      ),
    })
    .from(venues);
}

export async function listVenues(
  db: Database,
  {q, similarTo, market, cursor, limit}: VenueQuery,
): Promise<Page<VenueRecord>> {
  const rows = await selectVenues(db)
    .where(
      and(
        market && eq(venues.market, market),
        containsWords(venues.foldedName, q),
        isSimilarName(venues.foldedName, similarTo),
        isAfterNameCursor(venues.foldedName, venues.id, cursor),
      ),
    )
    .orderBy(venues.foldedName, venues.id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: venue => [venue.foldedName, venue.id],
    toItem: venue => venue,
  });
}

export async function getVenue(
  db: Database,
  venueId: string,
): Promise<VenueRecord> {
  return requireRecord(await selectVenues(db).where(eq(venues.id, venueId)));
}

export async function listAreas(
  db: Database,
  market: Market,
): Promise<string[]> {
  const rows = await db
    .select({area: venues.area})
    .from(venues)
    .where(eq(venues.market, market))
    .groupBy(venues.area)
    .orderBy(desc(count()), venues.area);
  return rows.flatMap(({area}) => area ?? []);
}
