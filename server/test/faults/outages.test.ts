import {routes} from '@bambalina/core/api/routes';
import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, beforeAll, describe, expect, test} from 'vitest';
import {addPasskey} from '../support/authenticator';
import {startDeployment, waitUntil} from '../support/deployment';

let deployment, databaseProxy, smtpProxy, server, user, production;

async function restoreServices() {
  databaseProxy.restoreConnections();
  smtpProxy.restoreConnections();
  await waitUntil(
    async () => (await server.guest.get('/health')).status === 200,
  );
}

beforeAll(async () => {
  deployment = await startDeployment();
  ({databaseProxy, smtpProxy} = deployment);
  server = await deployment.startServer();
  await deployment.waitForJobs();
  user = await server.createUser();
  production = await server.createProduction();
});
afterEach(restoreServices);
afterAll(() => deployment.stop());

describe('with the database connection cut', () => {
  async function cutDuringRating() {
    const rating = await deployment.startBlockedRating(
      user,
      await server.createProduction(),
    );
    databaseProxy.cutConnections();
    const response = await rating.response;
    rating.releaseLock();
    return response;
  }

  test('a starting process exits with code 1 and names the setting', async () => {
    databaseProxy.cutConnections();
    const {exitCode, getOutput} = deployment.spawnServer();
    expect(await exitCode).toBe(1);
    expect(getOutput()).toContain('DATABASE_URL');
  });

  test.each(['/health', '/listings?market=WE', '/search?q=hamlet'])(
    'GET %s returns 503',
    async path => {
      databaseProxy.cutConnections();
      expect(await server.guest.get(path)).toMatchObject({
        status: 503,
        body: {code: 'unavailable'},
      });
    },
  );

  test('every route that checks a session returns 503, never 401', async () => {
    databaseProxy.cutConnections();
    for (const {method, path, access} of Object.values(routes)) {
      if (access !== 'public') {
        const {status} = await user.request(
          method,
          path.replace(/:\w+/g, randomUUID()),
        );
        expect.soft(status, `${method} ${path}`).toBe(503);
      }
    }
  });

  test('a write in flight returns 503', async () => {
    expect((await cutDuringRating()).status).toBe(503);
  });

  test('the log holds the cause, and no token, address or review text', async () => {
    await cutDuringRating();
    await expect
      .poll(server.getOutput)
      .toMatch(/Connection terminated.*request failed/);
    for (const secret of [user.token, user.email, 'Blocked review']) {
      expect(server.getOutput()).not.toContain(secret);
    }
  });

  test('a job that cannot record its result stops neither the process nor later jobs', async () => {
    const [earlierUser, laterUser] = await server.createUsers(2);
    smtpProxy.stallConnections();
    await addPasskey(earlierUser);
    await waitUntil(() => smtpProxy.countWaitingConnections() === 1);
    databaseProxy.cutConnections();
    smtpProxy.restoreConnections();
    await waitUntil(() =>
      server.getOutput().includes('job result not recorded'),
    );
    await restoreServices();

    await addPasskey(laterUser);

    await expect.poll(() => deployment.countPasskeyMails(laterUser)).toBe(1);
  });
});

test('a rating is saved while more sign-ins than the pool has connections wait for SMTP', async () => {
  const signInCount = 12;
  smtpProxy.stallConnections();
  const signIns = Array.from({length: signInCount}, (_, index) =>
    server.guest.post('/auth/code', {email: `guest_${index}@example.com`}),
  );
  await waitUntil(() => smtpProxy.countWaitingConnections() === signInCount);

  const {status} = await user.put(`/log/${production.id}`, {score: 7});
  smtpProxy.restoreConnections();

  expect(status).toBe(200);
  for (const response of await Promise.all(signIns)) {
    expect(response.status).toBe(200);
  }
});
