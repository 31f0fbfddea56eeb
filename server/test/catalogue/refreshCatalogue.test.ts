import {expect, test} from 'vitest';
import {getCatalogueVersion} from '../../src/catalogue/catalogueVersion';
import {refreshCatalogue} from '../../src/catalogue/refreshCatalogue';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

const SATURDAY_EVENING = [{weekday: 6, time: '19:30'}];

async function runJobAt(instant) {
  server.clock.set(instant);
  await refreshCatalogue(server.context);
}

async function listDates({id}, month) {
  const {body} = await server.guest.get(
    `/productions/${id}/performances?month=${month}`,
  );
  return body.items.map(({startsAt}) => startsAt.slice(0, 10));
}

test.each([
  ['2027-01-09T02:59Z', 'upcoming'],
  ['2027-01-09T03:00Z', 'running'],
  ['2027-01-11T02:59Z', 'running'],
  ['2027-01-11T03:00Z', 'closed'],
])(
  'at %s a Buenos Aires run from 9 to 10 January is stored as %s',
  async (instant, status) => {
    await server.createProduction({
      market: 'BUE',
      openingDate: '2027-01-09',
      closingDate: '2027-01-10',
    });
    await runJobAt(instant);
    expect(await server.query('select status from productions')).toEqual([
      {status},
    ]);
  },
);

test('a weekly repeat is topped up to 26 weeks ahead', async () => {
  const production = await server.createProduction({slots: SATURDAY_EVENING});
  expect(await listDates(production, '2027-07')).toEqual(['2027-07-03']);
  await runJobAt('2027-01-14T19:00Z');
  expect(await listDates(production, '2027-07')).toEqual([
    '2027-07-03',
    '2027-07-10',
  ]);
});

test('a second run changes no performance', async () => {
  await server.createProduction({slots: SATURDAY_EVENING});
  const selectRows = () =>
    server.query('select * from performances order by starts_at');
  const expectedRows = await selectRows();
  await runJobAt('2027-01-07T20:00Z');
  expect(await selectRows()).toEqual(expectedRows);
});

test('a run that changes nothing keeps the catalogue version', async () => {
  await server.createProduction({slots: SATURDAY_EVENING});
  const expectedVersion = await getCatalogueVersion(server.context.db);
  await runJobAt('2027-01-07T20:00Z');
  expect(await getCatalogueVersion(server.context.db)).toBe(expectedVersion);
});

test('a cancelled date stays cancelled', async () => {
  const production = await server.createProduction({slots: SATURDAY_EVENING});
  await server.query(
    `update performances set cancelled = true where starts_at = '2027-01-16T19:30Z'`,
  );
  await runJobAt('2027-01-07T20:00Z');
  expect(await listDates(production, '2027-01')).toEqual([
    '2027-01-09',
    '2027-01-23',
    '2027-01-30',
  ]);
});

test('a shortened run loses its later repeats', async () => {
  const production = await server.createProduction({slots: SATURDAY_EVENING});
  await server.query(`update productions set closing_date = '2027-01-16'`);
  await runJobAt('2027-01-07T20:00Z');
  expect(await listDates(production, '2027-01')).toEqual([
    '2027-01-09',
    '2027-01-16',
  ]);
});

test('past and single performances outlive a removed repeat', async () => {
  const production = await server.createProduction({
    slots: SATURDAY_EVENING,
    startsAt: ['2027-01-20T14:30Z'],
  });
  await server.query('delete from schedules');
  await runJobAt('2027-01-10T12:00Z');
  expect(await listDates(production, '2027-01')).toEqual([
    '2027-01-09',
    '2027-01-20',
  ]);
});
