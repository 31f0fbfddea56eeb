import {NOTIFICATION_TYPES} from '@bambalina/core/notifications/notification';
import {sql} from 'drizzle-orm';
import {boolean, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sessions, userIdColumn} from '../accounts/tables';
import {idColumn, instantColumn} from '../database/columns';
import {logEntries} from '../diary/tables';

export const notificationType = pgEnum('notification_type', NOTIFICATION_TYPES);

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    recipientId: userIdColumn(),
    actorId: userIdColumn(),
    type: notificationType().notNull(),
    logEntryId: uuid().references(() => logEntries.id, {onDelete: 'set null'}),
    read: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  table => [
    index('notifications_by_recipient').on(
      table.recipientId,
      table.createdAt,
      table.id,
    ),
    index('notifications_unread')
      .on(table.recipientId)
      .where(sql`not ${table.read}`),
    index('notifications_by_actor').on(table.actorId),
    index('notifications_by_entry').on(table.logEntryId),
  ],
);

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    userId: userIdColumn(),
    /** The session that registered the token. Ending it deletes the token. */
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, {onDelete: 'cascade'}),
    platform: text().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  table => [
    index('push_tokens_by_user').on(table.userId),
    index('push_tokens_by_session').on(table.sessionTokenHash),
  ],
);
