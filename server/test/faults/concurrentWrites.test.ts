import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {startDeployment, waitUntil} from '../support/deployment';
import {saveEntry} from '../support/social';

const USER_COUNT = 12;
const DELETED_USER_COUNT = 3;
const PRODUCTION_COUNT = 6;
const RETRY_DELAY_MS = 20;
const WRITE_COUNT_AT_KILL = 100;
const WRITE_COUNT_AT_CUT = 200;
/** Staggers the account deletions, so that one falls near each fault. */
const WRITES_BETWEEN_ACCOUNT_DELETIONS = 8;

let deployment, servers, users, remainingUsers, plans;
const outcomes = new Set();
let acknowledgedCount = 0;

/** Each write names the `row` that it stores. Every fourth row is deleted afterwards. */
function planWrites(user, productions, reviews) {
  const writes = reviews
    .filter(({author}) => author.id !== user.id)
    .flatMap(({id, author}, index) => [
      {
        path: `/follows/${author.id}`,
        row: `${user.id} follows ${author.id}`,
        author,
      },
      {path: `/reviews/${id}/like`, row: `${user.id} likes ${id}`, author},
      ...productions.slice(index, index + 1).map(production => ({
        path: `/log/${production.id}`,
        body: {score: index + 1},
        row: `${user.id} rates ${production.id} ${index + 1}`,
        author: user,
      })),
    ]);
  return writes.map((write, index) => ({...write, isDeleted: index % 4 === 0}));
}

function listRequests(user) {
  const requests = plans
    .get(user)
    .flatMap(({path, body, isDeleted}) => [
      {method: 'PUT', path, body},
      ...(isDeleted ? [{method: 'DELETE', path}] : []),
    ]);
  return remainingUsers.includes(user)
    ? requests
    : [
        ...requests.slice(
          0,
          WRITES_BETWEEN_ACCOUNT_DELETIONS * (users.indexOf(user) + 1),
        ),
        {method: 'DELETE', path: '/me'},
      ];
}

/** Alternates between the servers, and never repeats a request that one has answered. */
async function sendUntilAnswered(user, {method, path, body}, firstServerIndex) {
  for (let attemptIndex = 0; ; attemptIndex++) {
    const {status} = await servers[(firstServerIndex + attemptIndex) % 2]
      .createClient(user)
      .request(method, path, body)
      .catch(() => ({status: 'disconnected'}));
    // An earlier attempt deleted the account, and its response was lost.
    if (path === '/me' && status === 401 && attemptIndex > 0) {
      return;
    }
    outcomes.add(status);
    if (status !== 503 && status !== 'disconnected') {
      return;
    }
    if (status === 503) {
      await sleep(RETRY_DELAY_MS);
    }
  }
}

async function sendRequests(user) {
  for (const [index, request] of listRequests(user).entries()) {
    await sendUntilAnswered(user, request, index);
    acknowledgedCount++;
    if (acknowledgedCount === WRITE_COUNT_AT_KILL) {
      servers[0].sendSignal('SIGKILL');
    } else if (acknowledgedCount === WRITE_COUNT_AT_CUT) {
      deployment.databaseProxy.cutConnections();
    }
  }
}

describe('after a SIGKILL and a database cut during concurrent writes', () => {
  beforeAll(async () => {
    deployment = await startDeployment();
    servers = await Promise.all([
      deployment.startServer(),
      deployment.startServer(),
    ]);
    users = await servers[0].createUsers(USER_COUNT);
    remainingUsers = users.slice(DELETED_USER_COUNT);
    const [reviewedProduction, ...productions] = await Promise.all(
      Array.from({length: PRODUCTION_COUNT + 1}, () =>
        servers[0].createProduction(),
      ),
    );
    const reviews = await Promise.all(
      users.map(user =>
        saveEntry(user, reviewedProduction, {reviewText: 'Great'}),
      ),
    );
    plans = new Map(
      users.map(user => [user, planWrites(user, productions, reviews)]),
    );

    await Promise.all([
      ...users.map(sendRequests),
      waitUntil(
        () => acknowledgedCount >= WRITE_COUNT_AT_CUT && outcomes.has(503),
      ).then(deployment.databaseProxy.restoreConnections),
    ]);
  });
  afterAll(() => deployment.stop());

  test('the database holds exactly the acknowledged writes', async () => {
    const remainingIds = remainingUsers.map(({id}) => id);
    const expectedRows = remainingUsers
      .flatMap(user => plans.get(user))
      .filter(
        ({isDeleted, author}) => !isDeleted && remainingIds.includes(author.id),
      )
      .map(({row}) => row);

    const storedRows = await deployment.query(`
      select concat_ws(' ', follower_id, 'follows', followee_id) as row from follows
      union all
      select concat_ws(' ', user_id, 'likes', log_entry_id) from review_likes
      union all
      select concat_ws(' ', user_id, 'rates', production_id, score) from log_entries
      where score is not null`);

    expect(storedRows.map(({row}) => row).sort()).toEqual(expectedRows.sort());
  });

  test('every counter equals a recount', async () => {
    expect(await findWrongCounters(deployment)).toEqual([]);
  });

  test('every failure is a lost connection or a 503', () => {
    // A follow or like returns 404 once its target's account is deleted.
    const failures = [...outcomes].filter(
      outcome => ![200, 404].includes(outcome),
    );
    expect(failures.sort()).toEqual([503, 'disconnected']);
  });

  test('the surviving process is healthy', async () => {
    expect((await servers[1].guest.get('/health')).status).toBe(200);
  });
});
