import {beforeEach, describe, expect, test} from 'vitest';
import {commitDuring} from '../support/concurrentCommit';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
const weeklyRun = {
  closingDate: '2027-01-10',
  slots: [{weekday: 6, time: '19:30'}],
};
let editor, production;

beforeEach(async () => {
  [editor, production] = await Promise.all([
    server.createUser({role: 'editor'}),
    server.createProduction(weeklyRun),
  ]);
});

async function getFirstRecordPath(collection) {
  const {body} = await editor.get(`/editor/${collection}`);
  return `/editor/${collection}/${body.items[0].id}`;
}

test.each([
  ['venues', {name: 'Lyric'}],
  ['works', {title: 'Hamlet'}],
  ['productions', {title: 'Hamlet'}],
  ['schedules', {endsOn: '2027-01-09'}],
])(
  'of two simultaneous saves of one revision in %s, one gets 409',
  async (collection, fields) => {
    const path = await getFirstRecordPath(collection);
    const edit = {...fields, revision: 1};
    const responses = await Promise.all([
      editor.patch(path, edit),
      editor.patch(path, edit),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  },
);

test.each(['venues', 'works', 'productions', 'schedules', 'performances'])(
  'the second page of %s continues the first',
  async collection => {
    await server.createProduction(weeklyRun);
    await server.createProduction({
      title: 'Archive',
      closingDate: '2021-01-01',
    });
    const path = `/editor/${collection}`;
    const {body: fullPage} = await editor.get(path);
    const {body: firstPage} = await editor.get(`${path}?limit=1`);
    const {body: secondPage} = await editor.get(
      `${path}?cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...secondPage.items]).toEqual(fullPage.items);
  },
);

test('a user who is not an editor cannot edit', async () => {
  const user = await server.createUser();
  const response = await user.patch(`/editor/productions/${production.id}`, {
    title: 'Mine',
  });
  expect(response.status).toBe(403);
});

describe('deletion', () => {
  test.each(['venues', 'works'])(
    'one of the %s is deleted only after its productions',
    async collection => {
      const path = await getFirstRecordPath(collection);
      expect((await editor.delete(path)).status).toBe(409);
      await editor.delete(`/editor/productions/${production.id}`);
      expect((await editor.delete(path)).status).toBe(200);
      expect((await editor.get(path)).status).toBe(404);
    },
  );

  test.each(['log', 'watchlist'])(
    'a production in someone’s %s is kept',
    async list => {
      await editor.put(`/${list}/${production.id}`);
      const response = await editor.delete(
        `/editor/productions/${production.id}`,
      );
      expect(response).toMatchObject({
        status: 409,
        body: {code: 'production_in_use'},
      });
    },
  );

  test.each(['log', 'watchlist'])(
    'a %s write that a deletion overtakes gets 404',
    async list => {
      const response = await commitDuring(
        server,
        'delete from productions',
        () => editor.put(`/${list}/${production.id}`),
      );
      expect(response.status).toBe(404);
    },
  );
});
