import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
const saturdays = [{weekday: 6, time: '19:30'}];
let editor;

beforeEach(async () => {
  editor = await server.createUser({role: 'editor'});
});

async function listTitles(query) {
  const {body} = await editor.get(`/editor/productions?${query}`);
  return body.items.map(({title}) => title);
}

async function listPerformanceDates() {
  const {body} = await editor.get('/editor/performances');
  return body.items.map(({startsAt}) => startsAt.slice(0, 10));
}

describe('creating a production', () => {
  async function postProduction(fields) {
    const venue = await server.createVenue();
    const work = await server.createWork({title: 'Hamlet'});
    return editor.post('/editor/productions', {
      workId: work.id,
      venueId: venue.id,
      openingDate: '2027-02-01',
      ...fields,
    });
  }

  test('defaults the title to the work’s and the version to the opening year', async () => {
    const {body} = await postProduction();
    expect(body).toMatchObject({
      title: 'Hamlet',
      versionLabel: '2027',
      status: 'upcoming',
    });
  });

  test.each([
    ['closes_before_opening', {closingDate: '2027-01-31'}],
    ['unknown_work', {workId: randomUUID(), title: 'Hamlet'}],
    ['unknown_venue', {venueId: randomUUID()}],
    ['unknown_poster', {posterUrl: `/images/${'0'.repeat(32)}`}],
    ['invalid_input', {ticketUrl: 'http://example.com'}],
  ])('is refused with %s', async (code, fields) => {
    expect(await postProduction(fields)).toMatchObject({
      status: 400,
      body: {code},
    });
  });
});

describe('editing a production', () => {
  test('replaces the credits in order and keeps the other fields', async () => {
    const {id} = await server.createProduction({
      synopsis: 'A prince hesitates.',
      credits: [{role: 'Cast', name: 'Ana'}],
    });
    const credits = [
      {role: 'Director', name: 'Zoe'},
      {role: 'Cast', name: 'Bea'},
    ];
    await editor.patch(`/editor/productions/${id}`, {credits});
    const {body} = await server.guest.get(`/productions/${id}`);
    expect(body).toMatchObject({credits, synopsis: 'A prince hesitates.'});
  });

  test('makes it searchable by its new title with its venue', async () => {
    const venue = await server.createVenue({name: 'Teatro Colón'});
    const {id} = await server.createProduction({venue});
    await editor.patch(`/editor/productions/${id}`, {title: 'Aída'});
    expect(await listTitles('q=aida+colon')).toEqual(['Aída']);
  });

  test('closing early removes single and repeating performances after the date', async () => {
    const {id} = await server.createProduction({
      slots: saturdays,
      startsAt: ['2027-01-20T19:30Z'],
    });
    await editor.patch(`/editor/productions/${id}`, {
      closingDate: '2027-01-16',
    });
    expect(await server.query('select from performances')).toHaveLength(2);
    expect(await listPerformanceDates()).toEqual(['2027-01-09', '2027-01-16']);
  });

  test('opening earlier extends a repeat that started with the run', async () => {
    const {id} = await server.createProduction({
      slots: saturdays,
      openingDate: '2027-01-20',
      closingDate: '2027-01-24',
    });
    await editor.patch(`/editor/productions/${id}`, {
      openingDate: '2027-01-13',
    });
    expect(await listPerformanceDates()).toEqual(['2027-01-16', '2027-01-23']);
  });

  test('closing early keeps the last night by the venue’s date', async () => {
    const {id} = await server.createProduction({
      market: 'BUE',
      startsAt: ['2027-02-01T01:00Z'],
    });
    await editor.patch(`/editor/productions/${id}`, {
      closingDate: '2027-01-31',
    });
    expect(await listPerformanceDates()).toEqual(['2027-01-31']);
  });

  test('a dry run names what closing early removes and stores nothing', async () => {
    const {id} = await server.createProduction({
      slots: saturdays,
      closingDate: '2027-01-16',
    });
    const path = `/editor/productions/${id}`;
    const {body} = await editor.patch(`${path}?dryRun=true`, {
      closingDate: '2027-01-10',
    });
    expect(body.removedStartTimes).toEqual(['2027-01-16T19:30:00+00:00']);
    expect((await editor.get(path)).body).toMatchObject({
      closingDate: '2027-01-16',
      revision: 1,
    });
    expect(await listPerformanceDates()).toEqual(['2027-01-09', '2027-01-16']);
  });

  test('extending a closed run reopens it at once', async () => {
    const {id} = await server.createProduction({
      slots: saturdays,
      closingDate: '2027-01-03',
    });
    await editor.patch(`/editor/productions/${id}`, {
      closingDate: '2027-01-10',
    });
    expect(await server.query('select status from productions')).toEqual([
      {status: 'running'},
    ]);
    expect(await listPerformanceDates()).toEqual(['2027-01-09']);
  });
});

describe('needs attention', () => {
  beforeEach(() =>
    Promise.all([
      server.createProduction({
        title: 'Playing',
        startsAt: ['2027-01-21T19:00Z'],
        ticketUrl: 'https://example.com',
      }),
      server.createProduction({title: 'Idle', startsAt: ['2027-01-21T19:01Z']}),
      server.createProduction({title: 'Upcoming', openingDate: '2027-03-01'}),
      server.createProduction({title: 'Closed', closingDate: '2027-01-06'}),
    ]),
  );

  test('lists running productions with no performance in 14 days', async () => {
    expect(await listTitles('attention=noPerformances')).toEqual(['Idle']);
  });

  test('lists current productions with no ticket link', async () => {
    expect(await listTitles('attention=noTicketLink')).toEqual([
      'Idle',
      'Upcoming',
    ]);
  });

  test('is counted in the summary', async () => {
    expect((await editor.get('/editor/summary')).body).toEqual({
      venueCount: 4,
      workCount: 4,
      currentProductionCount: 3,
      attentionCounts: {noPerformances: 1, noTicketLink: 2, noPoster: 3},
    });
  });

  test.each([
    ['a new venue', () => server.createVenue(), {venueCount: 5}],
    ['a new work', () => server.createWork({title: 'Yerma'}), {workCount: 5}],
    [
      'a removed ticket link',
      () => server.query('update productions set ticket_url = null'),
      {attentionCounts: {noTicketLink: 3}},
    ],
    [
      'the next minute',
      () => server.clock.set('2027-01-07T19:01Z'),
      {attentionCounts: {noPerformances: 0}},
    ],
  ])('is counted again after %s', async (_name, applyChange, expected) => {
    await editor.get('/editor/summary');
    await applyChange();
    expect((await editor.get('/editor/summary')).body).toMatchObject(expected);
  });
});

test('the list pages through current productions, then closed ones', async () => {
  for (const title of ['A', 'C']) {
    await server.createProduction({title, closingDate: '2021-01-01'});
  }
  for (const title of ['B', 'D']) {
    await server.createProduction({title});
  }

  const titles = [];
  for (let cursor = ''; cursor !== null;) {
    const {body} = await editor.get(
      `/editor/productions?limit=1&cursor=${cursor}`,
    );
    titles.push(body.items[0].title);
    cursor = body.nextCursor;
  }

  expect(titles).toEqual(['B', 'D', 'A', 'C']);
});
