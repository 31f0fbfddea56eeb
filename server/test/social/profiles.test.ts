import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems, getIds, saveEntry} from '../support/social';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser({
    handle: 'fila_3',
    displayName: 'Inés Duarte',
  });
});

test('a profile holds only public fields', async () => {
  expect((await server.guest.get(`/users/${user.id}`)).body).toEqual({
    id: user.id,
    handle: 'fila_3',
    displayName: 'Inés Duarte',
    avatarUrl: null,
    followerCount: 0,
    followingCount: 0,
    seenCount: 0,
    followed: false,
    blocked: false,
    topFive: [],
  });
});

test('a profile holds the Top 5 in order', async () => {
  const productionIds = [];
  for (let count = 0; count < 3; count++) {
    const {production} = await saveEntry(user, await server.createProduction());
    productionIds.unshift(production.id);
  }
  await user.put('/me/top-five', {productionIds});
  const {body} = await server.guest.get(`/users/${user.id}`);
  expect(getIds(body.topFive)).toEqual(productionIds);
});

test('every route of an unknown user returns 404', async () => {
  for (const suffix of ['', '/log', '/followers', '/following', '/agreement']) {
    const {status} = await user.get(`/users/${randomUUID()}${suffix}`);
    expect(status, suffix).toBe(404);
  }
});

test('a user’s log is paged latest seen first, undated last', async () => {
  for (const seenOn of ['2026-05-01', null, '2026-12-20']) {
    await saveEntry(user, await server.createProduction(), {seenOn});
  }
  const entries = await fetchAllItems(server.guest, `/users/${user.id}/log`, {
    limit: 1,
  });
  expect(entries.map(({seenOn}) => seenOn)).toEqual([
    '2026-12-20',
    '2026-05-01',
    null,
  ]);
});

test('agreement compares only the productions that both users scored', async () => {
  const viewer = await server.createUser();
  for (const [userScore, viewerScore] of [
    [9, 8],
    [4, 6],
    [10, null],
  ]) {
    const production = await server.createProduction();
    await saveEntry(user, production, {score: userScore});
    await saveEntry(viewer, production, {score: viewerScore});
  }
  expect((await viewer.get(`/users/${user.id}/agreement`)).body).toEqual({
    sharedCount: 2,
    agreementPercent: 83,
  });
});

describe('people search', () => {
  async function searchHandles(q) {
    const people = await fetchAllItems(server.guest, '/users', {q, limit: 1});
    return people.map(({handle}) => handle);
  }

  test.each(['INES', 'in dua', '@fila_3', 'fil', 'd'])(
    'finds Inés Duarte (@fila_3) by "%s"',
    async q => {
      expect(await searchHandles(q)).toEqual(['fila_3']);
    },
  );

  test.each(['fila_3@example.com', 'example', '%%', ''])(
    'finds nobody by "%s"',
    async q => {
      expect(await searchHandles(q)).toEqual([]);
    },
  );

  test('ranks an exact handle, then a word’s start, then any other match', async () => {
    await Promise.all([
      server.createUser({handle: 'aaa', displayName: 'Martines'}),
      server.createUser({handle: 'ines', displayName: 'Zoe'}),
    ]);
    expect(await searchHandles('ines')).toEqual(['ines', 'fila_3', 'aaa']);
  });
});
