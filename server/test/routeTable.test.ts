import {routes} from '@bambalina/core/api/routes';
import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {buildRequests, listStoredIds} from './support/routeRequests';
import {setUpTestServer} from './support/setUpTestServer';
import {saveEntry} from './support/social';

// Without these settings, the app association routes return 404.
const server = setUpTestServer({
  variables: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
});

const HIDDEN_TEXT = 'Text that an editor has hidden';
const VISIT_NOTE = 'A private note on a visit';

/** Matches the production's title, its venue's name and the owner's handle. */
const SEARCH_TEXT = 'hamlet';
const SAMPLE_VALUES = [SEARCH_TEXT, 'WE', '2027-01', '2027-01-07', '2027', []];

// Reads come first and deletions last, so that most requests find their records.
const sortedRoutes = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'].flatMap(method =>
  Object.values(routes).filter(route => route.method === method),
);
const readRoutes = sortedRoutes.filter(({method}) => method === 'GET');

function callRoute(client, route, candidates) {
  return Promise.all(
    buildRequests(route, candidates).map(async ({method, url, body}) => {
      const {status, bytes} = await client.request(method, url, body);
      return {request: `${method} ${url}`, status, text: bytes.toString()};
    }),
  );
}

describe('the route table', () => {
  test('reserves every path under /editor for editors', () => {
    const editorRoutes = sortedRoutes.filter(({path}) =>
      path.startsWith('/editor'),
    );
    expect(editorRoutes.filter(({access}) => access !== 'editor')).toEqual([]);
  });

  test('opens to guests only sign-in and reads outside /me', () => {
    const guestRoutes = sortedRoutes.filter(
      ({access, path}) =>
        ['public', 'optional'].includes(access) && !path.startsWith('/auth/'),
    );
    expect(
      guestRoutes.filter(
        ({method, path}) => method !== 'GET' || path.startsWith('/me'),
      ),
    ).toEqual([]);
  });
});

test.each([
  {
    caller: 'a guest',
    createClient: () => server.guest,
    closedLevels: ['session', 'user', 'editor'],
    expectedStatus: 401,
  },
  {
    caller: 'an account with no profile',
    createClient: () => server.signIn('new@example.com'),
    closedLevels: ['user', 'editor'],
    expectedStatus: 403,
  },
  {
    caller: 'a user',
    createClient: () => server.createUser(),
    closedLevels: ['editor'],
    expectedStatus: 403,
  },
])(
  'every route that is closed to $caller returns $expectedStatus',
  async ({createClient, closedLevels, expectedStatus}) => {
    const client = await createClient();
    for (const {method, path, access} of sortedRoutes) {
      if (closedLevels.includes(access)) {
        const {status} = await client.request(
          method,
          path.replace(/:\w+/g, randomUUID()),
        );
        expect.soft(status, `${method} ${path}`).toBe(expectedStatus);
      }
    }
  },
);

describe('with another person’s private data stored', () => {
  let owner, clients, production, candidates;

  async function createOwnerReviews() {
    const hiddenReview = await saveEntry(owner, production, {
      score: 2,
      reviewText: HIDDEN_TEXT,
    });
    const otherVersion = await server.createProduction({
      work: production.work,
      venue: production.venue,
    });
    await saveEntry(owner, otherVersion, {reviewText: 'A public review'});
    await clients.user.post(`/reviews/${hiddenReview.id}/reports`, {
      reason: 'spam',
    });
    const {body: cases} = await clients.editor.get('/editor/reports');
    await clients.editor.put(`/editor/reports/${cases.items[0].id}`, {
      status: 'upheld',
    });
  }

  async function uploadOwnerAvatar() {
    const image = sharp({
      create: {width: 8, height: 8, channels: 3, background: 'red'},
    });
    const form = new FormData();
    form.append('file', new Blob([await image.png().toBuffer()]), 'avatar.png');
    await owner.put('/me/avatar', form);
  }

  beforeEach(async () => {
    clients = {guest: server.guest};
    [owner, clients.user, clients.editor] = await Promise.all([
      server.createUser({handle: 'hamlet_fan'}),
      server.createUser(),
      server.createUser({role: 'editor'}),
    ]);
    production = await server.createProduction({
      title: 'Hamlet',
      venue: await server.createVenue({name: 'Hamlet Hall'}),
      slots: [{weekday: 4, time: '19:30'}],
    });
    for (const client of [clients.user, clients.editor]) {
      await client.put(`/follows/${owner.id}`);
      await owner.put(`/follows/${client.id}`);
    }
    await createOwnerReviews();
    await uploadOwnerAvatar();
    await owner.put('/me/top-five', {productionIds: [production.id]});
    await owner.put(`/visits/${randomUUID()}`, {
      productionId: production.id,
      seenOn: '2027-01-01',
      note: VISIT_NOTE,
    });
    candidates = [...SAMPLE_VALUES, ...(await listStoredIds(server))];
  });

  async function callReadRoutes(client) {
    const responses = [];
    for (const route of readRoutes) {
      responses.push(...(await callRoute(client, route, candidates)));
    }
    return responses;
  }

  test('every read route returns a record to an editor', async () => {
    for (const route of readRoutes) {
      const responses = await callRoute(clients.editor, route, candidates);
      expect
        .soft(
          responses.map(({status}) => status),
          route.path,
        )
        .toContain(200);
    }
  });

  test('the read routes return the private data to its owner', async () => {
    const allText = (await callReadRoutes(owner)).map(({text}) => text).join();
    for (const secret of [owner.email, VISIT_NOTE, HIDDEN_TEXT]) {
      expect(allText).toContain(secret);
    }
  });

  describe.each(['guest', 'user', 'editor'])('for the %s', role => {
    test('no response holds an e-mail address, a visit note or withheld text', async () => {
      let client = clients[role];
      const secrets = [owner, clients.user, clients.editor]
        .filter(person => person !== client)
        .map(({email}) => email)
        .concat(VISIT_NOTE, role === 'editor' ? [] : HIDDEN_TEXT);
      for (const route of sortedRoutes) {
        for (const {request, status, text} of await callRoute(
          client,
          route,
          candidates,
        )) {
          expect.soft(status, request).toBeLessThan(500);
          expect
            .soft(
              secrets.filter(secret => text.includes(secret)),
              request,
            )
            .toEqual([]);
        }
        // Signing out and deleting the account end the session.
        if (role !== 'guest' && (await client.get('/me')).status === 401) {
          client = await server.createUser({role});
        }
      }
    });

    test('no response changes with the other person’s watchlist', async () => {
      const responsesBefore = await callReadRoutes(clients[role]);
      await owner.put(`/watchlist/${production.id}`);
      expect((await owner.get('/me/watchlist')).body.items).toHaveLength(1);
      expect(await callReadRoutes(clients[role])).toEqual(responsesBefore);
    });
  });
});
