import {expect, onTestFinished, test} from 'vitest';
import {buildApp} from '../../src/app';
import {DEFAULT_LIMITS} from '../../src/limits';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer({limits: DEFAULT_LIMITS});

/** Requests are injected, without sockets, which keeps 1,200 concurrent requests fast. */
async function createRequestSender() {
  const app = await buildApp(server.context);
  onTestFinished(() => app.close());
  return (requestCount, user) =>
    Promise.all(
      Array.from({length: requestCount}, () =>
        app.inject({
          url: '/health',
          headers: user ? {authorization: `Bearer ${user.token}`} : {},
        }),
      ),
    );
}

function getRefusals(responses) {
  return responses
    .filter(({statusCode}) => statusCode !== 200)
    .map(({statusCode, headers}) => ({
      statusCode,
      hasRetryAfter: Number(headers['retry-after']) > 0,
    }));
}

test('a user is refused after 600 requests in a minute', async () => {
  const sendRequests = await createRequestSender();
  const responses = await sendRequests(601, await server.createUser());
  expect(getRefusals(responses)).toEqual([
    {statusCode: 429, hasRetryAfter: true},
  ]);
});

test('the guests of an IP are refused after 1,200 requests in a minute', async () => {
  const sendRequests = await createRequestSender();
  expect(getRefusals(await sendRequests(1201))).toEqual([
    {statusCode: 429, hasRetryAfter: true},
  ]);
});

test('one user’s requests do not count against others at the same IP', async () => {
  const sendRequests = await createRequestSender();
  const [user, otherUser] = await server.createUsers(2);
  await sendRequests(601, user);
  expect(getRefusals(await sendRequests(1, otherUser))).toEqual([]);
});
