import DataLoader from 'dataloader';
import {sql, type SQL} from 'drizzle-orm';
import type {Database} from './connection';
import {cachePerDatabase} from './preparedQuery';

const MAX_BATCH_SIZE = 100;

/**
 * Answers the calls of one event loop iteration with one run of `loadBatch`,
 * because a round trip costs Node more than the rest of a small request. Nothing
 * is cached, so a result is never older than its call.
 *
 * `loadBatch` returns one result for each key, in the same order.
 */
export function defineBatchedQuery<Key, Result>(
  loadBatch: (db: Database, keys: readonly Key[]) => Promise<Result[]>,
): (db: Database, key: Key) => Promise<Result> {
  const getLoader = cachePerDatabase(
    db =>
      new DataLoader<Key, Result>(keys => loadBatch(db, keys), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (db, key) => getLoader(db).load(key);
}

/**
 * A FROM item with a column `key`, and a row for each value of the placeholder
 * `keys`, in order. The subquery hides their number, so that one plan serves all.
 */
export function selectKeys(keyType: 'text' | 'uuid'): SQL {
  return sql`unnest((select ${sql.placeholder('keys')}::${sql.raw(keyType)}[])) as keys(key)`;
}
