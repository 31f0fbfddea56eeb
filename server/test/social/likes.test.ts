import {beforeEach, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {setUpTestServer} from '../support/setUpTestServer';
import {saveEntry} from '../support/social';

const server = setUpTestServer();
let author, reader, production, review, likePath;

beforeEach(async () => {
  [author, reader] = await server.createUsers(2);
  production = await server.createProduction();
  review = await saveEntry(author, production, {score: 8, reviewText: 'Great'});
  likePath = `/reviews/${review.id}/like`;
});

function listNotifications() {
  return server.query(
    'select type, recipient_id, log_entry_id from notifications',
  );
}

test('everyone sees a like’s count, and only its user sees it as theirs', async () => {
  await reader.put(likePath);
  const reviewPath = `/reviews/${review.id}`;
  expect((await reader.get(reviewPath)).body).toMatchObject({
    liked: true,
    likeCount: 1,
  });
  expect((await server.guest.get(reviewPath)).body).toMatchObject({
    liked: false,
    likeCount: 1,
  });
});

test('ten simultaneous likes count and notify once', async () => {
  const responses = await Promise.all(
    Array.from({length: 10}, () => reader.put(likePath)),
  );
  expect(responses.map(({body}) => body)).toEqual(
    Array(10).fill({liked: true, likeCount: 1}),
  );
  expect(await listNotifications()).toEqual([
    {type: 'like', recipient_id: author.id, log_entry_id: review.id},
  ]);
});

test('a repeated unlike has no further effect', async () => {
  await reader.put(likePath);
  const responses = [
    await reader.delete(likePath),
    await reader.delete(likePath),
  ];
  expect(responses.map(({body}) => body)).toEqual(
    Array(2).fill({liked: false, likeCount: 0}),
  );
});

test('an unlike keeps its notification, and a new like adds another', async () => {
  await reader.put(likePath);
  await reader.delete(likePath);
  await reader.put(likePath);
  expect(await listNotifications()).toHaveLength(2);
});

test('a user cannot like their own review', async () => {
  expect((await author.put(likePath)).status).toBe(400);
});

test('an entry without text cannot be liked', async () => {
  await saveEntry(author, production, {reviewText: null});
  expect((await reader.put(likePath)).status).toBe(404);
});

test('a hidden review cannot be liked', async () => {
  await server.query('update log_entries set hidden = true');
  expect((await reader.put(likePath)).status).toBe(404);
});

test('a suspended account cannot like', async () => {
  await server.query('update users set suspended = true where id = $1', [
    reader.id,
  ]);
  expect(await reader.put(likePath)).toMatchObject({
    status: 403,
    body: {code: 'suspended'},
  });
});

test('likes that race with the entry’s removal cause no server error', async () => {
  const responses = await Promise.all([
    reader.put(likePath),
    reader.delete(likePath),
    author.delete(`/log/${production.id}`),
    reader.put(likePath),
  ]);
  expect(responses.filter(({status}) => status >= 500)).toEqual([]);
  expect(await findWrongCounters(server)).toEqual([]);
});
