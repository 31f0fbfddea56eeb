import {beforeEach, describe, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let user, production, logPath;

beforeEach(async () => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction(),
  ]);
  logPath = `/log/${production.id}`;
});

describe('PUT /log', () => {
  const fields = {score: 9, reviewText: 'Great', seenOn: '2026-12-20'};

  test('changes only the fields that it is sent', async () => {
    await user.put(logPath, fields);
    const {body} = await user.put(logPath, {score: 7});
    expect(body.entry).toMatchObject({...fields, score: 7});
  });

  test('changes nothing when it is sent no fields', async () => {
    const before = await user.put(logPath, fields);
    server.clock.advance(1000);
    expect((await user.put(logPath, {})).body).toEqual(before.body);
  });

  test('dates a new entry today', async () => {
    expect((await user.put(logPath)).body.entry.seenOn).toBe('2027-01-07');
  });

  test('leaves a new entry undated when seenOn is null', async () => {
    expect(
      (await user.put(logPath, {seenOn: null})).body.entry.seenOn,
    ).toBeNull();
  });

  test('accepts 2,000 code points of text', async () => {
    const reviewText = '🎭'.repeat(2000);
    expect((await user.put(logPath, {reviewText})).body.entry.reviewText).toBe(
      reviewText,
    );
  });

  test.each([
    ['a score of 0', {score: 0}],
    ['a score of 11', {score: 11}],
    ['a score of 7.5', {score: 7.5}],
    ['a score sent as text', {score: '8'}],
    ['2,001 code points', {reviewText: '🎭'.repeat(2001)}],
    ['blank text', {reviewText: ' \n '}],
    ['a NUL character', {reviewText: 'a\0b'}],
    ['a date that does not exist', {seenOn: '2026-02-30'}],
    ['a future date', {seenOn: '2027-01-08'}],
    ['an unknown time zone', {timezone: 'Mars/Olympus'}],
  ])('refuses %s', async (_description, body) => {
    expect((await user.put(logPath, body)).status).toBe(400);
  });

  test('refuses in the language of the request', async () => {
    const {body} = await user.put(
      logPath,
      {score: 11},
      {'accept-language': 'es-AR'},
    );
    expect(body).toEqual({
      code: 'invalid_input',
      message: 'El puntaje es un número entero del 1 al 10.',
    });
  });
});

describe('a tap at 02:30 UTC on 8 January, synced a day later', () => {
  const changedAt = '2027-01-08T02:30:00Z';
  const buenosAires = 'America/Argentina/Buenos_Aires';
  beforeEach(() => server.clock.set('2027-01-09T12:00Z'));

  test('is dated 7 January from Buenos Aires', async () => {
    const {body} = await user.put(logPath, {changedAt, timezone: buenosAires});
    expect(body.entry.seenOn).toBe('2027-01-07');
  });

  test.each([
    [buenosAires, 400],
    ['Europe/London', 200],
  ])('that chooses 8 January from %s gets %i', async (timezone, expected) => {
    const {status} = await user.put(logPath, {
      changedAt,
      timezone,
      seenOn: '2027-01-08',
    });
    expect(status).toBe(expected);
  });
});

describe('with an 8 and a review from the user, and a 6 from another', () => {
  beforeEach(async () => {
    await user.put(logPath, {
      score: 8,
      reviewText: 'He dies',
      hasSpoilers: true,
    });
    await (await server.createUser()).put(logPath, {score: 6});
  });

  test('deleting the text clears the spoiler flag and keeps the rating', async () => {
    expect((await user.put(logPath, {reviewText: null})).body).toMatchObject({
      entry: {score: 8, reviewText: null, hasSpoilers: false},
      production: {averageRating: 7, ratingCount: 2, reviewCount: 0},
    });
  });

  test('clearing the rating keeps the entry', async () => {
    expect((await user.put(logPath, {score: null})).body).toMatchObject({
      entry: {score: null, reviewText: 'He dies'},
      production: {averageRating: 6, ratingCount: 1},
    });
  });

  test('removing the entry removes its rating', async () => {
    expect((await user.delete(logPath)).body).toMatchObject({
      entry: null,
      production: {
        averageRating: 6,
        scoreCounts: [0, 0, 0, 0, 0, 1, 0, 0, 0, 0],
      },
    });
  });
});

describe('concurrent ratings', () => {
  test('of 7 from 50 users total 350 over 50', async () => {
    const raters = await server.createUsers(50);
    await Promise.all(raters.map(rater => rater.put(logPath, {score: 7})));
    expect(
      await server.query('select rating_sum, rating_count from productions'),
    ).toEqual([{rating_sum: 350, rating_count: 50}]);
  });

  test('from one user count once', async () => {
    await Promise.all(
      Array.from({length: 20}, (_, index) =>
        user.put(logPath, {score: (index % 10) + 1}),
      ),
    );
    expect(
      (await user.get(`/productions/${production.id}`)).body.ratingCount,
    ).toBe(1);
    expect(await findWrongCounters(server)).toEqual([]);
  });
});

test('GET /me/log pages by date seen, with undated entries last', async () => {
  for (const seenOn of ['2026-05-01', null, '2026-12-20', null]) {
    await user.put(`/log/${(await server.createProduction()).id}`, {seenOn});
  }
  const {body: firstPage} = await user.get('/me/log?limit=3');
  const {body: secondPage} = await user.get(
    `/me/log?limit=3&cursor=${firstPage.nextCursor}`,
  );
  expect(
    [...firstPage.items, ...secondPage.items].map(({seenOn}) => seenOn),
  ).toEqual(['2026-12-20', '2026-05-01', null, null]);
  expect(secondPage.nextCursor).toBeNull();
});
