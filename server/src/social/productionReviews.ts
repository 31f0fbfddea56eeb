import type {Page} from '@bambalina/core/api/pagination';
import type {Review} from '@bambalina/core/social/review';
import type {ReviewsQuery} from '@bambalina/core/social/routes';
import {idSchema, instantSchema} from '@bambalina/core/validation/scalars';
import {sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {SessionUser} from '../accounts/sessions';
import {getMarketDates} from '../catalogue/marketDates';
import {selectCard, toCard, type CardRow} from '../catalogue/card';
import {catalogueErrors} from '../catalogue/errors';
import type {ServerContext} from '../context';
import {selectJsonObject} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow, SINGLE_ROW} from '../database/rows';
import {logEntries} from '../diary/tables';
import {buildPage, decodeCursor} from '../http/cursor';
import {
  activityOrder,
  getActivitySortKey,
  isAfterActivityCursor,
} from './activityOrder';
import {friendEntries} from './friendEntries';
import {
  getViewerParams,
  isByFriend,
  isReadableReview,
  reviewJson,
  toReview,
  type ReviewRow,
} from './review';

// The list is two branches, each newest first and limited to one page: the
// leading reviews (the friends', if `friendsFirst` is set), then the remaining ones.

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);
const rowLimit = sql.placeholder('rowLimit');
const isLeading = sql`(${sql.placeholder('friendsFirst')} and ${isByFriend})`;

const leadingIds = sql`
  select ${logEntries.id} from ${friendEntries}
  where ${sql.placeholder('includesLeading')}
    and ${isReadableReview}
    and (${logEntries.activityAt}, ${logEntries.id})
      < (${sql.placeholder('leadingCursorTime')}, ${sql.placeholder('cursorId')})
  order by ${activityOrder}
  limit ${rowLimit}`;

const remainingIds = sql`
  select ${logEntries.id} from ${logEntries}
  where ${logEntries.productionId} = ${sql.placeholder('productionId')}
    and ${isReadableReview}
    and ${isAfterActivityCursor}
    and not ${isLeading}
  order by ${activityOrder}
  limit ${rowLimit}`;

export const reviewPageIds = sql`(${leadingIds}) union all (${remainingIds}) limit ${rowLimit}`;

export const reviewOrder = sql`${isLeading} desc, ${activityOrder}`;

// The card is nearly half of a review's bytes, so it is selected once per page.
const pageJson = selectJsonObject({
  production: selectCard(
    sql.placeholder('productionId'),
  ) as SQL<CardRow | null>,
  reviews: sql<ReviewRow[]>`array(
    select ${reviewJson} from ${logEntries}
    where ${logEntries.id} = any(array(${reviewPageIds}))
    order by ${reviewOrder}
  )`,
});

const reviewsQuery = definePreparedQuery(db =>
  db.select({page: pageJson}).from(SINGLE_ROW).prepare('list_reviews'),
);

/** A cursor inside the leading branch leaves the remaining branch at its start. */
function decodeReviewCursor(cursor: string | undefined, friendsFirst: boolean) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isInLeading = sortKey?.[0] ?? true;
  const time = sortKey ? new Date(sortKey[1]) : 'infinity';
  return {
    includesLeading: friendsFirst && isInLeading,
    leadingCursorTime: time,
    cursorTime: isInLeading ? 'infinity' : time,
    cursorId: sortKey?.[2] ?? null,
  };
}

export async function listReviews(
  {db, clock}: ServerContext,
  viewer: SessionUser | null,
  productionId: string,
  {friendsFirst, cursor, limit}: ReviewsQuery,
): Promise<Page<Review>> {
  const result = await reviewsQuery(db).execute({
    productionId,
    friendsFirst,
    rowLimit: limit + 1,
    ...getViewerParams(viewer),
    ...decodeReviewCursor(cursor, friendsFirst),
  });
  const {production, reviews} = getOnlyRow(result).page;
  if (!production) {
    throw catalogueErrors.productionNotFound();
  }
  const card = toCard(production, getMarketDates(clock.now()));
  return buildPage(reviews, {
    limit,
    getSortKey: review => [
      friendsFirst && review.byFriend,
      ...getActivitySortKey({entry: review}),
    ],
    toItem: review => toReview(review, card, viewer),
  });
}
