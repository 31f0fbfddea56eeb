import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {FriendScore} from '@bambalina/core/social/review';
import {sql} from 'drizzle-orm';
import {publicUserJson} from '../accounts/publicUser';
import {users} from '../accounts/tables';
import {assertProductionExists} from '../catalogue/assertProductionExists';
import type {Database} from '../database/connection';
import {selectEpochMs, selectJsonObject} from '../database/json';
import {decodeTimeCursor} from '../database/newestFirst';
import {definePreparedQuery} from '../database/preparedQuery';
import {logEntries} from '../diary/tables';
import {buildPage} from '../http/cursor';
import {
  activityOrder,
  getActivitySortKey,
  isAfterActivityCursor,
} from './activityOrder';
import {friendIds} from './relationships';

/**
 * A FROM item named `log_entries` with the friends' entries of one production,
 * for a query that binds `viewerId` and `productionId`. `limit 1` forces one
 * index probe per friend in place of a scan of the production's entries.
 */
export const friendEntries = sql`
  (${friendIds}) as friends(id), lateral (
    select * from ${logEntries}
    where ${logEntries.productionId} = ${sql.placeholder('productionId')}
      and ${logEntries.userId} = friends.id
    limit 1
  ) as ${logEntries}`;

const friendScoreJson = selectJsonObject({
  id: logEntries.id,
  author: sql<FriendScore['author']>`(
    select ${publicUserJson} from ${users} where ${users.id} = ${logEntries.userId}
  )`,
  score: logEntries.score,
  activityAt: selectEpochMs(logEntries.activityAt),
});

const friendScoresQuery = definePreparedQuery(db =>
  db
    .select({entry: friendScoreJson})
    .from(friendEntries)
    .where(isAfterActivityCursor)
    .orderBy(activityOrder)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_friend_scores'),
);

export async function listFriendScores(
  db: Database,
  viewerId: string,
  productionId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<FriendScore>> {
  const rows = await friendScoresQuery(db).execute({
    viewerId,
    productionId,
    rowLimit: limit + 1,
    ...decodeTimeCursor(cursor),
  });
  if (rows.length === 0) {
    await assertProductionExists(db, productionId);
  }
  return buildPage(rows, {
    limit,
    getSortKey: getActivitySortKey,
    toItem: ({entry}) => entry,
  });
}
