import {expect, test} from 'vitest';
import {findSession, hashToken} from '../src/accounts/sessions';
import {getCatalogueVersion} from '../src/catalogue/catalogueVersion';
import {getProductionDetail} from '../src/catalogue/productionDetail';
import {setUpTestServer} from './support/setUpTestServer';

// Direct calls always share a batch, which concurrent requests do only by chance.

const server = setUpTestServer();

test('each token of a batch gets its own session', async () => {
  const [first, second] = await server.createUsers(2);
  const tokens = [second.token, 'unknown', first.token, second.token];

  const sessions = await Promise.all(
    tokens.map(token => findSession(server.context, hashToken(token))),
  );

  expect(sessions.map(session => session && session.user.id)).toEqual([
    second.id,
    null,
    first.id,
    second.id,
  ]);
});

test('an unknown production fails no other call of its batch', async () => {
  const hamlet = await server.createProduction({title: 'Hamlet'});
  const yerma = await server.createProduction({title: 'Yerma'});

  const results = await Promise.allSettled(
    [yerma.id, crypto.randomUUID(), hamlet.id].map(id =>
      getProductionDetail(server.context.db, id, server.clock.now()),
    ),
  );

  expect(results).toMatchObject([
    {value: {title: 'Yerma'}},
    {reason: {status: 404}},
    {value: {title: 'Hamlet'}},
  ]);
});

test('a process that stays busy still learns of an edit', async () => {
  async function getLowestVersion() {
    const calls = Array.from({length: 20}, () =>
      getCatalogueVersion(server.context.db),
    );
    return Math.min(...(await Promise.all(calls)));
  }
  const previousVersion = await getLowestVersion();

  await server.createVenue();

  await expect
    .poll(getLowestVersion, {timeout: 10_000})
    .toBeGreaterThan(previousVersion);
});
