import type {Page} from '@bambalina/core/api/pagination';
import type {Person} from '@bambalina/core/social/profile';
import type {PeopleQuery} from '@bambalina/core/social/routes';
import {foldText} from '@bambalina/core/text/foldText';
import {eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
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

const matchesWordStart = sql`(
  ${users.foldedName} like ${sql.placeholder('firstWordPattern')}
  or ${users.foldedName} like ${sql.placeholder('laterWordPattern')}
)`;
const matchesAnywhere = sql`${users.foldedName} like ${sql.placeholder('substringPattern')}`;

const matchRank = sql<number>`case when ${matchesHandle} then 0 when ${matchesWordStart} then 1 else 2 end`;
const rowLimit = sql.placeholder('rowLimit');

// `offset 0` makes the planner use the trigram index. It would otherwise walk the
// handles in order, which reads most users when the matches come late.
function selectUserIds(
  rank: SQL,
  condition: SQL,
  source: SQLWrapper = users,
): SQL {
  return sql`(
    select ${users.id}
    from (select ${users.id}, ${users.handle} from ${source} where ${condition} offset 0) as ${users}
    where not ${isBlockedBetween(viewerIdPlaceholder, users.id)}
      and ${rank} >= ${sql.placeholder('cursorRank')}
      and (${rank} > ${sql.placeholder('cursorRank')} or ${users.handle} > ${sql.placeholder('cursorHandle')})
    order by ${users.handle}
    limit ${rowLimit}
  )`;
}

function defineSearchQuery(name: string, wordStartSource: SQLWrapper) {
  // One branch per rank, so that a full page stops the search.
  const pageUserIds = sql`
    ${selectUserIds(sql`0`, matchesHandle)}
    union all ${selectUserIds(sql`1`, sql`${matchesWordStart} and not ${matchesHandle}`, wordStartSource)}
    union all ${selectUserIds(sql`2`, sql`${matchesAnywhere} and ${matchRank} = 2`)}
    limit ${rowLimit}`;
  return definePreparedQuery(db =>
    db
      .select({
        user: publicUserJson,
        followed: isFollowedByViewer(users.id),
        matchRank,
      })
      .from(users)
      .where(sql`${users.id} = any(array(${pageUserIds}))`)
      .orderBy(matchRank, users.handle)
      .prepare(name),
  );
}

const allUsersQuery = defineSearchQuery('search_people', users);

/** One or two letters match so many names that the next handles usually fill a page. */
const nextUsersQuery = defineSearchQuery(
  'search_next_people',
  sql`(
    select * from ${users} where ${users.handle} > ${sql.placeholder('lastScannedHandle')}
    order by ${users.handle} limit 1000
  ) as ${users}`,
);

/** Without three letters in a row, no index can find a substring. */
function hasTrigram(pattern: string): boolean {
  return /[^%]{3}/.test(pattern);
}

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
  const params = {
    viewerId: viewer?.id ?? null,
    handle: q.toLowerCase().replace(/^@/, ''),
    firstWordPattern: wordsPattern ? `${wordsPattern}%` : null,
    laterWordPattern: wordsPattern ? `% ${wordsPattern}%` : null,
    substringPattern: hasTrigram(wordsPattern) ? `%${wordsPattern}%` : null,
    cursorRank,
    cursorHandle,
    lastScannedHandle: cursorRank === 0 ? '' : cursorHandle,
    rowLimit: limit + 1,
  };
  const nextRows = hasTrigram(wordsPattern)
    ? []
    : await nextUsersQuery(db).execute(params);
  const rows =
    nextRows.length > limit
      ? nextRows
      : await allUsersQuery(db).execute(params);
  return buildPage(rows, {
    limit,
    getSortKey: row => [row.matchRank, row.user.handle],
    toItem: ({user, followed}) => ({...user, followed}),
  });
}
