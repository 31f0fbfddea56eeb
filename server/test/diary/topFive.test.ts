import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {getIds} from '../support/social';

const server = setUpTestServer();
let user, seenIds;

beforeEach(async () => {
  const work = await server.createWork({title: 'Hamlet'});
  user = await server.createUser();
  seenIds = getIds(
    await Promise.all(
      Array.from({length: 6}, () =>
        server.createProduction({title: 'Hamlet', work}),
      ),
    ),
  );
  await Promise.all(seenIds.map(id => user.put(`/log/${id}`, {score: 8})));
});

function replaceTopFive(productionIds) {
  return user.put('/me/top-five', {productionIds});
}

async function fetchTopFiveIds() {
  return getIds((await server.guest.get(`/users/${user.id}`)).body.topFive);
}

test('five versions of one work are separate entries, in the order sent', async () => {
  await replaceTopFive(seenIds.slice(0, 2));
  const expectedIds = seenIds.slice(0, 5).reverse();
  await replaceTopFive(expectedIds);
  expect(await fetchTopFiveIds()).toEqual(expectedIds);
});

test('an empty list clears the Top 5', async () => {
  await replaceTopFive(seenIds.slice(0, 2));
  await replaceTopFive([]);
  expect(await fetchTopFiveIds()).toEqual([]);
});

test.each([
  ['a sixth production', () => seenIds],
  ['a duplicate in another case', () => [seenIds[1], seenIds[1].toUpperCase()]],
  ['an unseen production', async () => [(await server.createProduction()).id]],
  ['an unknown production', () => [randomUUID()]],
])('%s is refused and changes nothing', async (_description, buildIds) => {
  await replaceTopFive([seenIds[0]]);
  expect((await replaceTopFive(await buildIds())).status).toBe(400);
  expect(await fetchTopFiveIds()).toEqual([seenIds[0]]);
});

test('removing an entry closes the gap in the positions', async () => {
  const [firstId, secondId, thirdId] = seenIds;
  await replaceTopFive([firstId, secondId, thirdId]);

  await user.delete(`/log/${secondId}`);

  expect(
    await server.query(
      'select position, production_id from top_five_items order by position',
    ),
  ).toEqual([
    {position: 1, production_id: firstId},
    {position: 2, production_id: thirdId},
  ]);
});

test('clearing a rating keeps the production in the Top 5', async () => {
  await replaceTopFive([seenIds[0]]);
  await user.put(`/log/${seenIds[0]}`, {score: null});
  expect(await fetchTopFiveIds()).toEqual([seenIds[0]]);
});
