import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {hasFutureDate, type DiaryChange} from '@bambalina/core/diary/change';
import type {DiaryWriteResult} from '@bambalina/core/diary/entry';
import {mergeWrite} from '@bambalina/core/diary/mergeWrite';
import type {WriteTime} from '@bambalina/core/diary/routes';
import {and, eq, sql} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {SessionUser} from '../accounts/sessions';
import {catalogueErrors} from '../catalogue/errors';
import {getProductionDetail} from '../catalogue/productionDetail';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {definePreparedQuery} from '../database/preparedQuery';
import {runTransaction} from '../database/transaction';
import {commonErrors} from '../http/errors';
import {getZonedDate, isValidTimezone} from '../time/zonedTime';
import {ownEntryColumns, toOwnEntry} from './entry';
import {diaryErrors} from './errors';
import {loadRecord, matchesRecordKey} from './loadRecord';
import {storeRecord} from './storeRecord';
import {diaryClocks, logEntries, visits} from './tables';

const ownEntryQuery = definePreparedQuery(db =>
  db
    .select(ownEntryColumns)
    .from(logEntries)
    .where(matchesRecordKey(logEntries))
    .prepare('find_own_entry'),
);

// An editor can delete the production between the load and the store.
const rethrowDeletedProduction = mapConstraintErrors({
  diary_clocks_production_id_productions_id_fk:
    catalogueErrors.productionNotFound,
  log_entries_production_id_productions_id_fk:
    catalogueErrors.productionNotFound,
  watchlist_items_production_id_productions_id_fk:
    catalogueErrors.productionNotFound,
});

/** The one path of every entry, visit and watchlist write. */
export async function writeDiary(
  {db, clock}: ServerContext,
  user: SessionUser,
  {
    productionId,
    change,
    time,
  }: {productionId: string; change: DiaryChange; time: WriteTime},
): Promise<DiaryWriteResult> {
  if (time.timezone !== undefined && !isValidTimezone(time.timezone)) {
    throw diaryErrors.invalidTimezone();
  }
  const key = {userId: user.id, productionId};
  const now = clock.now();
  const changedAt = time.changedAt
    ? Math.min(Date.parse(time.changedAt), now)
    : now;

  const {watchlistAddedAt} = await runTransaction(db, async tx => {
    await lockUsers(tx, user.id);
    const {record: previous, market} = await loadRecord(tx, key);
    const localDate = getZonedDate(
      changedAt,
      time.timezone ?? MARKET_TIMEZONES[market],
    );
    const write = {productionId, change, changedAt, localDate};
    if (hasFutureDate(write)) {
      throw diaryErrors.futureDate();
    }
    const next = mergeWrite(previous, write);
    await storeRecord(tx, key, {
      previous,
      next,
      changedAt: new Date(changedAt),
    }).catch(rethrowDeletedProduction);
    return next.state;
  });

  // Read after the commit, which keeps the production's row lock short.
  const [[entryRow], production] = await Promise.all([
    ownEntryQuery(db).execute({...key, viewerId: user.id}),
    getProductionDetail(db, productionId, now),
  ]);
  return {
    entry: entryRow ? toOwnEntry(entryRow, production, user) : null,
    watchlistAddedAt:
      watchlistAddedAt === null
        ? null
        : new Date(watchlistAddedAt).toISOString(),
    production,
  };
}

/** Also finds a removed visit, by its clock, so that a repeated removal succeeds. */
export async function getVisitProductionId(
  db: Database,
  userId: string,
  visitId: string,
): Promise<string> {
  const hasVisitClock = sql`${diaryClocks.clocks} -> 'fieldTimes' ? ${`date:${visitId}`}`;
  const [visit] = await db
    .select({productionId: visits.productionId})
    .from(visits)
    .where(and(eq(visits.userId, userId), eq(visits.id, visitId)))
    .unionAll(
      db
        .select({productionId: diaryClocks.productionId})
        .from(diaryClocks)
        .where(and(eq(diaryClocks.userId, userId), hasVisitClock)),
    )
    .limit(1);
  if (!visit) {
    throw commonErrors.notFound();
  }
  return visit.productionId;
}
