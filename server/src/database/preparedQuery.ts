import type {Database} from './connection';

export function cachePerDatabase<Value>(
  createValue: (db: Database) => Value,
): (db: Database) => Value {
  const valuesByDatabase = new WeakMap<Database, Value>();
  return db => {
    const value = valuesByDatabase.get(db) ?? createValue(db);
    valuesByDatabase.set(db, value);
    return value;
  };
}

/** Builds a named prepared statement on first use and reuses it afterwards. */
export const definePreparedQuery = cachePerDatabase;
