import {beforeEach, describe, expect, test} from 'vitest';
import {loadCards} from '../../src/catalogue/cardCache';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let production, viewer, friend;

beforeEach(async () => {
  production = await server.createProduction({
    title: 'Hamlet',
    closingDate: '2027-01-10',
  });
  [viewer, friend] = await server.createUsers(2);
  await viewer.put(`/follows/${friend.id}`);
  await viewer.put(`/log/${production.id}`, {score: 6});
  await friend.put(`/log/${production.id}`, {score: 8});
});

describe.each([
  ['/feed', body => body.items[0].production],
  ['/me/log', body => body.items[0].production],
  ['/search?q=hamlet', body => body.productions[0]],
])('a card that %s has already served', (path, selectCard) => {
  const getCard = async () => selectCard((await viewer.get(path)).body);

  beforeEach(async () => {
    await getCard();
  });

  test.each([
    [`update productions set runtime_min = 95`, {runtimeMin: 95}],
    [`update venues set name = 'Globe'`, {venue: {name: 'Globe'}}],
    [`update works set genres = '{opera}'`, {genres: ['opera']}],
  ])('shows "%s" at once', async (statement, expected) => {
    await server.query(statement);
    expect(await getCard()).toMatchObject(expected);
  });

  test('shows a changed rating at once', async () => {
    await friend.put(`/log/${production.id}`, {score: 9});
    expect(await getCard()).toMatchObject({averageRating: 7.5, ratingCount: 2});
  });

  test('closes when its closing date ends', async () => {
    server.clock.set('2027-01-11T00:00Z');
    expect((await getCard()).status).toBe('closed');
  });
});

test('a production deleted after its reference was read has no card', async () => {
  const cards = await loadCards(
    server.context.db,
    [
      [crypto.randomUUID(), 1, 0, 0],
      [production.id, 1, 14, 2],
    ],
    server.clock.now(),
  );
  expect([...cards.values()]).toMatchObject([{title: 'Hamlet'}]);
});
