import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../../server/test/support/setUpTestServer';
import {startPhone} from './support/phone';

const server = setUpTestServer();
let user, production, phone;

beforeEach(async () => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction({title: 'Hamlet'}),
  ]);
  phone = await startPhone(server, user);
  return phone.stop;
});

async function fetchScores(account) {
  return (await account.get('/me/log')).body.items.map(({score}) => score);
}

describe('a write that gets a 401', () => {
  beforeEach(async () => {
    await user.post('/auth/sign-out');
    await phone.saveEntry(production, {score: 9});
    await phone.restart();
  });

  test('ends the session and stays queued', () => {
    expect(phone.services.session.getUserId()).toBeNull();
    expect(phone.listQueuedWrites()).toHaveLength(1);
  });

  test('is sent when the same user signs in again', async () => {
    const newSession = await server.signIn(user.email);
    await phone.signIn(newSession);

    await phone.flush();

    expect(await fetchScores(newSession)).toEqual([9]);
  });

  test('is never sent as another user, whose own writes still are', async () => {
    const otherUser = await server.createUser();
    await phone.signIn(otherUser);
    phone.network.writes.length = 0;

    await phone.saveEntry(production, {score: 2});

    expect(phone.network.writes).toMatchObject([{body: {score: 2}}]);
  });
});

describe('nothing private stays on disk after a sign-out', () => {
  const signOut = () => phone.services.session.wipe(user.id);

  beforeEach(() => phone.saveEntry(production, {reviewText: 'Private'}));

  function expectNoPrivateData() {
    expect(phone.dumpStorage()).not.toContain('Private');
    expect(phone.dumpStorage()).not.toContain(user.id);
  }

  test.each([
    ['an accepted', {reviewText: 'Private too'}],
    ['a refused', {reviewText: 'Private too', seenOn: '2030-01-01'}],
  ])('while %s write is in flight', async (_description, fields) => {
    phone.network.interceptWrites(forward => forward().finally(signOut));

    await phone.saveEntry(production, fields);

    expectNoPrivateData();
  });

  test('while a write’s result is being stored', async () => {
    const {setItem} = phone.storage;
    let signOutResult;
    phone.storage.setItem = (key, value) => {
      if (key.includes('diary')) {
        signOutResult ??= signOut();
      }
      return setItem(key, value);
    };

    await phone.saveEntry(production, {score: 9});
    await signOutResult;

    expectNoPrivateData();
  });
});

test('a write that sign-out discards before its first attempt is never sent', async () => {
  phone.network.intercept = (_request, forward) =>
    phone.services.session.wipe(user.id).then(forward);

  await phone.saveEntry(production, {score: 9});

  expect(phone.network.writes).toEqual([]);
});

test('a sign-out on a full disk still removes the token', async () => {
  phone.storage.setItem = () => Promise.reject(new Error('Disk is full.'));
  await expect(phone.services.session.wipe(user.id)).rejects.toThrow();

  await phone.restart();

  expect(phone.services.session.getToken()).toBeNull();
});
