import {beforeEach, expect, test} from 'vitest';
import {createArchive, readDiary, uploadHistory} from '../support/history';
import {setUpTestServer} from '../support/setUpTestServer';

const HEADER = 'Show,Theatre,Date,Stars';

const server = setUpTestServer();
let user, archive;

beforeEach(async () => {
  [user, archive] = await Promise.all([
    server.createUser(),
    createArchive(server),
  ]);
});

async function previewFile(lines, options) {
  return (await uploadHistory(user, '/me/history/preview', lines, options))
    .body;
}

/** Returns the matched version's label, or else the status, by line. */
async function matchLines(lines, options) {
  const {groups, productions} = await previewFile([HEADER, ...lines], options);
  return Object.fromEntries(
    Object.values(groups)
      .flatMap(({rows}) => rows)
      .map(({rowNumber, productionId, status}) => [
        lines[rowNumber - 2],
        productions[productionId]?.versionLabel ?? status,
      ]),
  );
}

test.each([
  [
    'a date, a month or a year selects the version',
    {
      'Medea,,30/11/2001': '2001',
      'Medea,,March 2019': '2019',
      'Medea,,2001': '2001',
    },
  ],
  [
    'part of a venue’s name selects the version',
    {'Medea,Saint Anne': '2001', 'Medea,"The Harbour, London"': '2019'},
  ],
  [
    'case, accents and articles do not matter',
    {
      'SEAGULL,olimpico': '2020',
      '"Seagull, The"': '2020',
      'Medéa,,2019': '2019',
    },
  ],
  [
    'a version is never guessed',
    {
      Medea: 'severalVersions',
      'Medea,,01/12/2001': 'outsideRun',
      'The Seagull,,31/12/2019': 'outsideRun',
      'The Seagull,Village hall': 'otherVenue',
      'Medea,Harbour,2001': 'otherVenue',
      'The Seagul': 'similarTitle',
      'Medea: A Tragedy,,2019': 'similarTitle',
    },
  ],
  [
    'a row that cannot be imported is left out with its cause',
    {
      'Our School Play': 'notFound',
      '%\0': 'notFound',
      ',Harbour': 'missingTitle',
      'The Seagull,,30/02/2021': 'invalidDate',
      'The Seagull,,2027-01-08': 'futureDate',
      'The Seagull,,,great': 'invalidScore',
      'The Seagull,,,4,5': 'extraCells',
    },
  ],
])('%s', async (_name, expectedResults) => {
  expect(
    await matchLines(Object.keys(expectedResults), {dateOrder: 'day-first'}),
  ).toEqual(expectedResults);
});

test('the user’s time zone decides what a future date is', async () => {
  const line = 'The Seagull,,2027-01-08';
  expect(await matchLines([line], {timezone: 'Asia/Tokyo'})).toEqual({
    [line]: '2020',
  });
});

test('a preview writes nothing', async () => {
  await previewFile([HEADER, 'The Seagull']);
  expect(await readDiary(user)).toEqual([]);
});

test('Spanish headers are found under a title row', async () => {
  expect(
    await previewFile([
      'Obras que vi',
      'Fecha;Obra;Sala;Puntaje;Reseña',
      '25/03/2019;Medea;;7,5;Intensa',
    ]),
  ).toMatchObject({
    mapping: {date: 0, title: 1, venue: 2, score: 3, review: 4},
    scale: 10,
    groups: {matched: {rows: [{score: 8, seenOn: '2019-03-25'}]}},
  });
});

test('a file without a header keeps its first row', async () => {
  const {groups} = await previewFile(['The Seagull', 'Medea,2019'], {
    mapping: {title: 0, date: 1},
  });
  expect(groups.matched.rowCount).toBe(2);
});

test('the user’s scale replaces the detected one', async () => {
  const {groups} = await previewFile([HEADER, 'The Seagull,,,4'], {scale: 10});
  expect(groups.matched.rows[0].score).toBe(4);
});

test('dates that read both ways are put to the user', async () => {
  expect(await previewFile([HEADER, 'Medea,,03/04/2019'])).toMatchObject({
    ambiguousDate: {
      dates: {'day-first': '2019-04-03', 'month-first': '2019-03-04'},
    },
    newRowCount: 0,
  });
});

test('an import that needs a correction is refused with its cause', async () => {
  const cases = [
    ['ambiguous_dates', [HEADER, 'Medea,,03/04/2019'], {}],
    ['missing_title_column', ['Date', '2019'], {}],
    ['invalid_choice', [HEADER, 'Medea'], {choices: {2: archive.seagull.id}}],
    ['invalid_input', [HEADER], {scale: 7}],
    ['invalid_timezone', [HEADER], {timezone: 'Mars'}],
  ];
  for (const [code, lines, options] of cases) {
    expect(
      await uploadHistory(user, '/me/history', lines, options),
    ).toMatchObject({status: 400, body: {code}});
  }
});
