import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import pg from 'pg';
import type {Logger} from 'pino';
import {describeError} from '../describeError';
import {createWorkerLogger} from '../jobs/workerLogger';
import {MIGRATIONS_DIRECTORY} from '../paths';
import {wrapClient, type PooledDatabase} from './connection';

/** Safe to call from several processes at once: an advisory lock serializes them. */
export async function migrateDatabase(
  db: PooledDatabase,
  logger: Logger,
): Promise<void> {
  // An upgrade may build a large index, so this connection has no query timeout.
  const client = new pg.Client({...db.$client.options, query_timeout: 0});
  client.on('error', err => logger.warn({err}, 'database connection lost'));
  await client.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${describeError(error)}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(wrapClient(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
    await runMigrations({
      pgPool: db.$client,
      logger: createWorkerLogger(logger),
    });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
