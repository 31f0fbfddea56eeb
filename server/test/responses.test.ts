import {beforeAll, expect, test} from 'vitest';
import {setUpTestServer} from './support/setUpTestServer';
import {fetchAllItems} from './support/social';

const ENTRY_COUNT = 205;

const server = setUpTestServer({keepsData: true});
let user;

beforeAll(async () => {
  user = await server.createUser({displayName: 'Año 🎭'});
  const {venue, work} = await server.createProduction();
  await Promise.all(
    Array.from({length: ENTRY_COUNT - 1}, () =>
      server.createProduction({venue, work}),
    ),
  );
  await server.query(
    `insert into log_entries (user_id, production_id, activity_at, created_at, updated_at)
    select '${user.id}', id, now(), now(), now() from productions`,
  );
});

test.each([101, 200, 2000])(
  'pages of %i entries hold the same items as short pages',
  async limit => {
    const expectedItems = await fetchAllItems(user, '/me/log', {limit: 100});
    expect(expectedItems).toHaveLength(ENTRY_COUNT);
    expect(await fetchAllItems(user, '/me/log', {limit})).toEqual(
      expectedItems,
    );
  },
);

test('a long page is the same without compression', async () => {
  const path = '/me/log?limit=2000';
  const compressed = await user.get(path);
  const response = await user.get(path, {'accept-encoding': 'identity'});
  expect(response.body).toEqual(compressed.body);
});

test.each(['/search?q=production', '/privacy'])(
  '%s answers 304 to its ETag',
  async path => {
    const {headers} = await server.guest.get(path);
    const response = await server.guest.get(path, {
      'if-none-match': headers.get('etag'),
    });
    expect(response.status).toBe(304);
  },
);

test.each(['/listings?market=WE', '/me', '/unknown'])(
  'a browser may neither sniff nor frame the response to %s',
  async path => {
    const {headers} = await server.guest.get(path);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toBe(
      "default-src 'none';frame-ancestors 'none'",
    );
  },
);
