import {sql} from 'drizzle-orm';
import {check, index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {userIdColumn} from '../accounts/tables';
import {instantColumn} from '../database/columns';
import {logEntries} from '../diary/tables';

export const follows = pgTable(
  'follows',
  {
    followerId: userIdColumn(),
    followeeId: userIdColumn(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.followerId, table.followeeId]}),
    check('follows_not_self', sql`${table.followerId} <> ${table.followeeId}`),
    index('follows_by_follower').on(
      table.followerId,
      table.createdAt,
      table.followeeId,
    ),
    index('follows_by_followee').on(
      table.followeeId,
      table.createdAt,
      table.followerId,
    ),
  ],
);

export const reviewLikes = pgTable(
  'review_likes',
  {
    userId: userIdColumn(),
    logEntryId: uuid()
      .notNull()
      .references(() => logEntries.id, {onDelete: 'cascade'}),
    createdAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.logEntryId]}),
    index('review_likes_by_entry').on(table.logEntryId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userIdColumn(),
    blockedId: userIdColumn(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    check('blocks_not_self', sql`${table.blockerId} <> ${table.blockedId}`),
    index('blocks_by_blocked').on(table.blockedId),
  ],
);
