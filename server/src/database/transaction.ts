import {setTimeout as sleep} from 'node:timers/promises';
import type pg from 'pg';
import {wrapClient, type Database, type PooledDatabase} from './connection';
import {getDatabaseError} from './errors';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 6;
const RETRY_JITTER_MS = 50;

// One Database per connection, so that `definePreparedQuery` builds each
// statement once per connection instead of once per transaction.
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `operation` in a transaction, and again after a deadlock, so it must
 * have no effect outside the database. Take row locks in this order: users,
 * log entries, productions, each by id.
 */
export async function runTransaction<Result>(
  db: PooledDatabase,
  operation: (tx: Database) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(db.$client, operation);
    } catch (error) {
      const isDeadlock = getDatabaseError(error)?.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await sleep(Math.random() * RETRY_JITTER_MS * attemptCount);
    }
  }
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  operation: (tx: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const tx = databasesByClient.get(client) ?? wrapClient(client);
  databasesByClient.set(client, tx);
  let isConnectionBroken = false;
  try {
    await client.query('begin');
    const result = await operation(tx);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
