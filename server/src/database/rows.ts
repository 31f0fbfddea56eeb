import {sql} from 'drizzle-orm';

/** A FROM item for a query that selects only subqueries. */
export const SINGLE_ROW = sql`(select) as single_row`;

/** For a statement that returns exactly one row, such as an upsert. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}.`);
  }
  return row;
}
