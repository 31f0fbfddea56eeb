import {expect, test} from 'vitest';
import {buildXlsx} from '../support/buildXlsx';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
const HEADER = 'market,venue,title,opening_date';

async function uploadFile(
  content,
  {query = '', role = 'editor', language = 'en'} = {},
) {
  const user = await server.createUser({role});
  const formData = new FormData();
  formData.append('file', new Blob([content]), 'season.csv');
  return user.post(`/editor/imports${query}`, formData, {
    'accept-language': language,
  });
}

function listOpeningDates() {
  return server.query('select opening_date::text as date from productions');
}

test('only an editor can import', async () => {
  expect((await uploadFile(HEADER, {role: 'user'})).status).toBe(403);
});

test('only an editor can export', async () => {
  const user = await server.createUser();

  expect((await user.get('/editor/exports/WE')).status).toBe(403);
});

test('a dry run lists the changes and stores nothing', async () => {
  const {body} = await uploadFile(`${HEADER}\nWE,Lyric,Hamlet,2027-01-02`, {
    query: '?dryRun=true',
  });

  expect(body.changes).toMatchObject([
    {row: 2, recordType: 'venue', action: 'created', name: 'Lyric'},
    {row: 2, recordType: 'work', action: 'created', name: 'Hamlet'},
    {
      row: 2,
      recordType: 'production',
      action: 'created',
      name: 'Hamlet (2027)',
    },
  ]);
  expect(await server.query('select from venues')).toEqual([]);
});

test('a workbook is recognized by its content, whatever its name', async () => {
  await uploadFile(
    buildXlsx({
      Season: [
        HEADER.split(','),
        ['WE', 'Lyric', 'Hamlet', new Date('2027-03-04')],
      ],
    }),
  );

  expect(await listOpeningDates()).toEqual([{date: '2027-03-04'}]);
});

test('each error cell of a workbook is a fault with its row and column', async () => {
  const workbook = buildXlsx({
    Season: [
      [...HEADER.split(','), 'closing_date', 'synopsis'],
      ['BUE', 'Colón', 'Aida', '2027-03-04', {error: '#N/A'}],
      ['BUE', 'Colón', 'Tosca', '2027-03-04', '', {error: '#REF!'}],
    ],
  });

  const {body} = await uploadFile(workbook, {query: '?dryRun=true'});

  expect(body.faults).toEqual([
    {row: 2, column: 'closing_date', message: 'A formula failed in this cell.'},
    {row: 3, column: 'synopsis', message: 'A formula failed in this cell.'},
  ]);
});

test('a bad row is refused in the language of the request', async () => {
  const {status, body} = await uploadFile(
    'Mercado;Teatro;Título;Estreno\nBUE;Colón;Aida;31/02/2027',
    {language: 'es'},
  );

  expect([status, body.code]).toEqual([400, 'invalid_rows']);
  expect(body.message).toContain(
    'Fila 2, columna Estreno: “31/02/2027”: Ingresá una fecha',
  );
});

test('ambiguous dates are refused when no order is given', async () => {
  const {status, body} = await uploadFile(
    `${HEADER}\nWE,Lyric,Hamlet,03/04/2027`,
  );

  expect([status, body.code]).toEqual([400, 'ambiguous_dates']);
});

test('dateOrder settles ambiguous dates', async () => {
  await uploadFile(`${HEADER}\nWE,Lyric,Hamlet,03/04/2027`, {
    query: '?dateOrder=month-first',
  });

  expect(await listOpeningDates()).toEqual([{date: '2027-03-04'}]);
});
