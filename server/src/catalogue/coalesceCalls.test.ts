import {setImmediate as waitForEventLoop} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {coalesceCalls} from './coalesceCalls';

test('calls made during a run share the next run', async () => {
  let finishFirstRun;
  const getResult = coalesceCalls(
    vi
      .fn()
      .mockReturnValueOnce(new Promise(resolve => (finishFirstRun = resolve)))
      .mockResolvedValueOnce('second'),
  );
  const firstCall = getResult();
  await waitForEventLoop();

  const calls = [firstCall, getResult(), getResult()];
  finishFirstRun('first');

  expect(await Promise.all(calls)).toEqual(['first', 'second', 'second']);
});

test('a failed run does not fail the next call', async () => {
  const getResult = coalesceCalls(
    vi.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('ok'),
  );
  await expect(getResult()).rejects.toThrow('failed');
  expect(await getResult()).toBe('ok');
});
