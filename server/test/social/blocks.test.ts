import {beforeEach, describe, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems, getIds, saveEntry} from '../support/social';

const server = setUpTestServer();
let blocker, blocked, production, reviewIds;

beforeEach(async () => {
  [blocker, blocked] = await server.createUsers(2);
  production = await server.createProduction();
  reviewIds = {};
  for (const [user, otherUser, score] of [
    [blocker, blocked, 8],
    [blocked, blocker, 6],
  ]) {
    const review = await saveEntry(user, production, {
      score,
      reviewText: 'Good',
    });
    reviewIds[user.id] = review.id;
    await user.put('/me/top-five', {productionIds: [production.id]});
    await user.put(`/follows/${otherUser.id}`);
  }
  await blocker.put(`/blocks/${blocked.id}`);
});

describe.each(['blocker', 'blocked user'])('the %s', side => {
  let user, otherUser;

  beforeEach(() => {
    [user, otherUser] =
      side === 'blocker' ? [blocker, blocked] : [blocked, blocker];
  });

  test('cannot follow the other or like their review', async () => {
    expect((await user.put(`/follows/${otherUser.id}`)).status).toBe(403);
    expect(
      (await user.put(`/reviews/${reviewIds[otherUser.id]}/like`)).status,
    ).toBe(404);
  });

  test('cannot read the other’s review', async () => {
    const reviews = await fetchAllItems(
      user,
      `/productions/${production.id}/reviews`,
    );
    expect(getIds(reviews)).toEqual([reviewIds[user.id]]);
    expect((await user.get(`/reviews/${reviewIds[otherUser.id]}`)).status).toBe(
      404,
    );
  });

  test('sees none of the other’s entries', async () => {
    const profilePath = `/users/${otherUser.id}`;
    expect(await fetchAllItems(user, '/feed')).toEqual([]);
    expect(await fetchAllItems(user, `${profilePath}/log`)).toEqual([]);
    expect((await user.get(profilePath)).body.topFive).toEqual([]);
    expect((await user.get(`${profilePath}/agreement`)).body.sharedCount).toBe(
      0,
    );
  });

  test('does not find the other in people search', async () => {
    expect(await fetchAllItems(user, '/users', {q: otherUser.handle})).toEqual(
      [],
    );
  });
});

test('a block ends follows in both directions', async () => {
  expect((await blocker.get('/me')).body).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
  expect(await findWrongCounters(server)).toEqual([]);
});

test('a block leaves the average unchanged', async () => {
  expect(
    (await blocker.get(`/productions/${production.id}`)).body,
  ).toMatchObject({averageRating: 7, ratingCount: 2});
});

test('the blocker is told of the block', async () => {
  expect(getIds(await fetchAllItems(blocker, '/me/blocks'))).toEqual([
    blocked.id,
  ]);
  expect((await blocker.get(`/users/${blocked.id}`)).body.blocked).toBe(true);
});

test('the blocked user is not told of the block', async () => {
  expect(await fetchAllItems(blocked, '/me/blocks')).toEqual([]);
  expect((await blocked.get(`/users/${blocker.id}`)).body.blocked).toBe(false);
});

test('the blocked user cannot remove the block', async () => {
  await blocked.delete(`/blocks/${blocker.id}`);
  expect((await blocked.put(`/follows/${blocker.id}`)).status).toBe(403);
});

test('unblocking restores the entries but not the follows', async () => {
  await blocker.delete(`/blocks/${blocked.id}`);
  expect(await fetchAllItems(blocker, `/users/${blocked.id}/log`)).toHaveLength(
    1,
  );
  expect(await fetchAllItems(blocker, '/feed')).toEqual([]);
});

test('a follow that races with a block does not survive it', async () => {
  await blocker.delete(`/blocks/${blocked.id}`);
  await Promise.all([
    blocked.put(`/follows/${blocker.id}`),
    blocker.put(`/blocks/${blocked.id}`),
  ]);
  expect((await blocker.get('/me')).body.followerCount).toBe(0);
});

test('a user cannot block themselves', async () => {
  expect((await blocker.put(`/blocks/${blocker.id}`)).status).toBe(400);
});
