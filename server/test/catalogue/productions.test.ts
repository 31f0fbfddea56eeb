import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

async function getBody(path) {
  return (await server.guest.get(path)).body;
}

describe('GET /productions/:id', () => {
  test('returns the work, credits, ticket link and start times', async () => {
    const fields = {
      synopsis: 'A summer by the lake.',
      ticketUrl: 'https://example.com/seagull',
      credits: [
        {role: 'Writer', name: 'Anton Chekhov'},
        {role: 'Director', name: 'Inés Ferrari'},
      ],
    };
    const {id, work} = await server.createProduction({
      ...fields,
      startsAt: ['2027-01-12T19:30Z'],
    });
    expect(await getBody(`/productions/${id}`)).toMatchObject({
      ...fields,
      work: {id: work.id, title: work.title},
      averageRating: null,
      upcomingStartTimes: ['2027-01-12T19:30:00+00:00'],
    });
  });

  test('reports a production as running from its opening date at the venue', async () => {
    const {id} = await server.createProduction({
      market: 'BWY',
      openingDate: '2027-01-08',
    });
    server.clock.set('2027-01-08T04:59Z');
    expect((await getBody(`/productions/${id}`)).status).toBe('upcoming');
    server.clock.set('2027-01-08T05:00Z');
    expect((await getBody(`/productions/${id}`)).status).toBe('running');
  });

  test('reopens a production as soon as its run is extended', async () => {
    const {id} = await server.createProduction({closingDate: '2027-01-06'});
    await server.query(`update productions set closing_date = '2027-02-01'`);
    expect((await getBody(`/productions/${id}`)).status).toBe('running');
  });
});

describe('GET /productions/:id/performances', () => {
  async function listMonth({id}, month) {
    return (await getBody(`/productions/${id}/performances?month=${month}`))
      .items;
  }

  test('uses the venue’s calendar months', async () => {
    const production = await server.createProduction({
      market: 'BUE',
      startsAt: ['2027-02-01T01:00Z'],
    });
    expect(await listMonth(production, '2027-01')).toEqual([
      {
        id: expect.any(String),
        startsAt: '2027-01-31T22:00:00-03:00',
        timezone: 'America/Argentina/Buenos_Aires',
      },
    ]);
    expect(await listMonth(production, '2027-02')).toEqual([]);
  });

  test('leaves out cancelled performances', async () => {
    const production = await server.createProduction({
      startsAt: ['2027-01-12T19:30Z'],
    });
    await server.query('update performances set cancelled = true');
    expect(await listMonth(production, '2027-01')).toEqual([]);
  });

  test.each(['1000-01', '9999-12'])('finds nothing in %s', async month => {
    expect(await listMonth(await server.createProduction(), month)).toEqual([]);
  });

  test.each(['', '2027-13', '2027-1', '0000-01'])(
    'refuses the month "%s"',
    async month => {
      const path = `/productions/${randomUUID()}/performances?month=${month}`;
      expect((await server.guest.get(path)).status).toBe(400);
    },
  );
});

test('GET /productions/:id/versions lists the work’s other productions, newest first', async () => {
  const {id, work} = await server.createProduction({title: 'Hamlet'});
  const older = await server.createProduction({
    work,
    openingDate: '1995-05-02',
    closingDate: '1995-07-22',
  });
  const newer = await server.createProduction({
    work,
    openingDate: '2026-10-06',
  });
  await server.createProduction({title: 'Hamlet'});
  expect((await getBody(`/productions/${id}/versions`)).items).toMatchObject([
    {id: newer.id},
    {id: older.id},
  ]);
});

test('GET /venues/:id lists running productions, then upcoming ones, and no closed one', async () => {
  const venue = await server.createVenue({address: '1 Strand'});
  await server.createProduction({
    venue,
    title: 'Upcoming',
    openingDate: '2027-06-01',
  });
  await server.createProduction({
    venue,
    title: 'Closed',
    closingDate: '2027-01-06',
  });
  await server.createProduction({
    venue,
    title: 'Last night',
    closingDate: '2027-01-07',
  });
  await server.createProduction({title: 'Elsewhere'});
  expect(await getBody(`/venues/${venue.id}`)).toMatchObject({
    name: venue.name,
    market: 'WE',
    address: '1 Strand',
    productions: [{title: 'Last night'}, {title: 'Upcoming'}],
  });
});

test.each([
  '/productions/:id',
  '/productions/:id/performances?month=2027-01',
  '/productions/:id/versions',
  '/venues/:id',
])('GET %s answers 404 for an unknown id', async path => {
  const {status} = await server.guest.get(path.replace(':id', randomUUID()));
  expect(status).toBe(404);
});
