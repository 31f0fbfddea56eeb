import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {addPasskey} from '../support/authenticator';
import {findWrongCounters} from '../support/counters';
import {setAvatar} from '../support/images';
import {findTablesContaining} from '../support/searchDatabase';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

async function expectSuccess(...requests) {
  const responses = await Promise.all(requests);
  expect(
    responses.filter(({status}) => status !== 200).map(({body}) => body),
  ).toEqual([]);
}

/** `author` reviews the production; `reader` likes the review and follows them. */
async function createLikedReview(production, author, reader) {
  const {body} = await author.put(`/log/${production.id}`, {
    score: 8,
    reviewText: `Review by ${author.handle}`,
  });
  await expectSuccess(
    reader.put(`/reviews/${body.entry.id}/like`),
    reader.put(`/follows/${author.id}`),
  );
  return body.entry;
}

/** Gives `user` a row in every table that can hold one. */
async function createBusyAccount() {
  const [user, friend, stranger, production, savedProduction] =
    await Promise.all([
      server.createUser({handle: 'ines_fila3'}),
      server.createUser({handle: 'tomas'}),
      server.createUser({handle: 'stranger'}),
      server.createProduction({title: 'Hamlet'}),
      server.createProduction({title: 'Carmen'}),
    ]);
  const ownReview = await createLikedReview(production, user, friend);
  const friendReview = await createLikedReview(production, friend, user);
  await expectSuccess(
    user.put(`/watchlist/${savedProduction.id}`),
    user.put(`/visits/${randomUUID()}`, {
      productionId: production.id,
      seenOn: '2026-12-20',
      note: 'Row F',
    }),
    user.put('/me/top-five', {productionIds: [production.id]}),
    user.put('/me/push-token', {token: 'push-token', platform: 'ios'}),
    user.put(`/blocks/${stranger.id}`),
    user.post(`/reviews/${friendReview.id}/reports`, {reason: 'Spam'}),
    friend.post(`/reviews/${ownReview.id}/reports`, {reason: 'Rude'}),
    server.guest.post('/auth/code', {email: user.email}),
    setAvatar(user),
    addPasskey(user),
  );
  return {user, friend, production};
}

describe('deleting a busy account', () => {
  test('leaves its ids, address and texts in no table', async () => {
    const {user} = await createBusyAccount();
    const [account] = await server.query(
      'select id from accounts where email = $1',
      [user.email],
    );
    expect(await findTablesContaining(server, user.id)).toContain(
      'public.reports',
    );
    await expectSuccess(user.delete('/me'));
    for (const text of [user.id, account.id, user.email, user.handle]) {
      expect(await findTablesContaining(server, text)).toEqual([]);
    }
  });

  test('deletes its avatar and its unused sign-in code', async () => {
    const {user} = await createBusyAccount();
    await user.delete('/me');
    expect(
      await server.query(
        'select from images union all select from email_codes',
      ),
    ).toEqual([]);
  });

  test('leaves every counter equal to a recount', async () => {
    const {user, production} = await createBusyAccount();
    await user.delete('/me');
    expect(await findWrongCounters(server)).toEqual([]);
    expect(
      (await server.guest.get(`/productions/${production.id}`)).body
        .ratingCount,
    ).toBe(1);
  });

  test('keeps the reports that it filed, without a reporter', async () => {
    const {user} = await createBusyAccount();
    await user.delete('/me');
    expect(
      await server.query('select reason, reporter_id from reports'),
    ).toEqual([{reason: 'Spam', reporter_id: null}]);
  });
});

test('the address of a deleted account gets a new id', async () => {
  const user = await server.createUser({handle: 'ana'});
  await user.delete('/me');
  const newUser = await server.createUser({handle: 'ana'});
  expect(newUser.email).toBe(user.email);
  expect(newUser.id).not.toBe(user.id);
});

test('an account without a profile can be deleted', async () => {
  const account = await server.signIn('new@example.com');
  await account.delete('/me');
  expect(await findTablesContaining(server, 'new@example.com')).toEqual([]);
});

test('totals hold when users who like each other’s reviews delete their accounts while others rate', async () => {
  const productions = await Promise.all([
    server.createProduction(),
    server.createProduction(),
  ]);
  const groups = await Promise.all(
    Array.from({length: 5}, () => server.createUsers(3)),
  );
  for (const [first, second] of groups) {
    await createLikedReview(productions[0], first, second);
    await createLikedReview(productions[1], second, first);
  }

  await expectSuccess(
    ...groups.flatMap(([first, second, third]) => [
      first.delete('/me'),
      second.delete('/me'),
      ...productions.map(({id}) => third.put(`/log/${id}`, {score: 7})),
    ]),
  );

  expect(await findWrongCounters(server)).toEqual([]);
});

describe('the data download', () => {
  test('holds everything stored about the user', async () => {
    const {user} = await createBusyAccount();
    expect((await user.get('/me/data')).body).toMatchObject({
      version: 1,
      exportedAt: '2027-01-07T19:00:00.000Z',
      account: {email: user.email},
      profile: {id: user.id, handle: 'ines_fila3', notifyOnLike: true},
      avatar: expect.stringMatching(/^data:image\/jpeg;base64,/),
      logEntries: [
        {title: 'Hamlet', score: 8, reviewText: 'Review by ines_fila3'},
      ],
      visits: expect.arrayContaining([
        expect.objectContaining({note: 'Row F'}),
      ]),
      watchlist: [{title: 'Carmen'}],
      topFive: [{title: 'Hamlet', position: 1}],
      following: [{handle: 'tomas'}],
      followers: [{handle: 'tomas'}],
      blocks: [{handle: 'stranger'}],
      likes: [{logEntryId: expect.any(String)}],
      notificationsReceived: [{actor: 'tomas'}, {actor: 'tomas'}],
      notificationsSent: [{recipient: 'tomas'}, {recipient: 'tomas'}],
      reportsFiled: [{reason: 'Spam'}],
      reportsReceived: [{reportedText: 'Review by ines_fila3'}],
      pushDevices: [{platform: 'ios'}],
      sessions: [{lastUsedAt: expect.any(String)}],
      passkeys: [{lastUsedAt: null}],
    });
  });

  test('holds no other user’s address, id or report', async () => {
    const {user, friend} = await createBusyAccount();
    const download = (await user.get('/me/data')).bytes.toString();
    for (const text of [friend.email, friend.id, '"Rude"']) {
      expect(download).not.toContain(text);
    }
  });
});
