import {routes} from '@bambalina/core/api/routes';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import Papa from 'papaparse';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {buildDrawnPosterPath} from '../../src/pages/posters/posterPath';
import {buildXlsx} from '../support/buildXlsx';
import {createImageUpload, createSolidImage} from '../support/images';
import {setUpTestServer} from '../support/setUpTestServer';
import {listBoundaryValues, listCorruptFiles} from './generator/badValues';
import {
  buildUrl,
  buildValidInput,
  findValidInput,
  isInputAccepted,
  listBadInputs,
  sendInput,
} from './generator/routeInputs';
import {renewProduction, storeRecords} from './generator/storeRecords';

const MULTIPART = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"';

const MALFORMED_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['application/json', JSON.stringify({text: 'x'.repeat(70_000)})],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['application/x-www-form-urlencoded', 'a=%zz'],
  [';', '{}'],
  ['multipart/form-data', 'no boundary'],
  [MULTIPART, `${PART_HEADER}\r\n\r\nno file name\r\n--b--`],
  [MULTIPART, `${PART_HEADER}; filename="a"\r\n\r\nno closing boundary`],
];

const CATALOGUE_ROW = {
  market: 'WE',
  venue: 'Globe',
  area: 'Soho',
  address: '21 New Globe Walk',
  lat: '51.5',
  lng: '-0.1',
  title: 'Macbeth',
  work: 'Macbeth',
  version: 'Revival',
  genres: 'drama',
  opening_date: '2027-01-01',
  closing_date: '2027-01-31',
  schedule: 'Sat 19:30',
  credits: 'Director: A. Name',
  synopsis: 'A tragedy',
  runtime: '120',
  ticket_url: 'https://tickets.example.com/macbeth',
};

const allRoutes = Object.values(routes);
const readRoutes = allRoutes.filter(({method}) => method === 'GET');
// The writes that take no input include those that end the session.
const writeRoutes = allRoutes.filter(
  ({method, params, query, body, upload}) =>
    method !== 'GET' && (params || query || body || upload),
);

const server = setUpTestServer({keepsData: true});
let records, editor;

beforeAll(async () => {
  records = await storeRecords(server);
  ({editor} = records);
});
beforeEach(async () => {
  records = await renewProduction(server, records);
});

function buildValidUrl(route) {
  return buildUrl(route, buildValidInput(route, records.samplesByName));
}

function expectNoServerError({status}, {method, path}, input) {
  if (status >= 500) {
    const logLine = server.logLines.findLast(line =>
      line.includes('request failed'),
    );
    const inputText = JSON.stringify(input).slice(0, 400);
    expect
      .soft(status, `${method} ${path} ${inputText}\n${logLine}`)
      .toBeLessThan(500);
  }
}

test('the generator builds a valid input for every route', () => {
  const uncoveredRoutes = allRoutes.filter(
    route =>
      !isInputAccepted(route, buildValidInput(route, records.samplesByName)),
  );
  expect(uncoveredRoutes.map(({path}) => path)).toEqual([]);
});

test.each([...readRoutes, ...writeRoutes])(
  'no corrupt field or forged cursor gives a 5xx on $method $path',
  async route => {
    const valid = await findValidInput(editor, route, records);
    expectNoServerError(valid.response, route, valid.input);
    for (const input of listBadInputs(route, valid, records.samplesByName)) {
      expectNoServerError(await sendInput(editor, route, input), route, input);
    }
  },
);

test('no malformed, deep or oversized body gives a 5xx', async () => {
  for (const route of writeRoutes) {
    for (const [contentType, body] of MALFORMED_BODIES) {
      const response = await fetch(server.url + buildValidUrl(route), {
        method: route.method,
        headers: {
          authorization: `Bearer ${editor.token}`,
          'content-type': contentType,
        },
        body,
      });
      await response.arrayBuffer();
      expectNoServerError(response, route, {contentType, body});
    }
  }
});

test('no malformed header or percent-encoding gives a 5xx', async () => {
  const headers = {
    'accept-language': ';q=,*',
    'accept-encoding': ';q=x',
    'if-none-match': '"',
  };
  for (const route of readRoutes) {
    const url = buildValidUrl(route);
    for (const response of await Promise.all([
      editor.get(url, headers),
      editor.get(url, {authorization: 'Bearer \u00ff%00'}),
      editor.get(`${url}&%zz=%c3`),
      editor.get(url.replace('?', '%c3?')),
    ])) {
      expectNoServerError(response, route, url);
    }
  }
});

test('no corrupt file gives a 5xx on an upload route', async () => {
  const rows = [Object.keys(CATALOGUE_ROW), Object.values(CATALOGUE_ROW)];
  const validFiles = await Promise.all([
    ...['jpeg', 'png', 'webp'].map(format =>
      createSolidImage().toFormat(format).toBuffer(),
    ),
    Buffer.from(Papa.unparse(rows)),
    buildXlsx({Season: rows}),
  ]);
  for (const route of allRoutes.filter(({upload}) => upload)) {
    for (const [fileIndex, bytes] of validFiles
      .flatMap(listCorruptFiles)
      .entries()) {
      const response = await editor.request(
        route.method,
        buildValidUrl(route),
        createImageUpload(bytes),
      );
      expectNoServerError(response, route, {fileIndex});
    }
  }
});

test('no corrupt cell gives a 5xx on a catalogue import', async () => {
  const changes = Object.entries(CATALOGUE_ROW).flatMap(([column, cell]) =>
    listBoundaryValues(cell).map(value => ({[column]: value})),
  );
  for (const change of changes) {
    const csv = Papa.unparse([{...CATALOGUE_ROW, ...change}]);
    const response = await editor.post(
      '/editor/imports',
      createImageUpload(csv),
    );
    expectNoServerError(response, routes.importCatalogue, change);
  }
});

test('no value that the tests above stored gives a 5xx when it is read', async () => {
  const listIds = async query => (await server.query(query)).map(({id}) => id);
  const paths = readRoutes.map(route =>
    buildValidUrl(route).replace('limit=1', 'limit=100'),
  );
  for (const kind of ['production', 'venue', 'user']) {
    const ids = await listIds(`select id from ${kind}s`);
    paths.push(...ids.map(id => buildLinkPath(kind, id)));
  }
  const posterIds = await listIds(
    'select distinct on (title) id from productions',
  );
  paths.push(...posterIds.map(id => buildDrawnPosterPath(id, 'en')));

  for (const path of paths) {
    expectNoServerError(await editor.get(path), {method: 'GET', path}, {});
  }
});
