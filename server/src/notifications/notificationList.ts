import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import type {Notification} from '@bambalina/core/notifications/notification';
import {and, count, desc, eq, not, sql} from 'drizzle-orm';
import {publicUserJson} from '../accounts/publicUser';
import type {SessionUser} from '../accounts/sessions';
import {users} from '../accounts/tables';
import {loadCards} from '../catalogue/cardCache';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {decodeTimeCursor, isAfterTimeCursor} from '../database/newestFirst';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow} from '../database/rows';
import {entryJson, toEntry, type EntryRow} from '../diary/entry';
import {logEntries} from '../diary/tables';
import {buildPage} from '../http/cursor';
import {isBlockedBetween, viewerIdPlaceholder} from '../social/relationships';
import {notifications} from './tables';

const isListedForViewer = and(
  eq(notifications.recipientId, viewerIdPlaceholder),
  not(isBlockedBetween(viewerIdPlaceholder, notifications.actorId)),
);

const pageQuery = definePreparedQuery(db =>
  db
    .select({
      id: notifications.id,
      type: notifications.type,
      actor: publicUserJson,
      read: notifications.read,
      createdAt: notifications.createdAt,
      review: sql<EntryRow | null>`(
        select ${entryJson} from ${logEntries} where ${logEntries.id} = ${notifications.logEntryId}
      )`,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.actorId))
    .where(
      and(
        isListedForViewer,
        isAfterTimeCursor(notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_notifications'),
);

const unreadCountQuery = definePreparedQuery(db =>
  db
    .select({unreadCount: count()})
    .from(notifications)
    .where(and(isListedForViewer, not(notifications.read)))
    .prepare('count_unread_notifications'),
);

export async function listNotifications(
  {db, clock}: ServerContext,
  viewer: SessionUser,
  {cursor, limit}: PageQuery,
): Promise<Page<Notification>> {
  const rows = await pageQuery(db).execute({
    viewerId: viewer.id,
    rowLimit: limit + 1,
    ...decodeTimeCursor(cursor),
  });
  const references = rows.flatMap(({review}) =>
    review ? [review.production] : [],
  );
  const cards = await loadCards(db, references, clock.now());

  function toReviewEntry(review: EntryRow) {
    const [productionId] = review.production;
    const card = cards.get(productionId);
    return card ? toEntry(review, card, viewer) : null;
  }

  return buildPage(rows, {
    limit,
    getSortKey: row => [row.createdAt, row.id],
    toItem: row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      review: row.review && toReviewEntry(row.review),
    }),
  });
}

export function countUnreadNotifications(
  db: Database,
  viewerId: string,
): Promise<{unreadCount: number}> {
  return unreadCountQuery(db).execute({viewerId}).then(getOnlyRow);
}

/** Without `notificationId`, marks all of the recipient's notifications. */
export async function markNotificationsRead(
  db: Database,
  recipientId: string,
  notificationId: string | undefined,
): Promise<void> {
  await db
    .update(notifications)
    .set({read: true})
    .where(
      and(
        eq(notifications.recipientId, recipientId),
        not(notifications.read),
        notificationId ? eq(notifications.id, notificationId) : undefined,
      ),
    );
}
