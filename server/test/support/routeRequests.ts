/** Rows that no route addresses by id. */
const UNADDRESSED_TABLES = ['accounts', 'quota_uses'];
const MAX_IDS_PER_TABLE = 3;

/** Returns ids from every table, so that a new route finds a record of its own kind. */
export async function listStoredIds(server) {
  const tables = await server.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'id' and table_name <> all($1)`,
    [UNADDRESSED_TABLES],
  );
  const selects = tables.map(
    ({table_name}) =>
      `(select id::text from ${table_name} limit ${MAX_IDS_PER_TABLE})`,
  );
  return (await server.query(selects.join(' union all '))).map(({id}) => id);
}

function listAcceptedValues(fieldSchema, candidates) {
  return [...candidates, ...(fieldSchema.options ?? [])].filter(
    value => fieldSchema.safeParse(value).success,
  );
}

/** Gives each required field, and a search's `q`, the first candidate that it accepts. */
function fillFields(schema, candidates) {
  const fields = Object.entries((schema?.in ?? schema)?.shape ?? {})
    .filter(
      ([name, field]) => name === 'q' || !field.safeParse(undefined).success,
    )
    .map(([name, field]) => [name, listAcceptedValues(field, candidates)[0]]);
  return Object.fromEntries(fields);
}

/** Returns one request per combination of candidates that the route's params accept. */
export function buildRequests(route, candidates) {
  let paths = [route.path];
  for (const [name, field] of Object.entries(route.params?.shape ?? {})) {
    const values = new Set(listAcceptedValues(field, candidates));
    paths = paths.flatMap(path =>
      [...values].map(value => path.replace(`:${name}`, value)),
    );
  }
  const query = new URLSearchParams(fillFields(route.query, candidates));
  return paths.map(path => ({
    method: route.method,
    url: `${path}?${query}`,
    body: route.body && fillFields(route.body, candidates),
  }));
}
