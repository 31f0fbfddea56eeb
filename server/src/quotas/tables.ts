import {index, pgTable, text} from 'drizzle-orm/pg-core';
import {idColumn, instantColumn} from '../database/columns';

/** One row for each counted use of a quota. */
export const quotaUses = pgTable(
  'quota_uses',
  {
    id: idColumn(),
    /** An HMAC, so that the table holds no address or user id. */
    keyHmac: text().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  table => [index('quota_uses_by_key').on(table.keyHmac, table.expiresAt)],
);
