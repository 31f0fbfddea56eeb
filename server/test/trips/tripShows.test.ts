import {beforeEach, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {getIds} from '../support/social';

const server = setUpTestServer();

let user;

beforeEach(async () => {
  user = await server.createUser();
});

function fetchShows(productions, startDate, endDate) {
  return user.post('/trips/performances', {
    market: 'BUE',
    startDate,
    endDate,
    productionIds: getIds(productions),
  });
}

test('returns the requested productions of the market, with their ticket links', async () => {
  const ticketUrl = 'https://example.com/hamlet';
  const [hamlet, londonProduction] = await Promise.all([
    server.createProduction({market: 'BUE', ticketUrl}),
    server.createProduction({market: 'WE'}),
    server.createProduction({market: 'BUE'}),
  ]);
  const {body} = await fetchShows(
    [hamlet, londonProduction],
    '2027-02-01',
    '2027-02-01',
  );
  expect(body.items).toMatchObject([
    {production: {id: hamlet.id}, ticketUrl, performances: []},
  ]);
});

test('a trip runs from 05:00 on its first day to 05:00 after its last, at the venue', async () => {
  const startsAt = [
    '02-05T04:59',
    '02-05T05:00',
    '02-08T04:59',
    '02-08T05:00',
  ].map(time => `2027-${time}:00-03:00`);
  const production = await server.createProduction({market: 'BUE', startsAt});
  const {body} = await fetchShows([production], '2027-02-05', '2027-02-07');
  expect(body.items[0].performances).toMatchObject([
    {startsAt: startsAt[1]},
    {startsAt: startsAt[2]},
  ]);
});

test('returns a weekly repeat 26 weeks ahead', async () => {
  const production = await server.createProduction({
    market: 'BUE',
    slots: [{weekday: 4, time: '20:30'}],
  });
  const {body} = await fetchShows([production], '2027-07-02', '2027-07-08');
  expect(body.items[0].performances).toMatchObject([
    {startsAt: '2027-07-08T20:30:00-03:00', isCancelled: false},
  ]);
});

test('marks a cancelled performance', async () => {
  const production = await server.createProduction({
    market: 'BUE',
    startsAt: ['2027-02-05T23:30Z'],
  });
  await server.query('update performances set cancelled = true');
  const {body} = await fetchShows([production], '2027-02-05', '2027-02-05');
  expect(body.items[0].performances).toMatchObject([{isCancelled: true}]);
});

test.each([
  ['2027-02-01', '2027-02-14', 200],
  ['2027-02-01', '2027-02-15', 400],
  ['2027-02-02', '2027-02-01', 400],
  ['2027-02-27', '2027-02-30', 400],
  ['1000-01-01', '1000-01-01', 200],
  ['9999-12-31', '9999-12-31', 200],
])(
  'a trip from %s to %s returns %i',
  async (startDate, endDate, expectedStatus) => {
    const {status} = await fetchShows([], startDate, endDate);
    expect(status).toBe(expectedStatus);
  },
);
