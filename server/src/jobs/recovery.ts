import {MINUTE_MS} from '@bambalina/core/time/durations';
import type {Runner} from 'graphile-worker';
import type {Logger} from 'pino';
import type {ServerContext} from '../context';
import {isDatabaseUnavailable} from '../database/isDatabaseUnavailable';

// Jobs take seconds. The queue stamps its locks with the database's clock.
const RELEASE_EXPIRED_LOCKS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs where locked_at < now() - interval '5 minutes'`;

/** The queue itself keeps the jobs of a killed process locked for four hours. */
export async function startLockExpiry(
  {db, logger}: ServerContext,
  runner: Runner,
): Promise<void> {
  async function releaseExpiredLocks(): Promise<void> {
    await db.$client.query(RELEASE_EXPIRED_LOCKS).catch((err: unknown) => {
      logger.warn({err}, 'expired job locks not released');
    });
  }

  const timer = setInterval(releaseExpiredLocks, MINUTE_MS);
  runner.events.once('stop', () => clearInterval(timer));
  await releaseExpiredLocks();
}

/**
 * graphile-worker does not await the query that records a job's result, so an
 * outage at that moment would end the process. The job reruns when its lock expires.
 */
export function handleUnrecordedJobResults(logger: Logger): void {
  process.on('unhandledRejection', err => {
    if (!isDatabaseUnavailable(err)) {
      throw err;
    }
    logger.warn({err}, 'job result not recorded');
  });
}
