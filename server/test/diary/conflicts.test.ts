import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const EARLIER = '2027-01-07T18:00:00Z';
const LATER = '2027-01-07T18:30:00Z';

const server = setUpTestServer();
let user, production, logPath, watchlistPath;

beforeEach(async () => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction(),
  ]);
  logPath = `/log/${production.id}`;
  watchlistPath = `/watchlist/${production.id}`;
});

async function listWatchlistIds() {
  const {body} = await user.get('/me/watchlist');
  return body.items.map(item => item.production.id);
}

describe('a rating of 6 that arrives after a later write', () => {
  const sendEarlierRating = () =>
    user.put(logPath, {score: 6, changedAt: EARLIER});

  test('loses to a later rating, and still gets 200 with the current state', async () => {
    await user.put(logPath, {score: 9, changedAt: LATER});
    expect(await sendEarlierRating()).toMatchObject({
      status: 200,
      body: {entry: {score: 9}, production: {averageRating: 9}},
    });
  });

  test('is kept beside later text', async () => {
    await user.put(logPath, {reviewText: 'Great', changedAt: LATER});
    expect((await sendEarlierRating()).body.entry).toMatchObject({
      score: 6,
      reviewText: 'Great',
    });
  });

  test('does not restore an entry removed later', async () => {
    await user.delete(`${logPath}?changedAt=${LATER}`);
    expect((await sendEarlierRating()).body.entry).toBeNull();
  });
});

test('a removal clears only what is older than itself', async () => {
  await user.put(logPath, {
    reviewText: 'Great',
    changedAt: '2027-01-07T17:00:00Z',
  });
  await user.put(logPath, {score: 9, changedAt: LATER});
  const {body} = await user.delete(`${logPath}?changedAt=${EARLIER}`);
  expect(body.entry).toMatchObject({score: 9, reviewText: null});
});

test('a defaulted date never beats a chosen one', async () => {
  await user.put(logPath, {changedAt: LATER});
  const {body} = await user.put(logPath, {
    seenOn: '2026-12-20',
    changedAt: EARLIER,
  });
  expect(body.entry.seenOn).toBe('2026-12-20');
});

test('a changedAt in the future is capped at now', async () => {
  await user.put(logPath, {score: 2, changedAt: '2030-01-01T00:00:00Z'});
  server.clock.advance(1000);
  expect((await user.put(logPath, {score: 9})).body.entry.score).toBe(9);
});

describe('the watchlist', () => {
  test('loses a production at its first rating', async () => {
    await user.put(watchlistPath);
    await user.put(logPath, {score: 8});
    expect(await listWatchlistIds()).toEqual([]);
  });

  test('keeps a seen production that was saved again when its score changes', async () => {
    await user.put(logPath, {score: 8});
    await user.put(watchlistPath);
    await user.put(logPath, {score: 9});
    expect(await listWatchlistIds()).toEqual([production.id]);
  });

  test('ignores a save that arrives after a later Mark as seen', async () => {
    await user.put(logPath, {changedAt: LATER});
    await user.put(watchlistPath, {changedAt: EARLIER});
    expect(await listWatchlistIds()).toEqual([]);
  });
});

describe('rows that were inserted without clocks', () => {
  const fields = {score: 8, reviewText: 'Great', seenOn: '2026-12-20'};

  beforeEach(async () => {
    await user.put(logPath, {...fields, changedAt: EARLIER});
    await user.put(watchlistPath, {changedAt: LATER});
    await server.query('delete from diary_clocks');
  });

  test('keep the entry through a watchlist write', async () => {
    expect((await user.delete(watchlistPath)).body.entry).toMatchObject(fields);
  });

  test('keep the date and the watchlist through a new score', async () => {
    const {body} = await user.put(logPath, {score: 9});
    expect(body.entry).toMatchObject({...fields, score: 9});
    expect(await listWatchlistIds()).toEqual([production.id]);
  });
});
