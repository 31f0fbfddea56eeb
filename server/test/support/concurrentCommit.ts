import {expect} from 'vitest';

const LOCK_WAIT_TIMEOUT_MS = 30_000;
const LOCK_WAITS_QUERY = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Commits `statement` once `operation` waits for its locks. Returns the operation's result. */
export async function commitDuring(server, statement, operation) {
  const client = await server.context.db.$client.connect();
  await client.query(`begin; ${statement}`);
  const result = operation();
  try {
    await expect
      .poll(() => server.query(LOCK_WAITS_QUERY), {
        timeout: LOCK_WAIT_TIMEOUT_MS,
      })
      .toHaveLength(1);
  } finally {
    await client.query('commit');
    client.release();
  }
  return result;
}
