import {expect, test} from 'vitest';
import {commitDuring} from '../support/concurrentCommit';
import {setUpTestServer} from '../support/setUpTestServer';
import {importLines} from './importLines';

const server = setUpTestServer();
const HEADER = 'market,venue,title,opening_date';
const FULL_FILE = [
  'market;venue;area;address;lat;lng;title;work;version;genres;opening_date;closing_date;schedule;credits;synopsis;runtime;ticket_url',
  'West End;Lyric;Soho;29 Shaftesbury Avenue;51,5112;-0,1336;Vanya;Uncle Vanya;2027 revival;Musical, Comedia;02/01/2027;30/06/2027;sáb 19:30;Director: A. Name;A long summer.;150;https://example.com/vanya',
];

async function getOnlyProduction() {
  const rows = await server.query('select id from productions');
  expect(rows).toHaveLength(1);
  return (await server.guest.get(`/productions/${rows[0].id}`)).body;
}

function listLocations({faults}) {
  return faults.map(({row, column}) => `${row} ${column}`);
}

test('a row creates its production', async () => {
  await importLines(server, ...FULL_FILE);

  expect(await getOnlyProduction()).toMatchObject({
    title: 'Vanya',
    work: {title: 'Uncle Vanya'},
    versionLabel: '2027 revival',
    genres: ['musical', 'comedy'],
    openingDate: '2027-01-02',
    closingDate: '2027-06-30',
    credits: [{role: 'Director', name: 'A. Name'}],
    synopsis: 'A long summer.',
    runtimeMin: 150,
    ticketUrl: 'https://example.com/vanya',
  });
});

test('a row creates its venue', async () => {
  await importLines(server, ...FULL_FILE);

  expect(await server.query('select * from venues')).toMatchObject([
    {
      market: 'WE',
      name: 'Lyric',
      area: 'Soho',
      address: '29 Shaftesbury Avenue',
      lat: 51.5112,
      lng: -0.1336,
    },
  ]);
});

test('the work defaults to the title, and the version to the opening year', async () => {
  await importLines(server, HEADER, 'WE,Lyric,Hamlet,2026-05-01');

  expect(await getOnlyProduction()).toMatchObject({
    work: {title: 'Hamlet'},
    versionLabel: '2026',
  });
});

test('search finds an imported venue without its accents', async () => {
  await importLines(server, 'market,venue', 'BUE,Teatro Colón');

  const {body} = await server.guest.get('/search?q=colon');

  expect(body.venues).toMatchObject([{name: 'Teatro Colón'}]);
});

test('an area takes the spelling that its market already has', async () => {
  await server.createVenue({market: 'BUE', area: 'San Nicolás'});

  await importLines(server, 'market,venue,area', 'BUE,Colón, san nicolas');

  expect(await server.query('select distinct area from venues')).toEqual([
    {area: 'San Nicolás'},
  ]);
});

test('a second import writes no row', async () => {
  const rowVersionQuery = [
    'venues',
    'works',
    'productions',
    'credits',
    'schedules',
    'performances',
  ]
    .map(table => `select xmin::text from ${table}`)
    .join(' union all ');
  await importLines(server, ...FULL_FILE);
  const rowVersions = await server.query(rowVersionQuery);

  await importLines(server, ...FULL_FILE);

  expect(await server.query(rowVersionQuery)).toEqual(rowVersions);
});

test('empty cells and missing columns leave stored values alone', async () => {
  await importLines(server, ...FULL_FILE);
  const production = await getOnlyProduction();

  await importLines(
    server,
    `${HEADER},work,version,synopsis,runtime`,
    'WE,LYRIC,VANYA,2027-01-02,,,,95',
  );

  expect(await getOnlyProduction()).toEqual({...production, runtimeMin: 95});
});

test('a change advances the revision and the stored status', async () => {
  await importLines(server, HEADER, 'WE,Lyric,Hamlet,2026-05-01');

  await importLines(
    server,
    `${HEADER},closing_date`,
    'WE,Lyric,Hamlet,2026-05-01,2027-01-06',
  );

  expect(
    await server.query('select revision, status from productions'),
  ).toEqual([{revision: 2, status: 'closed'}]);
});

test('unknown columns are named', async () => {
  const report = await importLines(
    server,
    'market,venue,Seats',
    'WE,Lyric,915',
  );

  expect(report).toMatchObject({unknownColumns: ['Seats'], faults: []});
});

test('every fault is listed with its row and column', async () => {
  const report = await importLines(
    server,
    `${HEADER},closing_date,genres,runtime,ticket_url`,
    'Paris,,Tartuffe,2027-01-02',
    '',
    'WE,Lyric,Lear,2027-01-02,2026-01-02',
    'WE,Lyric,Othello,2027-01-02,,tragedy,90.5,http://example.com',
    'WE,Lyric,#REF!',
    'WE,Lyric,Macbeth,2027-01-02,,,,,extra',
  );

  expect(listLocations(report)).toEqual([
    '2 market',
    '2 venue',
    '4 closing_date',
    '5 genres',
    '5 runtime',
    '5 ticket_url',
    '6 title',
    '6 opening_date',
    '7 I',
  ]);
});

test('one bad row keeps the good rows from being written', async () => {
  await importLines(
    server,
    HEADER,
    'WE,Lyric,Hamlet,2027-01-02',
    'WE,Apollo,Lear,soon',
  );

  expect(await server.query('select from venues')).toEqual([]);
});

test.each([
  ['a missing required column', ['venue', 'Lyric'], '1 market'],
  ['a repeated column', ['market,venue,Teatro', 'WE,A,B'], '1 Teatro'],
  [
    'a repeated production',
    [HEADER, 'WE,A,Lear,2027-01-02', 'WE,a,LEAR,2027-01-02'],
    '3 title',
  ],
  [
    'two addresses for one venue',
    ['market,venue,address', 'WE,A,1 Strand', 'WE,A,2 Strand'],
    '3 address',
  ],
  ['a date with no title', [HEADER, 'WE,A,,2027-01-02'], '2 title'],
])('%s is a fault', async (_name, lines, location) => {
  expect(listLocations(await importLines(server, ...lines))).toEqual([
    location,
  ]);
});

test('concurrent imports of one file make no duplicates', async () => {
  const reports = await Promise.all(
    [1, 2, 3].map(() => importLines(server, ...FULL_FILE)),
  );

  expect(reports.map(report => report.changeCount).sort()).toEqual([0, 0, 3]);
  expect(await server.query('select from productions')).toHaveLength(1);
});

test('an import does not overwrite an edit made while it runs', async () => {
  await importLines(server, HEADER, 'WE,Lyric,Hamlet,2027-01-02');

  const error = await commitDuring(
    server,
    'update productions set revision = revision + 1',
    () =>
      importLines(
        server,
        `${HEADER},runtime`,
        'WE,Lyric,Hamlet,2027-01-02,90',
      ).catch(reason => reason),
  );

  expect(error).toMatchObject({status: 409, code: 'catalogue_changed'});
});
