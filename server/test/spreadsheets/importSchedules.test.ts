import {expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {importLines} from './importLines';

const server = setUpTestServer();
const PRODUCTION_ID = '5f0c2f0e-8f57-4a3e-9d0b-0d5d1c1a2b3c';

function importRun({
  market = 'WE',
  openingDate = '2027-03-27',
  closingDate = '2027-04-03',
  schedule = 'Sat 19:30',
} = {}) {
  return importLines(
    server,
    'market,venue,title,opening_date,closing_date,schedule,id',
    `${market},Lyric,Hamlet,${openingDate},${closingDate},${schedule},${PRODUCTION_ID}`,
  );
}

async function listStartTimes() {
  const rows = await server.query(
    'select starts_at from performances where not cancelled order by 1',
  );
  return rows.map(row => `${row.starts_at.toISOString().slice(5, 16)}Z`);
}

function cancelOpeningNight() {
  return server.query(
    `update performances set cancelled = true where starts_at = '2027-03-27T19:30Z'`,
  );
}

test('a London schedule keeps 19:30 across the clock change', async () => {
  await importRun();

  expect(await listStartTimes()).toEqual(['03-27T19:30Z', '04-03T18:30Z']);
});

test('an unchanged schedule keeps its cancelled night when the run is extended', async () => {
  await importRun();
  await cancelOpeningNight();

  await importRun({closingDate: '2027-04-10', schedule: 'sáb 19:30'});

  expect(await listStartTimes()).toEqual(['04-03T18:30Z', '04-10T18:30Z']);
});

test('a new curtain time leaves a cancelled date cancelled', async () => {
  await importRun();
  await cancelOpeningNight();

  await importRun({schedule: 'Sat 20:00'});

  expect(await listStartTimes()).toEqual(['04-03T19:00Z']);
});

test('an earlier closing date removes the performances after it', async () => {
  await importRun();

  await importRun({closingDate: '2027-03-31', schedule: ''});

  expect(await listStartTimes()).toEqual(['03-27T19:30Z']);
});

test.each([
  ['', '03-20T19:30Z'],
  ['Sat 19:30', '03-20T19:30Z'],
  ['Sat 19:30 from 2027-03-27', '03-27T19:30Z'],
])(
  'with an earlier opening date, the schedule %j starts at %s',
  async (schedule, expectedStart) => {
    await importRun();

    await importRun({openingDate: '2027-03-20', schedule});

    expect((await listStartTimes())[0]).toBe(expectedStart);
  },
);

test('a move to another market keeps local times and cancelled nights', async () => {
  await importRun();
  await cancelOpeningNight();

  await importRun({market: 'BWY'});

  expect(await listStartTimes()).toEqual(['04-03T23:30Z']);
});

test('a schedule that ends before the opening date is a fault', async () => {
  const {faults} = await importRun({schedule: 'Sat 19:30 until 2027-01-01'});

  expect(faults).toMatchObject([{row: 2, column: 'schedule'}]);
});
