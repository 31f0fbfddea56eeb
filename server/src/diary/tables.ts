import type {DiaryClocks} from '@bambalina/core/diary/mergeWrite';
import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {userIdColumn} from '../accounts/tables';
import {productions} from '../catalogue/tables';
import {counterColumn, idColumn, instantColumn} from '../database/columns';

export const logEntries = pgTable(
  'log_entries',
  {
    id: idColumn(),
    userId: userIdColumn(),
    productionId: uuid()
      .notNull()
      .references(() => productions.id),
    score: smallint(),
    /** The date of the latest visit. */
    seenOn: date(),
    reviewText: text(),
    hasSpoilers: boolean().notNull().default(false),
    /** A copy of `selectIsReviewHidden`, which outlives this row. */
    hidden: boolean().notNull().default(false),
    likeCount: counterColumn(),
    /** False for an imported entry, until it is first scored or reviewed. */
    inFeed: boolean().notNull().default(true),
    firstScoredAt: instantColumn(),
    firstReviewedAt: instantColumn(),
    /** The latest of createdAt, firstScoredAt and firstReviewedAt. */
    activityAt: instantColumn().notNull(),
    createdAt: instantColumn().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  table => [
    unique('log_entries_user_production_unique').on(
      table.userId,
      table.productionId,
    ),
    check('log_entries_score_range', sql`${table.score} between 1 and 10`),
    check(
      'log_entries_review_length',
      sql`char_length(${table.reviewText}) between 1 and 2000`,
    ),
    index('log_entries_by_production').on(table.productionId, table.userId),
    index('log_entries_seen_order').on(
      table.userId,
      sql`coalesce(${table.seenOn}, '-infinity')`,
      table.id,
    ),
    index('log_entries_feed')
      .on(table.userId, table.activityAt, table.id)
      .where(sql`${table.inFeed}`),
    index('log_entries_reviews')
      .on(table.productionId, table.activityAt, table.id)
      .where(sql`${table.reviewText} is not null`),
  ],
);

export const visits = pgTable(
  'visits',
  {
    userId: uuid().notNull(),
    productionId: uuid().notNull(),
    /** Made by the phone, so it is unique only within an entry. */
    id: uuid().notNull(),
    seenOn: date(),
    note: text(),
  },
  table => [
    primaryKey({columns: [table.userId, table.productionId, table.id]}),
    foreignKey({
      name: 'visits_entry_fk',
      columns: [table.userId, table.productionId],
      foreignColumns: [logEntries.userId, logEntries.productionId],
    }).onDelete('cascade'),
  ],
);

export const watchlistItems = pgTable(
  'watchlist_items',
  {
    userId: userIdColumn(),
    productionId: uuid()
      .notNull()
      .references(() => productions.id),
    addedAt: instantColumn().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.productionId]}),
    index('watchlist_items_by_production').on(table.productionId),
  ],
);

/** Change times, removals included, that decide which of two writes wins. */
export const diaryClocks = pgTable(
  'diary_clocks',
  {
    userId: userIdColumn(),
    productionId: uuid()
      .notNull()
      .references(() => productions.id, {onDelete: 'cascade'}),
    clocks: jsonb().$type<DiaryClocks>().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.productionId]}),
    index('diary_clocks_by_production').on(table.productionId),
  ],
);

export const topFiveItems = pgTable(
  'top_five_items',
  {
    userId: uuid().notNull(),
    position: smallint().notNull(),
    productionId: uuid().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.position]}),
    unique('top_five_items_production_unique').on(
      table.userId,
      table.productionId,
    ),
    check(
      'top_five_items_position_range',
      sql`${table.position} between 1 and 5`,
    ),
    foreignKey({
      name: 'top_five_items_entry_fk',
      columns: [table.userId, table.productionId],
      foreignColumns: [logEntries.userId, logEntries.productionId],
    }).onDelete('cascade'),
  ],
);
