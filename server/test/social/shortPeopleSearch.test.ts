import {beforeAll, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems} from '../support/social';

const server = setUpTestServer({keepsData: true});

// More users than the search reads in handle order before it uses the name index.
beforeAll(() =>
  server.query(`
    with new_accounts as (
      insert into accounts (email, created_at)
      select number || '@example.com', now() from generate_series(1001, 3500) as number
      returning id, left(email, 4)::integer as number
    )
    insert into users (account_id, handle, display_name, folded_name, language, created_at)
    select id, 'user_' || number, name, name, 'en', now() from new_accounts, lateral (
      select case when number % 700 = 0 then 'zoe' when number % 10 = 0 then 'ana' else 'luis' end
    ) as names(name)`),
);

test.each([
  ['a', 'ana', 100],
  ['zo', 'zoe', 2],
])('"%s" pages through every %s once, by handle', async (q, name, limit) => {
  const expectedUsers = await server.query(
    `select handle from users where folded_name = '${name}' order by handle`,
  );
  expect(expectedUsers.length).toBeGreaterThan(limit);
  expect(await fetchAllItems(server.guest, '/users', {q, limit})).toMatchObject(
    expectedUsers,
  );
});
