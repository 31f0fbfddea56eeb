import type {Card} from '@bambalina/core/catalogue/production';
import type {Review} from '@bambalina/core/social/review';
import {and, eq, sql} from 'drizzle-orm';
import type {SessionUser} from '../accounts/sessions';
import {selectCard, toCard} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {entryFieldsWithoutProduction, toEntry} from '../diary/entry';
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

export const isByFriend = isFollowedByViewer(logEntries.userId);

export const reviewJson = selectJsonObject({
  ...entryFieldsWithoutProduction,
  byFriend: isByFriend,
});

export type ReviewRow = SelectedValue<typeof reviewJson>;

export function toReview(
  row: ReviewRow,
  production: Card,
  viewer: SessionUser | null,
): Review {
  return Object.assign(toEntry(row, production, viewer), {
    byFriend: row.byFriend,
  });
}

const reviewQuery = definePreparedQuery(db =>
  db
    .select({review: reviewJson, card: selectCard(logEntries.productionId)})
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
  const production = toCard(row.card, getMarketDates(clock.now()));
  return toReview(row.review, production, viewer);
}
