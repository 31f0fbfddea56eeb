import {expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

async function getResults(query) {
  return (await server.guest.get(`/search?q=${encodeURIComponent(query)}`))
    .body;
}

async function searchTitles(query) {
  return (await getResults(query)).productions.map(({title}) => title);
}

test.each([
  ['SPIDER MAN', 'Spider-Man'],
  ['spiderman', 'Spider-Man'],
  ['a dolls house', 'A Doll’s House'],
  ['ha', 'Hamlet'],
  ['oper phant', 'The Phantom of the Opera'],
  ['hamelt', 'Hamlet'],
  ['hmalet', 'Hamlet'],
  ['bernrda', 'La casa de Bernarda Alba'],
  ['bernrd', 'La casa de Bernarda Alba'],
  ['la csaa de bern', 'La casa de Bernarda Alba'],
])('"%s" finds %s', async (query, title) => {
  await server.createProduction({title});
  await server.createProduction({title: 'Uncle Vanya'});
  expect(await searchTitles(query)).toEqual([title]);
});

test('"colon" finds Teatro Colón first', async () => {
  await server.createVenue({name: 'Colonial Theatre'});
  const {id} = await server.createVenue({
    name: 'Teatro Colón',
    market: 'BUE',
    area: 'San Nicolás',
  });
  expect((await getResults('colon')).venues[0]).toEqual({
    id,
    name: 'Teatro Colón',
    market: 'BUE',
    area: 'San Nicolás',
  });
});

test.each(['%%', '_', '\\', ' ', 'zzzzzz'])(
  '"%s" finds nothing',
  async query => {
    await server.createProduction({title: 'Hamlet'});
    expect(await getResults(query)).toEqual({productions: [], venues: []});
  },
);

test('the title of a work finds its translated production', async () => {
  const work = await server.createWork({title: 'The Seagull'});
  await server.createProduction({title: 'La gaviota', work, market: 'BUE'});
  expect(await searchTitles('seagull')).toEqual(['La gaviota']);
});

test('a credit match names the person once', async () => {
  const credit = {role: 'Director', name: 'Inés Ferrari'};
  await server.createProduction({credits: [credit, {...credit, role: 'Cast'}]});
  expect((await getResults('ines ferr')).productions).toMatchObject([
    {matchedCredit: credit},
  ]);
});

test('a credit is found despite a typo', async () => {
  const credits = [{role: 'Writer', name: 'Federico García Lorca'}];
  await server.createProduction({title: 'Yerma', credits});
  expect(await searchTitles('lorka')).toEqual(['Yerma']);
});

test('a common first name finds a current production among many closed credits', async () => {
  const {id} = await server.createProduction({closingDate: '2021-01-01'});
  await server.query(`
    insert into credits (production_id, position, role, name, folded_name)
    select '${id}', generate_series(1, 1000), 'Cast', 'Ana Paz', 'ana paz'`);
  const credits = [{role: 'Cast', name: 'Ana Ríos'}];
  await server.createProduction({title: 'Yerma', credits});
  expect((await searchTitles('ana'))[0]).toBe('Yerma');
});

test.each([
  `update productions set folded_title = 'medea'`,
  `update works set folded_title = 'medea'`,
  `update credits set folded_name = 'medea'`,
])('search follows "%s"', async statement => {
  const credits = [{role: 'Cast', name: 'Ana Ríos'}];
  await server.createProduction({title: 'Yerma', credits});
  await server.query(statement);
  expect(await searchTitles('med')).toEqual(['Yerma']);
});

test('a deleted credit no longer matches', async () => {
  await server.createProduction({credits: [{role: 'Cast', name: 'Ana Ríos'}]});
  await server.query('delete from credits');
  expect(await searchTitles('rios')).toEqual([]);
});

test('deleting a production and its venue removes their search terms', async () => {
  await server.createProduction({credits: [{role: 'Cast', name: 'Ana Ríos'}]});
  await server.query('delete from productions; delete from venues');
  expect(await server.query('select word from search_terms')).toEqual([]);
});

test('a renamed venue no longer matches its former name', async () => {
  await server.createVenue({name: 'Maipo'});
  await server.query(`update venues set folded_name = 'astral'`);
  expect((await getResults('maipo')).venues).toEqual([]);
});

test('a production that opens beyond 60 days is found', async () => {
  await server.createProduction({title: 'Medea', openingDate: '2027-03-09'});
  expect(await searchTitles('medea')).toEqual(['Medea']);
});

test('the best match comes first', async () => {
  await server.createProduction({
    title: 'Tosca',
    credits: [{role: 'Cast', name: 'Ann Hair'}],
  });
  await server.createProduction({title: 'Hairspray'});
  await server.createProduction({title: 'Hair', closingDate: '2021-01-01'});
  expect(await searchTitles('hair')).toEqual(['Hair', 'Hairspray', 'Tosca']);
});

test('a current version comes before a newer closed one', async () => {
  await server.createProduction({
    title: 'Hamlet',
    openingDate: '2026-01-01',
    closingDate: '2027-01-06',
  });
  await server.createProduction({title: 'Hamlet', openingDate: '1985-01-01'});
  expect((await getResults('hamlet')).productions).toMatchObject([
    {status: 'running'},
    {status: 'closed'},
  ]);
});

test.each([
  ['101 characters', 'a'.repeat(101)],
  ['a NUL', '%00'],
])('a query with %s is refused', async (_description, query) => {
  expect((await server.guest.get(`/search?q=${query}`)).status).toBe(400);
});
