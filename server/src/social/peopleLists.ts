import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {Person} from '@bambalina/core/social/profile';
import {and, desc, eq, not, sql, type Column, type SQL} from 'drizzle-orm';
import {publicUserJson} from '../accounts/publicUser';
import type {SessionUser} from '../accounts/sessions';
import {users} from '../accounts/tables';
import type {ServerContext} from '../context';
import {decodeTimeCursor, isAfterTimeCursor} from '../database/newestFirst';
import {definePreparedQuery} from '../database/preparedQuery';
import {buildPage} from '../http/cursor';
import {assertUserExists} from './profiles';
import {
  isBlockedBetween,
  isFollowedByViewer,
  viewerIdPlaceholder,
} from './relationships';
import {blocks, follows} from './tables';

interface PeopleList {
  table: typeof follows | typeof blocks;
  ownerId: Column;
  memberId: Column;
  filter?: SQL;
}

function defineListQuery(
  name: string,
  {table, ownerId, memberId, filter}: PeopleList,
) {
  return definePreparedQuery(db =>
    db
      .select({
        user: publicUserJson,
        followed: isFollowedByViewer(users.id),
        createdAt: table.createdAt,
      })
      .from(table)
      .innerJoin(users, eq(users.id, memberId))
      .where(
        and(
          eq(ownerId, sql.placeholder('userId')),
          isAfterTimeCursor(table.createdAt, memberId),
          filter,
        ),
      )
      .orderBy(desc(table.createdAt), desc(memberId))
      .limit(sql.placeholder('rowLimit'))
      .prepare(name),
  );
}

const isVisibleToViewer = not(isBlockedBetween(viewerIdPlaceholder, users.id));

const listQueries = {
  followers: defineListQuery('list_followers', {
    table: follows,
    ownerId: follows.followeeId,
    memberId: follows.followerId,
    filter: isVisibleToViewer,
  }),
  following: defineListQuery('list_following', {
    table: follows,
    ownerId: follows.followerId,
    memberId: follows.followeeId,
    filter: isVisibleToViewer,
  }),
  blocked: defineListQuery('list_blocked_users', {
    table: blocks,
    ownerId: blocks.blockerId,
    memberId: blocks.blockedId,
  }),
};

export async function listPeople(
  {db}: ServerContext,
  viewer: SessionUser | null,
  {list, userId}: {list: keyof typeof listQueries; userId: string},
  {cursor, limit}: PageQuery,
): Promise<Page<Person>> {
  const rows = await listQueries[list](db).execute({
    userId,
    viewerId: viewer?.id ?? null,
    rowLimit: limit + 1,
    ...decodeTimeCursor(cursor),
  });
  if (rows.length === 0) {
    await assertUserExists(db, userId);
  }
  return buildPage(rows, {
    limit,
    getSortKey: ({createdAt, user}) => [createdAt, user.id],
    toItem: ({user, followed}) => ({...user, followed}),
  });
}
