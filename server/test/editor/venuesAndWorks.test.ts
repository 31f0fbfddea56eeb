import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let editor;

beforeEach(async () => {
  editor = await server.createUser({role: 'editor'});
});

async function listVenueNames(query) {
  const {body} = await editor.get(
    `/editor/venues?${new URLSearchParams(query)}`,
  );
  return body.items.map(venue => venue.name);
}

describe('venues', () => {
  test('an edit changes only the fields that it sends', async () => {
    const fields = {name: 'Apollo', market: 'WE', area: 'Soho', lat: 51.5};
    const {body: venue} = await editor.post('/editor/venues', fields);
    await editor.patch(`/editor/venues/${venue.id}`, {
      name: 'Lyric',
      lat: null,
    });
    const {body} = await editor.get('/editor/venues?q=lyric');
    expect(body.items).toMatchObject([
      {...fields, name: 'Lyric', lat: null, revision: 2},
    ]);
  });

  test('an area takes the spelling that its market already has', async () => {
    await server.createVenue({market: 'BUE', area: 'San Nicolás'});
    const {body} = await editor.post('/editor/venues', {
      name: 'Astral',
      market: 'BUE',
      area: ' san nicolas',
    });
    expect(body.area).toBe('San Nicolás');
  });

  test('the only venue of an area can correct its spelling', async () => {
    const venue = await server.createVenue({
      market: 'BUE',
      area: 'san nicolas',
    });
    await editor.patch(`/editor/venues/${venue.id}`, {area: 'San Nicolás'});
    const {body} = await editor.get('/editor/areas?market=BUE');
    expect(body.items).toEqual(['San Nicolás']);
  });

  test('a name that the market already has is refused', async () => {
    await server.createVenue({market: 'BUE', name: 'Teatro Colón'});
    const response = await editor.post('/editor/venues', {
      name: 'teatro colon',
      market: 'BUE',
    });
    expect(response).toMatchObject({
      status: 409,
      body: {code: 'duplicate_venue'},
    });
  });

  test('search ignores case, accents and word order', async () => {
    await server.createVenue({name: 'Teatro Colón'});
    await server.createVenue({name: 'Teatro Astral'});
    expect(await listVenueNames({q: 'COLON tea'})).toEqual(['Teatro Colón']);
  });

  test('a shared generic word does not make a likely duplicate', async () => {
    await server.createVenue({name: 'The Apollo'});
    await server.createVenue({name: 'Arts Theatre'});
    expect(await listVenueNames({similarTo: 'Apollo Theatre'})).toEqual([
      'The Apollo',
    ]);
  });

  test('a change of market keeps the local times of performances', async () => {
    const production = await server.createProduction({
      closingDate: '2027-01-12',
      slots: [{weekday: 6, time: '20:00'}],
      startsAt: ['2027-01-12T14:30Z', '2027-01-12T19:30Z'],
    });
    await editor.patch(`/editor/venues/${production.venueId}`, {market: 'BWY'});
    const {body} = await editor.get('/editor/performances');
    expect(body.items.map(({startsAt}) => startsAt)).toEqual([
      '2027-01-09T20:00:00-05:00',
      '2027-01-12T14:30:00-05:00',
      '2027-01-12T19:30:00-05:00',
    ]);
  });
});

describe('works', () => {
  test('two works can share a title, and each is a likely duplicate', async () => {
    await editor.post('/editor/works', {title: 'Chicago', genres: ['musical']});
    await editor.post('/editor/works', {title: 'Chicago'});
    const {body} = await editor.get('/editor/works?similarTo=chicago!');
    expect(body.items).toHaveLength(2);
  });

  test('new genres reach the productions of the work', async () => {
    const production = await server.createProduction();
    await editor.patch(`/editor/works/${production.workId}`, {
      genres: ['comedy', 'musical', 'comedy'],
    });
    const {body} = await server.guest.get(`/productions/${production.id}`);
    expect(body.genres).toEqual(['comedy', 'musical']);
  });

  test.each([
    ['Hamelt', 'Hamlet'],
    ['El príncipe', 'El príncipe'],
  ])(
    'correcting the work Hamelt leaves its production %s titled %s',
    async (title, expectedTitle) => {
      const work = await server.createWork({title: 'Hamelt'});
      const {id} = await server.createProduction({work, title});
      await editor.patch(`/editor/works/${work.id}`, {title: 'Hamlet'});
      const {body} = await server.guest.get(`/productions/${id}`);
      expect(body.title).toBe(expectedTitle);
    },
  );

  test('a work counts its productions', async () => {
    const {work} = await server.createProduction();
    await server.createProduction({work});
    await server.createProduction();
    const {body} = await editor.get(`/editor/works/${work.id}`);
    expect(body.productionCount).toBe(2);
  });
});
