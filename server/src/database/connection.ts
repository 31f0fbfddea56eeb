import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import {setTimeout as sleep} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & {$client: pg.Pool};

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 8000;
const CLOSE_POLL_INTERVAL_MS = 10;

/**
 * A network partition closes no socket. Without these, its queries would occupy
 * the pool, and its transactions would hold their locks, until TCP times out.
 */
export const QUERY_TIMEOUTS: pg.PoolConfig = {
  query_timeout: 30_000,
  idle_in_transaction_session_timeout: 30_000,
};

export function wrapClient<Client extends pg.Pool | pg.PoolClient | pg.Client>(
  client: Client,
) {
  return drizzle({client, casing: 'snake_case'});
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolOptions?: pg.PoolConfig,
): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Compiling a query takes up to a second, far longer than running any of ours.
    onConnect: client => client.query('set jit = off'),
    ...poolOptions,
  });
  // An 'error' event without a listener would end the process. The pool emits
  // one for an idle client, in addition to the client's own.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', err => logger.warn({err}, 'database connection lost'));
  });
  return wrapClient(pool);
}

/**
 * `pool.end()` abandons the queries that are waiting for a connection. The job
 * worker can leave one: it stops without awaiting the write of a job's result.
 */
export async function closeDatabase({
  $client: pool,
}: PooledDatabase): Promise<void> {
  while (pool.waitingCount > 0) {
    await sleep(CLOSE_POLL_INTERVAL_MS);
  }
  await pool.end();
}
