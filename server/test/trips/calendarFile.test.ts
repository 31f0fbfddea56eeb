import {expect, test} from 'vitest';
import {parseEvents} from '../support/calendar';
import {setUpTestServer} from '../support/setUpTestServer';
import {getIds} from '../support/social';

const server = setUpTestServer();

async function listPerformanceIds() {
  return getIds(await server.query('select id from performances'));
}

async function fetchTripCalendar() {
  const user = await server.createUser();
  return user.post('/trips/calendar', {
    performanceIds: await listPerformanceIds(),
  });
}

async function fetchEventsAsGuest(productionFields, headers) {
  await server.createProduction({
    startsAt: ['2027-02-01T01:00Z'],
    ...productionFields,
  });
  const [id] = await listPerformanceIds();
  const {body} = await server.guest.get(
    `/performances/${id}/calendar`,
    headers,
  );
  return parseEvents(body);
}

test.each([
  {
    market: 'WE',
    expected: ['2027-03-27T19:30Z', '2027-03-28T18:30Z'],
    dates: ['2027-03-27', '2027-03-28'],
  },
  {
    market: 'BWY',
    expected: ['2027-03-14T00:30Z', '2027-03-14T23:30Z'],
    dates: ['2027-03-13', '2027-03-14'],
  },
])(
  '19:30 has the right instant on both sides of the $market clock change',
  async ({market, expected, dates}) => {
    await server.createProduction({
      market,
      openingDate: dates[0],
      closingDate: dates[1],
      slots: [6, 7].map(weekday => ({weekday, time: '19:30'})),
    });
    const events = parseEvents((await fetchTripCalendar()).body);
    expect(events.map(({start}) => start)).toEqual(
      expected.map(instant => new Date(instant)),
    );
  },
);

test('a performance that spans a clock change lasts its running time', async () => {
  const [event] = await fetchEventsAsGuest({
    startsAt: ['2027-10-31T00:30+01:00'],
    runtimeMin: 120,
  });
  expect(event.end).toEqual(new Date('2027-10-31T01:30+00:00'));
});

test('an event holds the title, venue, version and ticket link', async () => {
  const events = await fetchEventsAsGuest({
    title: 'Hamlet',
    versionLabel: '2024 revival',
    runtimeMin: 150,
    ticketUrl: 'https://example.com/hamlet?seats=1,2',
    venue: await server.createVenue({
      name: 'Teatro Colón',
      address: 'Cerrito 628',
    }),
  });
  expect(events).toMatchObject([
    {
      uid: (await listPerformanceIds())[0],
      summary: 'Hamlet',
      location: 'Teatro Colón, Cerrito 628',
      description:
        '2024 revival\nTickets: https://example.com/hamlet?seats=1,2',
    },
  ]);
});

test.each([
  ['en', '3 hours assumed'],
  ['es', 'calculamos 3 horas'],
])(
  'an unknown running time lasts three hours and says so in %s',
  async (language, expectedText) => {
    const [event] = await fetchEventsAsGuest({}, {'accept-language': language});
    expect(event.end).toEqual(new Date('2027-02-01T04:00Z'));
    expect(event.description).toContain(expectedText);
  },
);

test('iCalendar syntax in an editor’s text stays text', async () => {
  const text = `A; B, C\\n ${'🎭ñ'.repeat(20)}\nEND:VEVENT\nBEGIN:VEVENT`;
  const events = await fetchEventsAsGuest({
    title: text,
    versionLabel: text,
    runtimeMin: 90,
    venue: await server.createVenue({name: text}),
  });
  expect(events).toMatchObject([
    {summary: text, location: text, description: text},
  ]);
});

test('a plan with a cancelled performance is refused, not shortened', async () => {
  await server.createProduction({
    startsAt: ['2027-02-01T19:30Z', '2027-02-02T19:30Z'],
  });
  await server.query(
    `update performances set cancelled = true where starts_at = '2027-02-01T19:30Z'`,
  );
  expect(await fetchTripCalendar()).toMatchObject({
    status: 404,
    body: {code: 'performance_unavailable'},
  });
});
