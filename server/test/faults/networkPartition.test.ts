import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {startDeployment} from '../support/deployment';

const SHORT_TIMEOUTS =
  'query_timeout=3000&idle_in_transaction_session_timeout=3000';

describe('when the database connections go silent during a write', () => {
  let deployment, user, production, rating;

  beforeAll(async () => {
    deployment = await startDeployment();
    const {databaseProxy} = deployment;
    const server = await deployment.startServer({
      DATABASE_URL: `${databaseProxy.url}&${SHORT_TIMEOUTS}`,
    });
    await deployment.waitForJobs();
    user = await server.createUser();
    production = await server.createProduction();
    rating = await deployment.startBlockedRating(user, production);
    databaseProxy.stallConnections();
    rating.releaseLock();
    databaseProxy.restoreConnections();
  });
  afterAll(() => deployment.stop());

  test('the write returns 503', async () => {
    expect((await rating.response).status).toBe(503);
  });

  test('a retry succeeds, although the lost transaction held its row locks', async () => {
    const sendRetry = () => user.put(`/log/${production.id}`, {score: 8});
    // Each silent connection in the pool fails one request before it is replaced.
    await expect
      .poll(() => Promise.race(Array.from({length: 10}, sendRetry)))
      .toMatchObject({status: 200});
  });
});
