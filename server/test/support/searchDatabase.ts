/** Returns the names of the tables, the job queue's too, in which a row holds `text`. */
export async function findTablesContaining(server, text) {
  const tables = await server.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const searches = tables.map(
    ({name}) =>
      `select '${name}' as name from ${name} entry where strpos(entry::text, $1) > 0`,
  );
  const matches = await server.query(searches.join(' union '), [text]);
  return matches.map(({name}) => name);
}
