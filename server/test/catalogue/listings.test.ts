import {describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

const SUNDAY_MATINEE = [{weekday: 7, time: '15:00'}];

async function listTitles(query) {
  const {body} = await server.guest.get(`/listings?${query}`);
  return body.items.map(({title}) => title);
}

describe('content', () => {
  test('a card has its venue, rating and local start times', async () => {
    const {id, venue} = await server.createProduction({
      market: 'BUE',
      ratingSum: 141,
      ratingCount: 20,
      startsAt: ['2027-01-10T23:30Z'],
    });
    expect((await server.guest.get('/listings?market=BUE')).body).toMatchObject(
      {
        items: [
          {
            id,
            status: 'running',
            averageRating: 7.1,
            ratingCount: 20,
            venue: {id: venue.id, name: venue.name, market: 'BUE'},
            localStartTimes: ['2027-01-10T20:30'],
          },
        ],
        nextCursor: null,
        utcOffsets: [{minutes: -180, until: null}],
      },
    );
  });

  test('another market’s productions are absent', async () => {
    await server.createProduction({market: 'BWY'});
    expect(await listTitles('market=WE')).toEqual([]);
  });

  test.each([
    ['1985-10-08', 1],
    ['2027-03-08', 1],
    ['2027-03-09', 0],
  ])('an opening on %s gives %i cards', async (openingDate, cardCount) => {
    await server.createProduction({openingDate});
    expect(await listTitles('market=WE')).toHaveLength(cardCount);
  });

  test.each([
    ['WE', '2027-01-11T00:00Z'],
    ['BUE', '2027-01-11T03:00Z'],
    ['BWY', '2027-01-11T05:00Z'],
  ])(
    'a %s run that ends on 10 January drops out at %s',
    async (market, instant) => {
      await server.createProduction({market, closingDate: '2027-01-10'});
      server.clock.set(instant);
      server.clock.advance(-1);
      expect(await listTitles(`market=${market}`)).toHaveLength(1);
      server.clock.advance(1);
      expect(await listTitles(`market=${market}`)).toHaveLength(0);
    },
  );

  test('a card with nothing in 28 days has its first later performance', async () => {
    await server.createProduction({
      startsAt: ['2027-02-20T19:30Z', '2027-02-21T19:30Z'],
    });
    const {body} = await server.guest.get('/listings?market=WE');
    expect(body.items[0].localStartTimes).toEqual(['2027-02-20T19:30']);
  });

  test('start times keep their local hour across a clock change', async () => {
    server.clock.set('2027-03-25T12:00Z');
    await server.createProduction({
      startsAt: ['2027-03-27T19:30Z', '2027-04-03T18:30Z'],
    });
    const {body} = await server.guest.get('/listings?market=WE');
    expect(body.items[0].localStartTimes).toEqual([
      '2027-03-27T19:30',
      '2027-04-03T19:30',
    ]);
  });
});

describe('filters', () => {
  test('genres combine with OR', async () => {
    for (const genre of ['drama', 'musical', 'comedy']) {
      await server.createProduction({title: genre, genres: [genre]});
    }
    expect(await listTitles('market=WE&genres=drama,musical')).toEqual([
      'drama',
      'musical',
    ]);
  });

  test.each([
    ['weekdays=2', 0],
    ['weekdays=7', 1],
    ['weekdays=6,7', 1],
    ['weekdays=7&genres=musical', 0],
    ['days=today', 0],
    ['genres=&area=&minRating=&weekdays=', 1],
  ])('%s gives %i cards of a Sunday-only drama', async (query, cardCount) => {
    await server.createProduction({genres: ['drama'], slots: SUNDAY_MATINEE});
    expect(await listTitles(`market=WE&${query}`)).toHaveLength(cardCount);
  });

  test.each([
    ['2027-01-07T18:59Z', 0],
    ['2027-01-07T23:00Z', 1],
    ['2027-01-21T19:00Z', 1],
    ['2027-01-21T19:01Z', 0],
  ])(
    'a performance at %s gives %i cards for Thursday',
    async (instant, cardCount) => {
      await server.createProduction({market: 'BUE', startsAt: [instant]});
      expect(await listTitles('market=BUE&weekdays=4')).toHaveLength(cardCount);
    },
  );

  test('the weekday is the venue’s', async () => {
    await server.createProduction({
      market: 'BUE',
      startsAt: ['2027-01-11T01:00Z'],
    });
    expect(await listTitles('market=BUE&weekdays=7')).toHaveLength(1);
    expect(await listTitles('market=BUE&weekdays=1')).toHaveLength(0);
  });

  test('the area ignores case, accents and spaces', async () => {
    const venue = await server.createVenue({
      market: 'BUE',
      area: 'San Nicolás',
    });
    await server.createProduction({title: 'Downtown', venue});
    await server.createProduction({market: 'BUE'});
    expect(await listTitles('market=BUE&area=%20san%20nicolas')).toEqual([
      'Downtown',
    ]);
  });

  test('the minimum rating applies to the rounded average', async () => {
    await server.createProduction({
      title: '6.95',
      ratingSum: 139,
      ratingCount: 20,
    });
    await server.createProduction({
      title: '6.9',
      ratingSum: 138,
      ratingCount: 20,
    });
    expect(await listTitles('market=WE&minRating=7')).toEqual(['6.95']);
  });

  test.each([
    '',
    'market=PARIS',
    'market=WE&genres=western',
    'market=WE&weekdays=8',
    'market=WE&weekdays=sunday',
    'market=WE&minRating=0',
    'market=WE&minRating=11',
    'market=WE&limit=2001',
    'market=WE&cursor=forged',
  ])('the query "%s" is refused', async query => {
    expect((await server.guest.get(`/listings?${query}`)).status).toBe(400);
  });
});

test('a cursor continues after its card when an earlier title is added', async () => {
  for (const title of ['Cymbeline', 'Betrayal', 'Hamlet']) {
    await server.createProduction({title});
  }
  const {body} = await server.guest.get('/listings?market=WE&limit=2');
  await server.createProduction({title: 'Antigone'});
  expect(await listTitles(`market=WE&cursor=${body.nextCursor}`)).toEqual([
    'Hamlet',
  ]);
});
