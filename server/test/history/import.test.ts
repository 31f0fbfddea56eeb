import {beforeEach, describe, expect, test} from 'vitest';
import {buildXlsx} from '../support/buildXlsx';
import {findWrongCounters} from '../support/counters';
import {createArchive, importHistory, readDiary} from '../support/history';
import {setUpTestServer} from '../support/setUpTestServer';

const HEADER = 'Show,Date,Stars,Notes';
const TWO_VISITS = [
  HEADER,
  'The Seagull,2024-05-20,5,Closing night',
  'The Seagull,2021-04-25,4.5,',
];

const server = setUpTestServer();
let user, archive, logPath;

beforeEach(async () => {
  [user, archive] = await Promise.all([
    server.createUser(),
    createArchive(server),
  ]);
  logPath = `/log/${archive.seagull.id}`;
});

test('a repeated show is one entry with the later score and a visit per row', async () => {
  await importHistory(user, TWO_VISITS);
  expect(await readDiary(user)).toEqual([
    {
      name: 'The Seagull 2020',
      score: 10,
      seenOn: '2024-05-20',
      reviewText: null,
      hasSpoilers: false,
      visits: [
        ['2021-04-25', null],
        ['2024-05-20', 'Closing night'],
      ],
    },
  ]);
});

test('a workbook imports with its date and number cells', async () => {
  await importHistory(
    user,
    buildXlsx({
      Seen: [HEADER.split(','), ['Medea', new Date('2019-04-03'), 3.5]],
    }),
  );
  expect(await readDiary(user)).toMatchObject([
    {name: 'Medea 2019', score: 7, seenOn: '2019-04-03'},
  ]);
});

test('a year alone gives an undated entry', async () => {
  await importHistory(user, [HEADER, 'Medea,2001']);
  expect(await readDiary(user)).toMatchObject([
    {name: 'Medea 2001', seenOn: null},
  ]);
});

test('a row takes its chosen version, and a skipped row stays out', async () => {
  await importHistory(user, [HEADER, 'Medea', 'The Seagull'], {
    choices: {2: archive.oldMedea.id, 3: null},
  });
  expect(await readDiary(user)).toMatchObject([{name: 'Medea 2001'}]);
});

test('a second run changes nothing', async () => {
  const lines = [...TWO_VISITS, 'The Seagull', 'Medea,2001'];
  await importHistory(user, lines);
  const {body: logBefore} = await user.get('/me/log');
  server.clock.advance(1000);

  expect(await importHistory(user, lines)).toMatchObject({newVisitCount: 0});
  expect((await user.get('/me/log')).body).toEqual(logBefore);
});

test('simultaneous imports add each visit once and keep the totals right', async () => {
  await Promise.all([1, 2, 3].map(() => importHistory(user, TWO_VISITS)));
  expect((await readDiary(user))[0].visits).toHaveLength(2);
  expect(await findWrongCounters(server)).toEqual([]);
});

test('an existing entry gains only the visits that it lacks', async () => {
  await user.put(logPath, {score: 3, reviewText: 'Long', seenOn: '2024-05-20'});
  await importHistory(user, TWO_VISITS, {publishNotes: true});
  expect(await readDiary(user)).toMatchObject([
    {
      score: 3,
      reviewText: 'Long',
      visits: [
        ['2021-04-25', null],
        ['2024-05-20', null],
      ],
    },
  ]);
});

test('an entry takes 1,000 visits at most', async () => {
  const lines = [HEADER, ...Array(2000).fill('Medea')];
  const choices = Object.fromEntries(
    lines.map((_, index) => [index + 1, archive.oldMedea.id]),
  );
  expect(await importHistory(user, lines, {choices})).toEqual({
    newEntryCount: 1,
    newVisitCount: 1000,
    leftOutRowCount: 1000,
  });
});

test('a row whose note is too long is left out, not cut', async () => {
  await importHistory(user, [HEADER, `The Seagull,,,${'a'.repeat(2001)}`]);
  expect(await readDiary(user)).toEqual([]);
});

test('a note becomes a review when the user publishes notes', async () => {
  await importHistory(user, TWO_VISITS, {publishNotes: true});
  const {body} = await server.guest.get(
    `/productions/${archive.seagull.id}/reviews`,
  );
  expect(body.items).toMatchObject([{reviewText: 'Closing night'}]);
});

test('an earlier review is kept as its visit’s note', async () => {
  await importHistory(user, [
    'Show,Date,Review',
    'Seagull,2021-01-01,Good',
    'Seagull,2022-01-01,Better',
  ]);
  expect(await readDiary(user)).toMatchObject([
    {
      reviewText: 'Better',
      visits: [
        ['2021-01-01', 'Good'],
        ['2022-01-01', null],
      ],
    },
  ]);
});

test('a suspended user’s imported review is hidden', async () => {
  await server.query('update users set suspended = true');
  await importHistory(user, TWO_VISITS, {publishNotes: true});
  expect((await user.get('/me/log')).body.items).toMatchObject([
    {hidden: true},
  ]);
});

test('an imported entry stays out of a follower’s feed, also after a new score', async () => {
  const follower = await server.createUser();
  await follower.put(`/follows/${user.id}`);
  await importHistory(user, TWO_VISITS);
  await user.put(logPath, {score: 7});
  expect((await follower.get('/feed')).body.items).toEqual([]);
});

test('only a new entry clears the watchlist', async () => {
  await user.put(logPath, {});
  await user.put(`/watchlist/${archive.seagull.id}`);
  await user.put(`/watchlist/${archive.oldMedea.id}`);
  await importHistory(user, [...TWO_VISITS, 'Medea,2001']);
  expect((await user.get('/me/watchlist')).body.items).toMatchObject([
    {production: {id: archive.seagull.id}},
  ]);
});

describe('an offline write that syncs after an import at 19:00', () => {
  const BEFORE_IMPORT = '2027-01-07T18:00:00Z';
  const AFTER_IMPORT = '2027-01-07T19:30:00Z';
  let importedDiary;

  beforeEach(async () => {
    await importHistory(user, TWO_VISITS);
    importedDiary = await readDiary(user);
    server.clock.set('2027-01-07T20:00:00Z');
  });

  test('changes nothing if it is an earlier rating', async () => {
    await user.put(logPath, {score: 2, changedAt: BEFORE_IMPORT});
    expect(await readDiary(user)).toEqual(importedDiary);
  });

  test('changes only the score if it is a later rating', async () => {
    await user.put(logPath, {score: 2, changedAt: AFTER_IMPORT});
    expect(await readDiary(user)).toEqual([{...importedDiary[0], score: 2}]);
  });

  test('changes nothing if it is an earlier removal', async () => {
    await user.delete(`${logPath}?changedAt=${BEFORE_IMPORT}`);
    expect(await readDiary(user)).toEqual(importedDiary);
  });

  test('removes the entry if it is a later removal', async () => {
    await user.delete(`${logPath}?changedAt=${AFTER_IMPORT}`);
    expect(await readDiary(user)).toEqual([]);
  });
});

test('a workbook’s error cell is not published as a review', async () => {
  await importHistory(
    user,
    buildXlsx({
      Shows: [
        ['Show', 'Date', 'Review'],
        ['The Seagull', '', {error: '#REF!'}],
        ['Medea', '2019-04-01', 'Fierce'],
      ],
    }),
  );
  expect(await readDiary(user)).toMatchObject([{reviewText: 'Fierce'}]);
});
