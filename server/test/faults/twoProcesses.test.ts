import {afterAll, beforeAll, expect, test} from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import {addPasskey} from '../support/authenticator';
import {startDeployment, waitUntil} from '../support/deployment';

let deployment, first, second;

async function getListedCard(server, {id}) {
  const {body} = await server.guest.get('/listings?market=WE');
  return body.items.find(card => card.id === id);
}

// The proxy lets both processes reach the empty database at the same moment.
beforeAll(async () => {
  deployment = await startDeployment({templateName: 'template0'});
  const {databaseProxy, startServer} = deployment;
  databaseProxy.stallConnections();
  [first, second] = await Promise.all([
    startServer(),
    startServer(),
    waitUntil(() => databaseProxy.countWaitingConnections() === 2).then(
      databaseProxy.restoreConnections,
    ),
  ]);
});
afterAll(() => deployment.stop());

test('processes that start together apply each migration once', async () => {
  expect(
    await deployment.query('select from drizzle.__drizzle_migrations'),
  ).toHaveLength(journal.entries.length);
});

test('a code sent by one process signs in on the other', async () => {
  const email = 'ana@example.com';
  await first.guest.post('/auth/code', {email});
  const code = deployment.inbox.getLatestCode(email);
  expect((await second.guest.post('/auth/verify', {email, code})).status).toBe(
    200,
  );
});

test('a session started on one process works on the other', async () => {
  const user = await first.createUser();
  expect((await second.createClient(user).get('/me')).body.id).toBe(user.id);
});

test('a sign-out on one process ends the session on the other', async () => {
  const user = await first.createUser();
  await user.get('/me');
  await second.createClient(user).post('/auth/sign-out');
  expect((await user.get('/me')).status).toBe(401);
});

test('an editor’s change shows in the next listing of both processes', async () => {
  const editor = await first.createUser({role: 'editor'});
  const production = await first.createProduction({title: 'Hamlet'});
  await getListedCard(first, production);
  await getListedCard(second, production);

  await editor.patch(`/editor/productions/${production.id}`, {
    title: 'Macbeth',
  });

  expect((await getListedCard(first, production)).title).toBe('Macbeth');
  expect((await getListedCard(second, production)).title).toBe('Macbeth');
});

test('a rating on one process reaches the listing of the other', async () => {
  const user = await first.createUser();
  const production = await first.createProduction();
  await getListedCard(second, production);

  await user.put(`/log/${production.id}`, {score: 9});

  await expect
    .poll(() => getListedCard(second, production))
    .toMatchObject({averageRating: 9, ratingCount: 1});
});

test('each job runs once', async () => {
  const users = await first.createUsers(10);
  await Promise.all(users.map(user => addPasskey(user)));
  await deployment.waitForJobs();
  expect(users.map(deployment.countPasskeyMails)).toEqual(Array(10).fill(1));
});
