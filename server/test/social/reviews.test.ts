import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {
  fetchAllItems,
  getIds,
  insertReviews,
  saveEntry,
} from '../support/social';

const server = setUpTestServer();
let reader, friend, production, reviewsPath;

beforeEach(async () => {
  [reader, friend] = await server.createUsers(2);
  await reader.put(`/follows/${friend.id}`);
  production = await server.createProduction();
  reviewsPath = `/productions/${production.id}/reviews`;
});

function getTexts(reviews) {
  return reviews.map(({reviewText}) => reviewText);
}

describe('a friend’s review, the oldest of 45,', () => {
  beforeEach(async () => {
    await saveEntry(friend, production, {
      reviewText: 'By a friend',
      changedAt: '2026-01-01T00:00:00Z',
    });
    await insertReviews(server, production, 44);
  });

  test('leads page 1 with friends first', async () => {
    const {body} = await reader.get(`${reviewsPath}?friendsFirst=true`);
    expect(body.items).toHaveLength(30);
    expect(body.items.slice(0, 2)).toMatchObject([
      {reviewText: 'By a friend', byFriend: true},
      {reviewText: 'Review 1', byFriend: false},
    ]);
  });

  test('comes last without friends first', async () => {
    const reviews = await fetchAllItems(reader, reviewsPath, {
      friendsFirst: false,
    });
    expect(getTexts(reviews).indexOf('By a friend')).toBe(44);
  });

  test('comes last for a guest who asks for friends first', async () => {
    const reviews = await fetchAllItems(server.guest, reviewsPath, {
      friendsFirst: true,
    });
    expect(getTexts(reviews).indexOf('By a friend')).toBe(44);
  });
});

test.each([1, 2, 3])(
  'friends first lists each review once, in pages of %i',
  async limit => {
    const secondFriend = await server.createUser();
    await reader.put(`/follows/${secondFriend.id}`);
    await saveEntry(friend, production, {
      reviewText: 'Old',
      changedAt: '2026-01-01T00:00:00Z',
    });
    await saveEntry(secondFriend, production, {reviewText: 'New'});
    await insertReviews(server, production, 3);
    const reviews = await fetchAllItems(reader, reviewsPath, {
      friendsFirst: true,
      limit,
    });
    expect(getTexts(reviews)).toEqual([
      'New',
      'Old',
      'Review 1',
      'Review 2',
      'Review 3',
    ]);
  },
);

test('an entry without text is not a review', async () => {
  const entry = await saveEntry(friend, production, {score: 8});
  expect(
    await fetchAllItems(reader, reviewsPath, {friendsFirst: true}),
  ).toEqual([]);
  expect(await reader.get(`/reviews/${entry.id}`)).toMatchObject({
    status: 404,
    body: {code: 'review_not_found'},
  });
});

test('the reviews of an unknown production return 404', async () => {
  expect(
    (await reader.get(`/productions/${randomUUID()}/reviews`)).status,
  ).toBe(404);
});

test('the friends who saw a production are listed with their scores', async () => {
  await saveEntry(friend, production, {score: 9});
  await saveEntry(friend, await server.createProduction(), {score: 2});
  await insertReviews(server, production, 1);
  expect(
    await fetchAllItems(reader, `/productions/${production.id}/friends`),
  ).toMatchObject([{author: {id: friend.id}, score: 9}]);
});

describe('a hidden review', () => {
  let review;

  beforeEach(async () => {
    review = await saveEntry(friend, production, {
      score: 3,
      reviewText: 'Rude',
    });
    await server.query('update log_entries set hidden = true');
  });

  test('is not listed or returned to others', async () => {
    for (const client of [reader, server.guest]) {
      expect(
        await fetchAllItems(client, reviewsPath, {friendsFirst: true}),
      ).toEqual([]);
      expect((await client.get(`/reviews/${review.id}`)).status).toBe(404);
    }
  });

  test('keeps its score, without its text, in the feed and the author’s log', async () => {
    for (const path of ['/feed', `/users/${friend.id}/log`]) {
      expect(await fetchAllItems(reader, path)).toMatchObject([
        {score: 3, reviewText: null},
      ]);
    }
  });

  test('is listed for its author, marked as hidden', async () => {
    expect(await fetchAllItems(friend, reviewsPath)).toMatchObject([
      {reviewText: 'Rude', hidden: true},
    ]);
  });

  test('is listed for an editor', async () => {
    const editor = await server.createUser({role: 'editor'});
    expect(getIds(await fetchAllItems(editor, reviewsPath))).toEqual([
      review.id,
    ]);
  });
});
