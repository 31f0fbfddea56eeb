import {HOUR_MS, MINUTE_MS} from '@bambalina/core/time/durations';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {setUpTestServer} from '../../server/test/support/setUpTestServer';
import {catalogueKeys} from '../../src/services/queryKeys';
import {createErrorResponse} from './support/network';
import {startPhone} from './support/phone';

const server = setUpTestServer();
let user, production, phone;

beforeEach(async () => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction({title: 'Hamlet'}),
  ]);
  phone = await startPhone(server, user);
  return phone.stop;
});

async function fetchScores() {
  return (await user.get('/me/log')).body.items.map(({score}) => score);
}

test('a write is stored before it is sent', async () => {
  let storedAtSend;
  phone.network.interceptWrites(forward => {
    storedAtSend = phone.dumpStorage();
    return forward();
  });

  await phone.saveEntry(production, {reviewText: 'Great'});

  expect(storedAtSend).toContain('Great');
});

test('a write that cannot be stored is rejected and never sent', async () => {
  vi.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(
    new Error('Disk full'),
  );

  await expect(phone.saveEntry(production, {score: 9})).rejects.toThrow(
    'Disk full',
  );
  await phone.flush();

  expect(phone.network.writes).toEqual([]);
});

test('writes are sent in the order of the taps', async () => {
  phone.network.isOnline = false;
  for (const score of [3, 9, 6]) {
    await phone.saveEntry(production, {score});
  }

  phone.network.restore();
  await Promise.all([phone.flush(), phone.flush()]);

  expect(phone.network.writes.map(({body}) => body.score)).toEqual([3, 9, 6]);
});

describe('with 7.0 from two ratings, a 9 given offline before a restart', () => {
  beforeEach(async () => {
    const [first, second] = await server.createUsers(2);
    await first.put(`/log/${production.id}`, {score: 8});
    await second.put(`/log/${production.id}`, {score: 6});
    phone.network.isOnline = false;
    await phone.saveEntry(production, {score: 9});
    await phone.restart();
  });

  test('shows as pending beside the unchanged average', async () => {
    expect(await phone.readDiaryItem(production)).toMatchObject({
      entry: {score: 9},
      isPending: true,
      production: {averageRating: 7, ratingCount: 2},
    });
  });

  test('is cached with 7.7 from three ratings before it leaves the queue', async () => {
    const {stores, queryClient} = phone.services;
    let detailAtLastQueueChange;
    stores.queue.subscribe(() => {
      detailAtLastQueueChange = queryClient.getQueryData(
        catalogueKeys.production(production.id),
      );
    });

    phone.network.restore();
    await phone.flush();

    expect(detailAtLastQueueChange).toMatchObject({
      averageRating: 7.7,
      ratingCount: 3,
    });
    expect(await phone.readDiaryItem(production)).toMatchObject({
      entry: {score: 9},
      isPending: false,
    });
  });
});

const LOGIN_PAGE = {
  headers: {'content-type': 'text/html'},
  body: '<h1>Foyer Wi-Fi</h1>',
};

test.each([
  ['a captive portal’s 200', {...LOGIN_PAGE, status: 200}],
  ['a captive portal’s 401', {...LOGIN_PAGE, status: 401}],
  ['a captive portal’s 403', {...LOGIN_PAGE, status: 403}],
  ['a 429', createErrorResponse(429, {'retry-after': '30'})],
  ['a 500', createErrorResponse(500)],
  ['a closed connection', null],
])(
  'a write that gets %s is kept and sent at the next launch',
  async (_description, response) => {
    phone.network.interceptWrites(() => response);
    await phone.saveEntry(production, {score: 9});

    phone.network.restore();
    await phone.restart();
    await phone.flush();

    expect(await fetchScores()).toEqual([9]);
  },
);

test('a failed write is retried without any user action', async () => {
  phone.network.interceptWrites(() => createErrorResponse(503));
  await phone.saveEntry(production, {score: 9});

  phone.network.restore();

  await expect.poll(phone.listQueuedWrites, {timeout: 30_000}).toEqual([]);
  expect(await fetchScores()).toEqual([9]);
});

test('a retry after a lost response does not overwrite a later rating', async () => {
  phone.network.dropWriteResponses();
  await phone.saveEntry(production, {score: 6});
  server.clock.advance(MINUTE_MS);
  await user.put(`/log/${production.id}`, {score: 9});
  server.clock.advance(MINUTE_MS);

  phone.network.restore();
  await phone.flush();

  expect((await phone.readDiaryItem(production)).entry.score).toBe(9);
});

test('changedAt is the time of the tap on the server’s clock', async () => {
  const fastPhone = await startPhone(server, user, {clockSkewMs: 5 * HOUR_MS});
  onTestFinished(fastPhone.stop);
  fastPhone.network.isOnline = false;
  await fastPhone.saveEntry(production, {score: 6});
  server.clock.advance(HOUR_MS);

  fastPhone.network.restore();
  await fastPhone.flush();

  expect(fastPhone.network.writes).toMatchObject([
    {body: {changedAt: '2027-01-07T19:00:00.000Z'}},
  ]);
});

describe('a refused write', () => {
  beforeEach(() =>
    phone.changeDiary(
      production,
      {kind: 'saveEntry', fields: {reviewText: 'Great', seenOn: '2027-01-08'}},
      {kind: 'addToWatchlist'},
    ),
  );

  test('shows the server’s message', () => {
    expect(phone.services.stores.toast.getState().toast.message).toBe(
      'Hamlet: The date seen can’t be in the future.',
    );
  });

  test('keeps its text as a stored draft', async () => {
    await phone.restart();
    expect(phone.services.stores.drafts.getState().drafts).toMatchObject([
      {
        userId: user.id,
        productionId: production.id,
        fields: {reviewText: 'Great'},
      },
    ]);
  });

  test('is dropped, and the next write is sent', async () => {
    expect(await phone.readDiaryItem(production)).toMatchObject({
      entry: null,
      watchlistAddedAt: expect.any(Number),
      isPending: false,
    });
  });
});
