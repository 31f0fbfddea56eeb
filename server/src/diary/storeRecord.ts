import type {EntryValues} from '@bambalina/core/diary/change';
import type {DiaryRecord} from '@bambalina/core/diary/mergeWrite';
import {and, inArray, sql} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {
  matchesRecordKey,
  recordKeyPlaceholders,
  type RecordKey,
} from './loadRecord';
import {diaryClocks, logEntries, visits, watchlistItems} from './tables';
import {renumberTopFive} from './topFive';
import {upsertEntry} from './upsertEntry';

interface RecordUpdate {
  previous: DiaryRecord;
  next: DiaryRecord;
  changedAt: Date;
}

const upsertClocksQuery = definePreparedQuery(db =>
  db
    .insert(diaryClocks)
    .values({...recordKeyPlaceholders, clocks: sql.placeholder('clocks')})
    .onConflictDoUpdate({
      target: [diaryClocks.userId, diaryClocks.productionId],
      set: {clocks: sql`excluded.clocks`},
    })
    .prepare('upsert_diary_clocks'),
);

/** Writes the rows in which `next` differs from `previous`. */
export async function storeRecord(
  tx: Database,
  key: RecordKey,
  {previous, next, changedAt}: RecordUpdate,
): Promise<void> {
  const {entry, watchlistAddedAt} = next.state;
  await upsertClocksQuery(tx).execute({...key, clocks: next.clocks});
  if (watchlistAddedAt !== previous.state.watchlistAddedAt) {
    await storeWatchlistItem(tx, key, watchlistAddedAt);
  }
  if (isDeepStrictEqual(entry, previous.state.entry)) {
    return;
  }
  if (entry === null) {
    await tx
      .delete(logEntries)
      .where(matchesRecordKey(logEntries))
      .execute(key);
    await renumberTopFive(tx, key.userId);
    return;
  }
  await upsertEntry(tx, key, entry, changedAt);
  await storeVisits(tx, key, previous.state.entry?.visits ?? [], entry.visits);
}

async function storeWatchlistItem(
  tx: Database,
  key: RecordKey,
  addedAt: number | null,
): Promise<void> {
  await tx
    .delete(watchlistItems)
    .where(matchesRecordKey(watchlistItems))
    .execute(key);
  if (addedAt !== null) {
    await tx
      .insert(watchlistItems)
      .values({...key, addedAt: new Date(addedAt)});
  }
}

const insertVisitQuery = definePreparedQuery(db =>
  db
    .insert(visits)
    .values({
      ...recordKeyPlaceholders,
      id: sql.placeholder('id'),
      seenOn: sql.placeholder('seenOn'),
      note: sql.placeholder('note'),
    })
    .prepare('insert_visit'),
);

async function storeVisits(
  tx: Database,
  key: RecordKey,
  previousVisits: EntryValues['visits'],
  nextVisits: EntryValues['visits'],
): Promise<void> {
  const previousById = new Map(previousVisits.map(visit => [visit.id, visit]));
  const nextById = new Map(nextVisits.map(visit => [visit.id, visit]));
  const hasChanged = (id: string) =>
    !isDeepStrictEqual(previousById.get(id), nextById.get(id));
  const staleIds = [...previousById.keys()].filter(hasChanged);
  const changedVisits = nextVisits.filter(({id}) => hasChanged(id));
  if (staleIds.length > 0) {
    await tx
      .delete(visits)
      .where(and(matchesRecordKey(visits), inArray(visits.id, staleIds)))
      .execute(key);
  }
  for (const visit of changedVisits) {
    await insertVisitQuery(tx).execute({...key, ...visit});
  }
}
