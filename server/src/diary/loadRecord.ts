import type {Market} from '@bambalina/core/catalogue/markets';
import {inferClocks} from '@bambalina/core/diary/inferClocks';
import type {DiaryRecord} from '@bambalina/core/diary/mergeWrite';
import {sortVisits} from '@bambalina/core/diary/visits';
import {and, eq, sql, type Column, type SQL} from 'drizzle-orm';
import {catalogueErrors} from '../catalogue/errors';
import {productions, venues} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {visitsJson} from './entry';
import {diaryClocks, logEntries, watchlistItems} from './tables';

export type RecordKey = {userId: string; productionId: string};

export const recordKeyPlaceholders = {
  userId: sql.placeholder('userId'),
  productionId: sql.placeholder('productionId'),
};

/** For a query that binds a `RecordKey`. */
export function matchesRecordKey(table: {
  userId: Column;
  productionId: Column;
}) {
  return and(
    eq(table.userId, recordKeyPlaceholders.userId),
    eq(table.productionId, recordKeyPlaceholders.productionId),
  );
}

/** For a query that binds `userId`. */
function selectRecords(db: Database, productionCondition: SQL) {
  const belongsToRecord = (table: {userId: Column; productionId: Column}) =>
    and(
      eq(table.userId, recordKeyPlaceholders.userId),
      eq(table.productionId, productions.id),
    );
  return db
    .select({
      productionId: productions.id,
      market: venues.market,
      entryCreatedAt: logEntries.createdAt,
      score: logEntries.score,
      reviewText: logEntries.reviewText,
      hasSpoilers: logEntries.hasSpoilers,
      visits: visitsJson,
      watchlistAddedAt: watchlistItems.addedAt,
      clocks: diaryClocks.clocks,
    })
    .from(productions)
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .leftJoin(logEntries, belongsToRecord(logEntries))
    .leftJoin(watchlistItems, belongsToRecord(watchlistItems))
    .leftJoin(diaryClocks, belongsToRecord(diaryClocks))
    .where(productionCondition);
}

type RecordRow = Awaited<ReturnType<typeof selectRecords>>[number];

function toRecord(row: RecordRow): DiaryRecord {
  const entry = {
    score: row.score,
    reviewText: row.reviewText,
    hasSpoilers: row.hasSpoilers ?? false,
    visits: sortVisits(row.visits),
  };
  const state = {
    entry: row.entryCreatedAt === null ? null : entry,
    watchlistAddedAt: row.watchlistAddedAt?.getTime() ?? null,
  };
  const clocks =
    row.clocks ?? inferClocks(state, row.entryCreatedAt?.getTime() ?? 0);
  return {state, clocks};
}

const recordQuery = definePreparedQuery(db =>
  selectRecords(
    db,
    eq(productions.id, recordKeyPlaceholders.productionId),
  ).prepare('load_diary_record'),
);

export async function loadRecord(
  tx: Database,
  key: RecordKey,
): Promise<{record: DiaryRecord; market: Market}> {
  const [row] = await recordQuery(tx).execute(key);
  if (!row) {
    throw catalogueErrors.productionNotFound();
  }
  return {record: toRecord(row), market: row.market};
}

/** Returns the records by production id. */
export async function loadRecords(
  db: Database,
  userId: string,
  productionIds: string[],
): Promise<Map<string, DiaryRecord>> {
  const rows = await selectRecords(
    db,
    sql`${productions.id} = any(${sql.param(productionIds)}::uuid[])`,
  ).execute({userId});
  return new Map(rows.map(row => [row.productionId, toRecord(row)]));
}
