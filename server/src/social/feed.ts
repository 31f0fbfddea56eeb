import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {Entry} from '@bambalina/core/diary/entry';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {SessionUser} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {decodeTimeCursor} from '../database/newestFirst';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow, SINGLE_ROW} from '../database/rows';
import {entryJson, toEntry, type EntryRow} from '../diary/entry';
import {buildEntryPage} from '../diary/entryPage';
import {logEntries} from '../diary/tables';
import {
  activityOrder,
  getActivitySortKey,
  isAfterActivityCursor,
} from './activityOrder';
import {friendIds} from './relationships';

const rowLimit = sql.placeholder('rowLimit');

/** Selects one page from the newest `limitPerAuthor` entries of each of `authorIds`. */
function selectNewestEntries(authorIds: SQL, limitPerAuthor: SQLWrapper): SQL {
  return sql`
    select newest.id, newest.user_id
    from (${authorIds}) as authors(id), lateral (
      select ${logEntries.id}, ${logEntries.userId}, ${logEntries.activityAt}
      from ${logEntries}
      where ${logEntries.userId} = authors.id and ${logEntries.inFeed} and ${isAfterActivityCursor}
      order by ${activityOrder}
      limit ${limitPerAuthor}
    ) as newest
    order by newest.activity_at desc, newest.id desc
    limit ${rowLimit}`;
}

// A page of N entries comes from the N friends with the newest entries at most,
// so every other friend costs one index probe instead of N rows.
const pageAuthorIds = sql`
  select user_id from (${selectNewestEntries(friendIds, sql`1`)}) as page_authors`;

export const feedPageIds = sql`
  select id from (${selectNewestEntries(pageAuthorIds, rowLimit)}) as page_entries`;

const feedQuery = definePreparedQuery(db =>
  db
    .select({
      // One value costs Node less than a row for each entry.
      entries: sql<EntryRow[]>`to_json(array(
        select ${entryJson} from ${logEntries}
        where ${logEntries.id} = any(array(${feedPageIds}))
        order by ${activityOrder}
      ))`,
    })
    .from(SINGLE_ROW)
    .prepare('list_feed'),
);

/** Needs no block condition, because a block ends follows in both directions. */
export async function listFeed(
  context: ServerContext,
  viewer: SessionUser,
  {cursor, limit}: PageQuery,
): Promise<Page<Entry>> {
  const result = await feedQuery(context.db).execute({
    viewerId: viewer.id,
    rowLimit: limit + 1,
    ...decodeTimeCursor(cursor),
  });
  const rows = getOnlyRow(result).entries.map(entry => ({entry}));
  return buildEntryPage(context, rows, {
    limit,
    getSortKey: getActivitySortKey,
    toItem: ({entry}, card) => toEntry(entry, card, viewer),
  });
}
