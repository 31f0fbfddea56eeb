import type {EntryValues} from '@bambalina/core/diary/change';
import {getSeenOn} from '@bambalina/core/diary/visits';
import {sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectIsReviewHidden} from '../moderation/hiddenReviews';
import {recordKeyPlaceholders, type RecordKey} from './loadRecord';
import {logEntries} from './tables';

const editableValues = {
  score: sql`${sql.placeholder('score')}`,
  reviewText: sql`${sql.placeholder('reviewText')}`,
  hasSpoilers: sql`${sql.placeholder('hasSpoilers')}`,
  seenOn: sql`${sql.placeholder('seenOn')}`,
  updatedAt: sql`${sql.placeholder('changedAt')}`,
};

const isFirstScoreOrReview = sql`(
  (${logEntries.firstScoredAt} is null and excluded.first_scored_at is not null)
  or (${logEntries.firstReviewedAt} is null and excluded.first_reviewed_at is not null)
)`;

const upsertEntryQuery = definePreparedQuery(db =>
  db
    .insert(logEntries)
    .values({
      ...recordKeyPlaceholders,
      ...editableValues,
      hidden: selectIsReviewHidden(
        recordKeyPlaceholders.userId,
        recordKeyPlaceholders.productionId,
      ),
      firstScoredAt: sql`${sql.placeholder('scoredAt')}`,
      firstReviewedAt: sql`${sql.placeholder('reviewedAt')}`,
      activityAt: sql.placeholder('changedAt'),
      createdAt: sql.placeholder('changedAt'),
    })
    .onConflictDoUpdate({
      target: [logEntries.userId, logEntries.productionId],
      set: {
        ...editableValues,
        firstScoredAt: sql`coalesce(${logEntries.firstScoredAt}, excluded.first_scored_at)`,
        firstReviewedAt: sql`coalesce(${logEntries.firstReviewedAt}, excluded.first_reviewed_at)`,
        inFeed: sql`${logEntries.inFeed} or ${isFirstScoreOrReview}`,
        activityAt: sql`greatest(
          ${logEntries.activityAt},
          case when ${isFirstScoreOrReview} then excluded.activity_at end
        )`,
      },
    })
    .prepare('upsert_entry'),
);

export async function upsertEntry(
  tx: Database,
  key: RecordKey,
  entry: EntryValues,
  changedAt: Date,
): Promise<void> {
  await upsertEntryQuery(tx).execute({
    ...key,
    ...entry,
    seenOn: getSeenOn(entry.visits),
    changedAt,
    scoredAt: entry.score === null ? null : changedAt,
    reviewedAt: entry.reviewText === null ? null : changedAt,
  });
}
