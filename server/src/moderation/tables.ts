import {REPORT_STATUSES} from '@bambalina/core/moderation/report';
import {sql} from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {userIdColumn, users} from '../accounts/tables';
import {productions} from '../catalogue/tables';
import {idColumn, instantColumn} from '../database/columns';

export const reportStatus = pgEnum('report_status', REPORT_STATUSES);

/** Keyed by author and production, so that recreating an entry cannot unhide it. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    authorId: userIdColumn(),
    productionId: uuid()
      .notNull()
      .references(() => productions.id, {onDelete: 'cascade'}),
    hidden: boolean().notNull().default(false),
    decidedAt: instantColumn(),
  },
  table => [
    primaryKey({columns: [table.authorId, table.productionId]}),
    index('moderation_cases_by_decision').on(
      table.decidedAt,
      table.authorId,
      table.productionId,
    ),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    authorId: uuid().notNull(),
    productionId: uuid().notNull(),
    reporterId: uuid().references(() => users.id, {onDelete: 'set null'}),
    reason: text().notNull(),
    reportedText: text().notNull(),
    status: reportStatus().notNull().default('open'),
    createdAt: instantColumn().notNull(),
  },
  table => [
    foreignKey({
      name: 'reports_case_fk',
      columns: [table.authorId, table.productionId],
      foreignColumns: [moderationCases.authorId, moderationCases.productionId],
    }).onDelete('cascade'),
    index('reports_by_case').on(table.authorId, table.productionId),
    index('reports_open')
      .on(table.authorId, table.productionId, table.createdAt)
      .where(sql`${table.status} = 'open'`),
    index('reports_by_reporter').on(table.reporterId),
  ],
);
