import {beforeEach, expect, test} from 'vitest';
import {schedules} from '../../src/catalogue/tables';
import {exportCatalogue} from '../../src/spreadsheets/exportCatalogue';
import {setUpTestServer} from '../support/setUpTestServer';
import {importLines} from './importLines';

const server = setUpTestServer();

function exportWestEnd() {
  return exportCatalogue(server.context.db, 'WE');
}

beforeEach(async () => {
  await server.createVenue({name: 'Dark\u00a0House'});
  const venue = await server.createVenue({
    name: '@sohoplace',
    lat: 51.5155,
    lng: -0.1306,
  });
  const {id, work} = await server.createProduction({
    venue,
    title: '=1+1',
    genres: ['standup', 'solo'],
    synopsis: '"Quoted", then\na second line; and more.',
    credits: [
      {role: 'Cast', name: 'Sammy Davis, Jr.'},
      {role: 'Music; lyrics', name: '"Fats" Waller'},
      {role: 'Cast', name: 'Company: all'},
    ],
  });
  await server.context.db.insert(schedules).values([
    {
      productionId: id,
      slots: [
        {weekday: 6, time: '19:30'},
        {weekday: 3, time: '14:30'},
      ],
      startsOn: '2026-01-01',
      endsOn: '2027-02-28',
    },
    {
      productionId: id,
      slots: [{weekday: 7, time: '00:30'}],
      startsOn: '2027-03-01',
    },
  ]);
  await server.createProduction({
    venue,
    work,
    title: '=1+1',
    versionLabel: 'Second cast',
  });
});

test('export then import changes nothing', async () => {
  await server.createProduction({synopsis: 'Pasted\r\nfrom Windows.'});

  const report = await importLines(server, await exportWestEnd());

  expect(report).toMatchObject({
    faults: [],
    changes: [],
    counts: {venue: {unchanged: 3}, production: {unchanged: 3}},
  });
});

test('an export rebuilds its market in an empty database', async () => {
  const csv = await exportWestEnd();
  await server.reset();

  await importLines(server, csv);

  const listProductionLines = text =>
    text.split('\r\n').filter(line => line.includes('1+1'));
  expect(listProductionLines(await exportWestEnd())).toEqual(
    listProductionLines(csv),
  );
});

test('an export holds only its own market', async () => {
  await server.createProduction({title: 'Aida', market: 'BUE'});

  expect(await exportWestEnd()).not.toContain('Aida');
});
