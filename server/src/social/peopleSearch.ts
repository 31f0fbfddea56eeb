import type {Page} from '@bambalina/core/api/pagination';
import type {Person} from '@bambalina/core/social/profile';
import type {PeopleQuery} from '@bambalina/core/social/routes';
import {foldText} from '@bambalina/core/text/foldText';
import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {publicUserJson} from '../accounts/publicUser';
import type {SessionUser} from '../accounts/sessions';
import {users} from '../accounts/tables';
import type {ServerContext} from '../context';
import {definePreparedQuery} from '../database/preparedQuery';
import {buildPage, decodeCursor} from '../http/cursor';
import {
  isBlockedBetween,
  isFollowedByViewer,
  viewerIdPlaceholder,
} from './relationships';

const sortKeySchema = z.tuple([z.int32(), z.string().regex(/^\w+$/)]);

const matchesHandle = eq(users.handle, sql.placeholder('handle'));

const matchRank = sql<number>`case
  when ${matchesHandle} then 0
  when ' ' || ${users.foldedName} like ${sql.placeholder('wordPrefixPattern')} then 1
  else 2
end`;

const pageUserIds = sql`
  select ${users.id} from ${users}
  where (${matchesHandle} or ${users.foldedName} like ${sql.placeholder('pattern')})
    and not ${isBlockedBetween(viewerIdPlaceholder, users.id)}
    and (${matchRank}, ${users.handle})
      > (${sql.placeholder('cursorRank')}, ${sql.placeholder('cursorHandle')})
  order by ${matchRank}, ${users.handle}
  limit ${sql.placeholder('rowLimit')}`;

const searchQuery = definePreparedQuery(db =>
  db
    .select({
      user: publicUserJson,
      followed: isFollowedByViewer(users.id),
      matchRank,
    })
    .from(users)
    .where(sql`${users.id} = any(array(${pageUserIds}))`)
    .orderBy(matchRank, users.handle)
    .prepare('search_people'),
);

export async function searchPeople(
  {db}: ServerContext,
  viewer: SessionUser | null,
  {q, cursor, limit}: PeopleQuery,
): Promise<Page<Person>> {
  const [cursorRank, cursorHandle] = decodeCursor(cursor, sortKeySchema) ?? [
    0,
    '',
  ];
  // Folding removes LIKE's wildcards, along with all other punctuation.
  const wordsPattern = foldText(q).replaceAll(' ', '%');
  const rows = await searchQuery(db).execute({
    viewerId: viewer?.id ?? null,
    handle: q.toLowerCase().replace(/^@/, ''),
    pattern: wordsPattern === '' ? null : `%${wordsPattern}%`,
    wordPrefixPattern: `% ${wordsPattern}%`,
    cursorRank,
    cursorHandle,
    rowLimit: limit + 1,
  });
  return buildPage(rows, {
    limit,
    getSortKey: row => [row.matchRank, row.user.handle],
    toItem: ({user, followed}) => ({...user, followed}),
  });
}
