import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems, getIds} from '../support/social';

const server = setUpTestServer();
let ana, ben, followPath;

beforeEach(async () => {
  [ana, ben] = await server.createUsers(2);
  followPath = `/follows/${ben.id}`;
});

function listNotifications() {
  return server.query('select type, actor_id, recipient_id from notifications');
}

test('a follow is counted on both profiles', async () => {
  await ana.put(followPath);
  expect((await ana.get(`/users/${ben.id}`)).body).toMatchObject({
    followed: true,
    followerCount: 1,
    followingCount: 0,
  });
  expect((await ben.get(`/users/${ana.id}`)).body).toMatchObject({
    followed: false,
    followerCount: 0,
    followingCount: 1,
  });
});

test('a user cannot follow themselves', async () => {
  expect((await ben.put(followPath)).status).toBe(400);
});

test('following an unknown user returns 404', async () => {
  expect((await ana.put(`/follows/${randomUUID()}`)).status).toBe(404);
});

test('ten simultaneous follows count and notify once', async () => {
  const responses = await Promise.all(
    Array.from({length: 10}, () => ana.put(followPath)),
  );
  expect(responses.map(({body}) => body)).toEqual(
    Array(10).fill({followed: true, followerCount: 1}),
  );
  expect(await listNotifications()).toEqual([
    {type: 'follow', actor_id: ana.id, recipient_id: ben.id},
  ]);
});

test('an unfollow keeps its notification, and a re-follow adds another', async () => {
  await ana.put(followPath);
  await ana.delete(followPath);
  await ana.put(followPath);
  expect(await listNotifications()).toHaveLength(2);
});

test('counters hold when two users follow and unfollow each other at once', async () => {
  const responses = await Promise.all(
    ['PUT', 'DELETE', 'PUT', 'DELETE', 'PUT'].flatMap(method => [
      ana.request(method, followPath),
      ben.request(method, `/follows/${ana.id}`),
    ]),
  );
  expect(responses.map(({status}) => status)).toEqual(Array(10).fill(200));
  expect(await findWrongCounters(server)).toEqual([]);
});

test('a suspended account cannot follow', async () => {
  await server.query('update users set suspended = true where id = $1', [
    ana.id,
  ]);
  expect(await ana.put(followPath)).toMatchObject({
    status: 403,
    body: {code: 'suspended'},
  });
});

describe('follow lists', () => {
  let cleo;

  beforeEach(async () => {
    cleo = await server.createUser();
    await ana.put(followPath);
    server.clock.advance(1000);
    await cleo.put(followPath);
    await ana.put(`/follows/${cleo.id}`);
  });

  test('followers are paged newest first', async () => {
    const items = await fetchAllItems(
      server.guest,
      `/users/${ben.id}/followers`,
      {limit: 1},
    );
    expect(getIds(items)).toEqual([cleo.id, ana.id]);
  });

  test('each followed person says whether the caller follows them too', async () => {
    expect(
      await fetchAllItems(cleo, `/users/${ana.id}/following`, {limit: 1}),
    ).toMatchObject([
      {id: cleo.id, followed: false},
      {id: ben.id, followed: true},
    ]);
  });
});
