import {pgTable, text} from 'drizzle-orm/pg-core';
import {bytesColumn, instantColumn} from '../database/columns';

export const images = pgTable('images', {
  /** Hex SHA-256 of `fullBytes`. */
  id: text().primaryKey(),
  listBytes: bytesColumn().notNull(),
  fullBytes: bytesColumn().notNull(),
  createdAt: instantColumn().notNull(),
});
