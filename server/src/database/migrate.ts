import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/workerLogger';
import {MIGRATIONS_DIRECTORY} from '../paths';
import {wrapClient, type PooledDatabase} from './connection';

/** Safe to call from several processes at once: an advisory lock serializes them. */
export async function migrateDatabase(
  db: PooledDatabase,
  logger: Logger,
): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(wrapClient(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
    await runMigrations({
      pgPool: db.$client,
      logger: createWorkerLogger(logger),
    });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
