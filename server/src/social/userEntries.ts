import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {Entry} from '@bambalina/core/diary/entry';
import {and, eq, not, sql} from 'drizzle-orm';
import type {SessionUser} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {definePreparedQuery} from '../database/preparedQuery';
import {selectEntryOfAuthor, toEntry} from '../diary/entry';
import {buildEntryPage} from '../diary/entryPage';
import {
  decodeSeenCursor,
  getSeenSortKey,
  isAfterSeenCursor,
  seenOrder,
} from '../diary/seenOrder';
import {logEntries} from '../diary/tables';
import {assertUserExists} from './profiles';
import {isBlockedBetween, viewerIdPlaceholder} from './relationships';

const userIdPlaceholder = sql.placeholder('userId');

const userEntriesQuery = definePreparedQuery(db =>
  db
    .select({entry: selectEntryOfAuthor(userIdPlaceholder)})
    .from(logEntries)
    .where(
      and(
        eq(logEntries.userId, userIdPlaceholder),
        not(isBlockedBetween(viewerIdPlaceholder, userIdPlaceholder)),
        isAfterSeenCursor,
      ),
    )
    .orderBy(...seenOrder)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_user_entries'),
);

export async function listUserEntries(
  context: ServerContext,
  viewer: SessionUser | null,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Entry>> {
  const rows = await userEntriesQuery(context.db).execute({
    userId,
    viewerId: viewer?.id ?? null,
    rowLimit: limit + 1,
    ...decodeSeenCursor(cursor),
  });
  if (rows.length === 0) {
    await assertUserExists(context.db, userId);
  }
  return buildEntryPage(context, rows, {
    limit,
    getSortKey: getSeenSortKey,
    toItem: ({entry}, card) => toEntry(entry, card, viewer),
  });
}
