import {sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {productions, venues, works} from '../../catalogue/tables';
import {buildBulkInsert} from '../../database/bulkInsert';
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
 * if a stored revision differs.
 */
export async function upsertRecords<Table extends CatalogueTable>(
  tx: Database,
  table: Table,
  records: (Table['$inferInsert'] & {revision: number})[],
): Promise<void> {
  const rows = records.map(record => ({
    ...record,
    revision: record.revision + 1,
  }));
  const assignments = Object.keys(rows[0] ?? {})
    .map(key => sql.identifier(toSnakeCase(key)))
    .map(column => sql`${column} = excluded.${column}`);

  const {rowCount} = await tx
    .execute(
      sql`${buildBulkInsert(table, rows)}
        on conflict (id) do update set ${sql.join(assignments, sql`, `)}
        where ${table.revision} = excluded.revision - 1`,
    )
    .catch(rethrowAsConflict);
  if (rowCount !== records.length) {
    throw importErrors.catalogueChanged();
  }
}
