import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {addPasskey} from '../support/authenticator';
import {
  startDeployment,
  startTestDeployment,
  waitUntil,
} from '../support/deployment';
import {startPartialRequest} from '../support/partialRequest';

/** Leaves a job running until the SMTP proxy is restored. */
async function startStalledJob({smtpProxy}, user) {
  smtpProxy.stallConnections();
  await addPasskey(user);
  await waitUntil(() => smtpProxy.countWaitingConnections() === 1);
}

function isRefusingConnections(server) {
  return server.guest.get('/health').then(
    () => false,
    () => true,
  );
}

describe('after a repeated SIGTERM', () => {
  let deployment, server, user, rating, slowRequest;

  beforeAll(async () => {
    deployment = await startDeployment();
    server = await deployment.startServer();
    await deployment.waitForJobs();
    user = await server.createUser();
    const production = await server.createProduction();
    await startStalledJob(deployment, user);
    rating = await deployment.startBlockedRating(user, production);
    slowRequest = await startPartialRequest(
      `${server.url}/watchlist/${production.id}`,
      user,
      {},
    );

    server.sendSignal('SIGTERM');
    await waitUntil(() => isRefusingConnections(server));
    server.sendSignal('SIGTERM');

    rating.releaseLock();
    slowRequest.sendRemainder();
    deployment.smtpProxy.restoreConnections();
  });
  afterAll(() => deployment.stop());

  test('a write that is waiting for the database finishes', async () => {
    expect((await rating.response).body.entry.score).toBe(8);
  });

  test('a request whose body is still arriving finishes', async () => {
    expect(await slowRequest.outcome).toBe(200);
  });

  test('the running job finishes and leaves the queue', async () => {
    await server.exitCode;
    expect(deployment.countPasskeyMails(user)).toBe(1);
    expect(await deployment.query('select from graphile_worker.jobs')).toEqual(
      [],
    );
  });

  test('the process exits with code 0, although clients keep their connections alive', async () => {
    expect(await server.exitCode).toBe(0);
  });
});

test('a stalled request delays the exit only until the shutdown timeout', async () => {
  const deployment = await startTestDeployment();
  const server = await deployment.startServer({SHUTDOWN_TIMEOUT_SECONDS: '1'});
  await startPartialRequest(
    `${server.url}/me/top-five`,
    await server.createUser(),
    {productionIds: []},
  );

  server.sendSignal('SIGTERM');

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain('Shutdown timed out');
});

test('another process runs the job of a killed one when its lock expires', async () => {
  const deployment = await startTestDeployment();
  const server = await deployment.startServer();
  const user = await server.createUser();
  await startStalledJob(deployment, user);
  server.sendSignal('SIGKILL');
  await server.exitCode;
  deployment.smtpProxy.restoreConnections();

  // The queue reads the database's clock, and has no function that ages a lock.
  await deployment.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'`,
  );
  await deployment.startServer();
  await deployment.waitForJobs();

  expect(deployment.countPasskeyMails(user)).toBe(1);
});
