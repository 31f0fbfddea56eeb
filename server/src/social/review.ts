import type {Review} from '@bambalina/core/social/review';
import {and, eq, sql} from 'drizzle-orm';
import type {SessionUser} from '../accounts/sessions';
import {getMarketDates, type MarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import {definePreparedQuery} from '../database/preparedQuery';
import {entryJson, toEntry, type EntryRow} from '../diary/entry';
import {logEntries} from '../diary/tables';
import {socialErrors} from './errors';
import {
  isBlockedBetween,
  isFollowedByViewer,
  viewerIdPlaceholder,
} from './relationships';

/** For a query on `log_entries` that binds the values of `getViewerParams`. */
export const isReadableReview = sql<boolean>`(
  ${logEntries.reviewText} is not null
  and (
    not ${logEntries.hidden}
    or ${logEntries.userId} = ${viewerIdPlaceholder}
    or ${sql.placeholder('isEditor')}
  )
  and not ${isBlockedBetween(viewerIdPlaceholder, logEntries.userId)}
)`;

export function getViewerParams(viewer: SessionUser | null) {
  return {viewerId: viewer?.id ?? null, isEditor: viewer?.role === 'editor'};
}

export const reviewColumns = {
  entry: entryJson,
  byFriend: isFollowedByViewer(logEntries.userId),
};

export function toReview(
  {entry, byFriend}: {entry: EntryRow; byFriend: boolean},
  viewer: SessionUser | null,
  marketDates: MarketDates,
): Review {
  return {...toEntry(entry, viewer, marketDates), byFriend};
}

const reviewQuery = definePreparedQuery(db =>
  db
    .select(reviewColumns)
    .from(logEntries)
    .where(
      and(eq(logEntries.id, sql.placeholder('reviewId')), isReadableReview),
    )
    .prepare('get_review'),
);

export async function getReview(
  {db, clock}: ServerContext,
  viewer: SessionUser | null,
  reviewId: string,
): Promise<Review> {
  const [row] = await reviewQuery(db).execute({
    reviewId,
    ...getViewerParams(viewer),
  });
  if (!row) {
    throw socialErrors.reviewNotFound();
  }
  return toReview(row, viewer, getMarketDates(clock.now()));
}
