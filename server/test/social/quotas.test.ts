import {DAY_MS, HOUR_MS} from '@bambalina/core/time/durations';
import {beforeEach, describe, expect, test} from 'vitest';
import {runTransaction} from '../../src/database/transaction';
import {DEFAULT_LIMITS} from '../../src/limits';
import {consumeQuota} from '../../src/quotas/quotas';
import {setUpTestServer} from '../support/setUpTestServer';
import {saveEntry} from '../support/social';

const server = setUpTestServer({limits: DEFAULT_LIMITS});

describe.each([
  {action: 'follow', quotaName: 'followsPerUser', hourlyLimit: 100},
  {action: 'like', quotaName: 'likesPerUser', hourlyLimit: 300},
])('a $action', ({action, quotaName, hourlyLimit}) => {
  let user, path;

  beforeEach(async () => {
    const [author, reader] = await server.createUsers(2);
    const review = await saveEntry(author, await server.createProduction(), {
      reviewText: 'Great',
    });
    user = reader;
    path =
      action === 'follow'
        ? `/follows/${author.id}`
        : `/reviews/${review.id}/like`;
  });

  async function setAndUnsetThreeTimes() {
    for (let count = 0; count < 3; count++) {
      expect((await user.put(path)).status).toBe(200);
      await user.delete(path);
    }
  }

  test('is refused the fourth time in a day for one target', async () => {
    await setAndUnsetThreeTimes();
    const {status, headers} = await user.put(path);
    expect(status).toBe(429);
    expect(headers.get('retry-after')).toBe('86400');
    expect(await server.query('select from notifications')).toHaveLength(3);
  });

  test('is accepted again the next day', async () => {
    await setAndUnsetThreeTimes();
    server.clock.advance(DAY_MS);
    expect((await user.put(path)).status).toBe(200);
  });

  test('uses no quota when it is only repeated', async () => {
    const responses = await Promise.all(
      Array.from({length: 5}, () => user.put(path)),
    );
    expect(responses.map(({status}) => status)).toEqual(Array(5).fill(200));
  });

  test(`is limited to ${hourlyLimit} an hour`, async () => {
    await runTransaction(server.context.db, async tx => {
      for (let useCount = 0; useCount < hourlyLimit - 1; useCount++) {
        await consumeQuota(server.context, tx, {
          name: quotaName,
          subject: user.id,
        });
      }
    });
    expect((await user.put(path)).status).toBe(200);
    await user.delete(path);
    expect((await user.put(path)).status).toBe(429);
    server.clock.advance(HOUR_MS);
    expect((await user.put(path)).status).toBe(200);
  });
});
