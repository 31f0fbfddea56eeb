import {SECOND_MS} from '@bambalina/core/time/durations';
import {setTimeout as sleep} from 'node:timers/promises';

// A run that hangs on a dead connection must not block the later ones.
const RUN_WAIT_TIMEOUT_MS = SECOND_MS;

/**
 * Returns a function whose concurrent callers share one run of `operation`. That
 * run starts after their calls, so its result is never older than a call.
 */
export function coalesceCalls<Result>(
  operation: () => Promise<Result>,
): () => Promise<Result> {
  let currentRunEnd: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    nextRun = null;
    const run = operation();
    currentRunEnd = Promise.race([
      Promise.allSettled([run]),
      sleep(RUN_WAIT_TIMEOUT_MS, null, {ref: false}),
    ]);
    return run;
  }

  return () => (nextRun ??= currentRunEnd.then(startRun));
}
