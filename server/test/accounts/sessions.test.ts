import {DAY_MS} from '@bambalina/core/time/durations';
import {beforeEach, expect, test} from 'vitest';
import {deleteExpiredRecords} from '../../src/accounts/expiredRecords';
import {findTablesContaining} from '../support/searchDatabase';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function getSessionStatuses(...clients) {
  return Promise.all(
    clients.map(async client => (await client.get('/me')).status),
  );
}

test('a token has 256 bits and is not stored', async () => {
  expect(Buffer.from(user.token, 'base64url')).toHaveLength(32);
  expect(await findTablesContaining(server, user.token)).toEqual([]);
});

test('a session ends after 60 idle days', async () => {
  server.clock.advance(60 * DAY_MS);
  expect(await getSessionStatuses(user)).toEqual([401]);
});

test('each use of a session restarts the 60 days', async () => {
  server.clock.advance(59 * DAY_MS);
  await user.get('/me');
  server.clock.advance(59 * DAY_MS);
  expect(await getSessionStatuses(user)).toEqual([200]);
});

test('signing out ends only the current session', async () => {
  const secondPhone = await server.signIn(user.email);
  await user.post('/auth/sign-out');
  expect(await getSessionStatuses(user, secondPhone)).toEqual([401, 200]);
});

test('signing out everywhere ends all the sessions of one account', async () => {
  const [secondPhone, otherUser] = await Promise.all([
    server.signIn(user.email),
    server.createUser(),
  ]);
  await user.post('/auth/sign-out-everywhere');
  expect(await getSessionStatuses(user, secondPhone, otherUser)).toEqual([
    401, 401, 200,
  ]);
});

test('the role is read at each request', async () => {
  await server.query(`update users set role = 'editor'`);
  expect((await user.post('/editor/images')).status).not.toBe(403);
  await server.query(`update users set role = 'user'`);
  expect((await user.post('/editor/images')).status).toBe(403);
});

test.each([
  ['GET', '/me'],
  ['GET', '/me/data'],
  ['POST', '/auth/passkey/options'],
])('%s %s is no-store', async (method, path) => {
  const {headers} = await user.request(method, path);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the clean-up deletes a sign-up that never made a profile, and no other account', async () => {
  await server.signIn('abandoned@example.com');
  server.clock.advance(60 * DAY_MS);
  await deleteExpiredRecords(server.context);
  expect(await server.query('select email from accounts')).toEqual([
    {email: user.email},
  ]);
});
