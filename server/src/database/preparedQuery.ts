import type {Database} from './connection';

/** Builds a named prepared statement on first use and reuses it afterwards. */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return db => {
    const query = queriesByDatabase.get(db) ?? buildQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
