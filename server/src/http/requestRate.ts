import {MINUTE_MS, SECOND_MS} from '@bambalina/core/time/durations';
import {FifoMap} from 'toad-cache';
import {commonErrors} from './errors';

export const TRACKED_CALLER_COUNT = 20_000;

/**
 * Returns a function that counts a caller's request, and throws past `maxCount`
 * in a minute. @fastify/rate-limit's counter takes a tenth of a listing's time.
 */
export function createRequestCounter() {
  const windowsByCaller = new FifoMap<{requestCount: number; endsAt: number}>(
    TRACKED_CALLER_COUNT,
  );
  return (caller: string, maxCount: number): void => {
    const now = performance.now();
    let window = windowsByCaller.get(caller);
    if (!window || window.endsAt <= now) {
      window = {requestCount: 0, endsAt: now + MINUTE_MS};
      windowsByCaller.set(caller, window);
    }
    window.requestCount += 1;
    if (window.requestCount > maxCount) {
      const retryAfterSeconds = Math.ceil((window.endsAt - now) / SECOND_MS);
      throw commonErrors.rateLimited({retryAfterSeconds});
    }
  };
}
