import {MINUTE_MS} from '@bambalina/core/time/durations';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems, getIds, saveEntry} from '../support/social';

const server = setUpTestServer();
let reader, friend;

beforeEach(async () => {
  [reader, friend] = await server.createUsers(2);
  await reader.put(`/follows/${friend.id}`);
});

async function saveNewEntry(user, fields) {
  const entry = await saveEntry(user, await server.createProduction(), fields);
  server.clock.advance(MINUTE_MS);
  return entry;
}

async function fetchFeedIds(query) {
  return getIds(await fetchAllItems(reader, '/feed', query));
}

test('the feed holds only the entries of followed people', async () => {
  const follower = await server.createUser();
  await follower.put(`/follows/${reader.id}`);
  await saveNewEntry(follower);
  await saveNewEntry(reader);
  await saveNewEntry(friend, {score: 9, reviewText: 'Great'});
  expect(await fetchAllItems(reader, '/feed')).toMatchObject([
    {author: {id: friend.id}, score: 9, reviewText: 'Great'},
  ]);
});

test('pages stay newest first when there are more friends than a page holds', async () => {
  const friends = [friend, ...(await server.createUsers(3))];
  await Promise.all(friends.map(({id}) => reader.put(`/follows/${id}`)));
  const expectedIds = [];
  for (const friendIndex of [0, 1, 2, 3, 3, 3, 3, 0, 2, 1, 1]) {
    expectedIds.unshift((await saveNewEntry(friends[friendIndex])).id);
  }
  expect(await fetchFeedIds({limit: 2})).toEqual(expectedIds);
});

test('entries made at the same instant are each listed once', async () => {
  for (let count = 0; count < 3; count++) {
    await saveEntry(friend, await server.createProduction());
  }
  expect(await fetchFeedIds({limit: 1})).toHaveLength(3);
});

test('an imported entry is left out', async () => {
  await saveNewEntry(friend, {score: 9});
  await server.query('update log_entries set in_feed = false');
  expect(await fetchFeedIds()).toEqual([]);
});

describe('an older entry', () => {
  test.each([
    {
      edit: 'a typo is fixed',
      before: {reviewText: 'Graet'},
      after: {reviewText: 'Great'},
      expectedIndex: 1,
    },
    {
      edit: 'its score changes',
      before: {score: 7},
      after: {score: 8},
      expectedIndex: 1,
    },
    {
      edit: 'it is first scored',
      before: {},
      after: {score: 8},
      expectedIndex: 0,
    },
    {
      edit: 'it is first reviewed',
      before: {score: 8},
      after: {reviewText: 'Great'},
      expectedIndex: 0,
    },
  ])(
    'is at index $expectedIndex after $edit',
    async ({before, after, expectedIndex}) => {
      const olderEntry = await saveNewEntry(friend, before);
      await saveNewEntry(friend);
      await saveEntry(friend, olderEntry.production, after);
      expect((await fetchFeedIds()).indexOf(olderEntry.id)).toBe(expectedIndex);
    },
  );
});
