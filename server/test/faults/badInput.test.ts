import {routes} from '@bambalina/core/api/routes';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {inspect} from 'node:util';
import {beforeAll, expect, test} from 'vitest';
import {buildDrawnPosterPath} from '../../src/pages/posters/posterPath';
import {setUpTestServer} from '../support/setUpTestServer';
import {listBadInputs} from './generator/badInputs';
import {
  buildUrl,
  buildValidInput,
  findValidInput,
  isInputAccepted,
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

function buildValidUrl(route) {
  return buildUrl(route, buildValidInput(route, records.samplesByName));
}

function expectNoServerError({status}, {method, path}, input) {
  if (status >= 500) {
    const logLine = server.logLines.findLast(line =>
      line.includes('request failed'),
    );
    const inputText = inspect(input, {depth: 4, maxStringLength: 400});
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
  'no corrupt field, cursor or file gives a 5xx on $method $path',
  async route => {
    const routeRecords =
      route.method === 'GET' ? records : await renewProduction(server, records);
    const valid = await findValidInput(editor, route, routeRecords);
    expectNoServerError(valid.response, route, valid.input);
    for (const input of listBadInputs(
      route,
      valid,
      routeRecords.samplesByName,
    )) {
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
