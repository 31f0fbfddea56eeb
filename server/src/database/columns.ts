import {customType, integer, timestamp, uuid} from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a JavaScript Date and a cursor. */
export const instantColumn = () =>
  timestamp({withTimezone: true, precision: 3});

/** Written only by the triggers in migrations/0002_counter_triggers.sql. */
export const counterColumn = () => integer().notNull().default(0);

/** Incremented by each edit, so that a save over a newer edit can be refused. */
export const revisionColumn = () => integer().notNull().default(1);

export const bytesColumn = customType<{data: Buffer}>({
  dataType: () => 'bytea',
});
