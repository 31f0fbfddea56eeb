import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {OwnEntry, WatchlistItem} from '@bambalina/core/diary/entry';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {SessionUser} from '../accounts/sessions';
import {getMarketDates} from '../catalogue/marketDates';
import {detailJson, toProductionDetail} from '../catalogue/productionDetail';
import {productions, venues, works} from '../catalogue/tables';
import type {ServerContext} from '../context';
import {decodeTimeCursor, isAfterTimeCursor} from '../database/newestFirst';
import {definePreparedQuery} from '../database/preparedQuery';
import {buildPage} from '../http/cursor';
import {ownEntryColumns, toOwnEntry} from './entry';
import {buildEntryPage} from './entryPage';
import {
  decodeSeenCursor,
  getSeenSortKey,
  isAfterSeenCursor,
  seenOrder,
} from './seenOrder';
import {logEntries, watchlistItems} from './tables';

const ownEntriesQuery = definePreparedQuery(db =>
  db
    .select(ownEntryColumns)
    .from(logEntries)
    .where(
      and(
        eq(logEntries.userId, sql.placeholder('viewerId')),
        isAfterSeenCursor,
      ),
    )
    .orderBy(...seenOrder)
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_own_entries'),
);

export async function listOwnEntries(
  context: ServerContext,
  user: SessionUser,
  {cursor, limit}: PageQuery,
): Promise<Page<OwnEntry>> {
  const rows = await ownEntriesQuery(context.db).execute({
    viewerId: user.id,
    rowLimit: limit + 1,
    ...decodeSeenCursor(cursor),
  });
  return buildEntryPage(context, rows, {
    limit,
    getSortKey: getSeenSortKey,
    toItem: (row, card) => toOwnEntry(row, card, user),
  });
}

const watchlistQuery = definePreparedQuery(db =>
  db
    .select({detail: detailJson, addedAt: watchlistItems.addedAt})
    .from(watchlistItems)
    .innerJoin(productions, eq(productions.id, watchlistItems.productionId))
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(
      and(
        eq(watchlistItems.userId, sql.placeholder('userId')),
        isAfterTimeCursor(watchlistItems.addedAt, watchlistItems.productionId),
      ),
    )
    .orderBy(desc(watchlistItems.addedAt), desc(watchlistItems.productionId))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_watchlist'),
);

export async function listWatchlist(
  {db, clock}: ServerContext,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<WatchlistItem>> {
  const now = clock.now();
  const rows = await watchlistQuery(db).execute({
    userId,
    now: new Date(now),
    rowLimit: limit + 1,
    ...decodeTimeCursor(cursor),
  });
  const marketDates = getMarketDates(now);
  return buildPage(rows, {
    limit,
    getSortKey: ({addedAt, detail}) => [addedAt, detail.card.id],
    toItem: ({addedAt, detail}) => ({
      production: toProductionDetail(detail, marketDates),
      addedAt: addedAt.toISOString(),
    }),
  });
}
