import type {EntryValues} from '@bambalina/core/diary/change';
import type {DiaryRecord} from '@bambalina/core/diary/mergeWrite';
import {getSeenOn} from '@bambalina/core/diary/visits';
import {and, inArray, sql} from 'drizzle-orm';
import {isDeepStrictEqual} from 'node:util';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectIsReviewHidden} from '../moderation/hiddenReviews';
import {
  matchesRecordKey,
  recordKeyPlaceholders,
  type RecordKey,
} from './loadRecord';
import {diaryClocks, logEntries, visits, watchlistItems} from './tables';
import {renumberTopFive} from './topFive';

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

async function upsertEntry(
  tx: Database,
  key: RecordKey,
  entry: EntryValues,
  changedAt: Date,
): Promise<void> {
  const {score, reviewText, hasSpoilers} = entry;
  const values = {
    score,
    reviewText,
    hasSpoilers,
    seenOn: getSeenOn(entry.visits),
    updatedAt: changedAt,
  };
  const isFirstScoreOrReview = sql`(
    (${logEntries.firstScoredAt} is null and excluded.first_scored_at is not null)
    or (${logEntries.firstReviewedAt} is null and excluded.first_reviewed_at is not null)
  )`;
  await tx
    .insert(logEntries)
    .values({
      ...key,
      ...values,
      hidden: selectIsReviewHidden(key.userId, key.productionId),
      firstScoredAt: score === null ? null : changedAt,
      firstReviewedAt: reviewText === null ? null : changedAt,
      activityAt: changedAt,
      createdAt: changedAt,
    })
    .onConflictDoUpdate({
      target: [logEntries.userId, logEntries.productionId],
      set: {
        ...values,
        firstScoredAt: sql`coalesce(${logEntries.firstScoredAt}, excluded.first_scored_at)`,
        firstReviewedAt: sql`coalesce(${logEntries.firstReviewedAt}, excluded.first_reviewed_at)`,
        inFeed: sql`${logEntries.inFeed} or ${isFirstScoreOrReview}`,
        activityAt: sql`greatest(
          ${logEntries.activityAt},
          case when ${isFirstScoreOrReview} then excluded.activity_at end
        )`,
      },
    });
}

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
  if (changedVisits.length > 0) {
    await tx
      .insert(visits)
      .values(changedVisits.map(visit => ({...key, ...visit})));
  }
}
