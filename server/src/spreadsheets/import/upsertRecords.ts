import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {productions, venues, works} from '../../catalogue/tables';
import type {Database} from '../../database/connection';
import {mapConstraintErrors} from '../../database/errors';
import {importErrors} from '../errors';

type CatalogueTable = typeof venues | typeof works | typeof productions;

const rethrowAsConflict = mapConstraintErrors({
  venues_market_name_unique: importErrors.catalogueChanged,
  productions_venue_id_venues_id_fk: importErrors.catalogueChanged,
  productions_work_id_works_id_fk: importErrors.catalogueChanged,
});

/**
 * Inserts or updates `records`, and increments each `revision`. Throws a conflict
 * if a stored revision differs. The records travel as one JSON parameter, which
 * costs the event loop far less than a parameter per value.
 */
export async function upsertRecords<Table extends CatalogueTable>(
  tx: Database,
  table: Table,
  records: (Table['$inferInsert'] & {revision: number})[],
): Promise<void> {
  const keys = Object.keys(records[0] ?? {});
  const columnNames = new Map(keys.map(key => [key, toSnakeCase(key)]));
  const rows = records.map(record =>
    Object.fromEntries(
      Object.entries({...record, revision: record.revision + 1}).map(
        ([key, value]) => [columnNames.get(key), value],
      ),
    ),
  );
  const columns = [...columnNames.values()].map(name => sql.identifier(name));
  const columnList = sql.join(columns, sql`, `);
  const assignments = columns.map(
    column => sql`${column} = excluded.${column}`,
  );

  const {rowCount} = await tx
    .execute(
      sql`insert into ${table} (${columnList})
        select ${columnList}
        from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
        on conflict (id) do update set ${sql.join(assignments, sql`, `)}
        where ${table.revision} = excluded.revision - 1`,
    )
    .catch(rethrowAsConflict);
  if (rowCount !== records.length) {
    throw importErrors.catalogueChanged();
  }
}
