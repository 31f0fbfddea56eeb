import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {createRequestCounter} from './requestRate';

let countRequest;

beforeEach(() => {
  vi.useFakeTimers({toFake: ['performance']});
  countRequest = createRequestCounter();
  countRequest('caller', 1);
});
afterEach(() => vi.useRealTimers());

test('a refusal gives the seconds left in the minute', () => {
  vi.advanceTimersByTime(20_500);
  expect(() => countRequest('caller', 1)).toThrow(
    expect.objectContaining({status: 429, retryAfterSeconds: 40}),
  );
});

test('the count starts again after a minute', () => {
  vi.advanceTimersByTime(60_000);
  expect(() => countRequest('caller', 1)).not.toThrow();
});
