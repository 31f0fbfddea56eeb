import {RefusalError, UnreachableError} from './apiErrors';
import {computeRetryDelay} from './writeFailures';

test('the retry delay doubles from one second up to a minute', () => {
  const delays = [0, 1, 2, 6, 2000].map(failureCount =>
    computeRetryDelay(new UnreachableError(), failureCount),
  );
  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('the retry delay is at least Retry-After', () => {
  const error = new RefusalError(429, 'rate_limited', 'Slow down.', 120);
  expect(computeRetryDelay(error, 0)).toBe(120_000);
});
