import {beforeEach, expect, test} from 'vitest';
import {runTransaction} from '../../src/database/transaction';
import {setUpTestServer} from '../support/setUpTestServer';

const LISTING_PATH = '/listings?market=WE';

const server = setUpTestServer();
let production, firstResponse;

async function getCard() {
  return (await server.guest.get(LISTING_PATH)).body.items[0];
}

beforeEach(async () => {
  production = await server.createProduction({startsAt: ['2027-01-09T19:30Z']});
  firstResponse = await server.guest.get(LISTING_PATH);
});

test.each([
  [`update productions set title = 'Renamed'`, {title: 'Renamed'}],
  [`update venues set area = 'Strand'`, {venue: {area: 'Strand'}}],
  [`update works set genres = '{opera}'`, {genres: ['opera']}],
  ['update performances set cancelled = true', {localStartTimes: []}],
])(
  '"%s" from outside the process shows at once',
  async (statement, expected) => {
    await server.query(statement);
    expect(await getCard()).toMatchObject(expected);
  },
);

test('a deleted production drops out at once', async () => {
  await server.query('delete from productions');
  expect(await getCard()).toBeUndefined();
});

test('an edit that commits after a later one still shows', async () => {
  await runTransaction(server.context.db, async tx => {
    await tx.execute(`update works set genres = '{opera}'`);
    await server.query(`update venues set area = 'Strand'`);
    await getCard();
  });
  expect((await getCard()).genres).toEqual(['opera']);
});

test('a rating shows although the clock does not advance', async () => {
  const user = await server.createUser();
  await user.put(`/log/${production.id}`, {score: 8});
  await expect
    .poll(getCard, {timeout: 10_000})
    .toMatchObject({averageRating: 8, ratingCount: 1});
});

test('a rating that commits after a later one has shown still shows', async () => {
  const other = await server.createProduction({title: 'Yerma'});
  const user = await server.createUser();
  const listRatingCounts = async () =>
    (await server.guest.get(LISTING_PATH)).body.items.map(
      card => card.ratingCount,
    );
  await listRatingCounts();

  await runTransaction(server.context.db, async tx => {
    await tx.execute(
      `update productions set rating_sum = 9, rating_count = 1 where id = '${production.id}'`,
    );
    await user.put(`/log/${other.id}`, {score: 8});
    await expect.poll(listRatingCounts, {timeout: 10_000}).toEqual([0, 1]);
  });

  await expect.poll(listRatingCounts, {timeout: 10_000}).toEqual([1, 1]);
});

test('an unchanged listing answers 304 to its ETag', async () => {
  server.clock.set('2027-01-07T20:00Z');
  const headers = {'if-none-match': firstResponse.headers.get('etag')};
  expect((await server.guest.get(LISTING_PATH, headers)).status).toBe(304);
});

test('a changed listing answers 200 to its previous ETag', async () => {
  await server.createProduction();
  const headers = {'if-none-match': firstResponse.headers.get('etag')};
  expect((await server.guest.get(LISTING_PATH, headers)).status).toBe(200);
});

test('a listing is gzipped only for a client that accepts it', async () => {
  const response = await server.guest.get(LISTING_PATH, {
    'accept-encoding': 'identity',
  });
  expect(firstResponse.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('content-encoding')).toBeNull();
  expect(response.body).toEqual(firstResponse.body);
});
