import {sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';

/**
 * Builds an INSERT that sends `rows` as one JSON parameter. For thousands of rows
 * that costs far less CPU than `.values()`, which builds a parameter per value.
 * `rows` must not be empty, and every row must have the keys of the first.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.keys(rows[0] ?? {}).map(key => ({
    key,
    name: toSnakeCase(key),
  }));
  const columnList = sql.join(
    columns.map(({name}) => sql.identifier(name)),
    sql`, `,
  );
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({key, name}) => [name, row[key]])),
  );
  return sql`insert into ${table} (${columnList})
    select ${columnList}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}
