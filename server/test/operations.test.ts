import {routes} from '@bambalina/core/api/routes';
import {expect, test} from 'vitest';
import {buildApp} from '../src/app';
import {connectDatabase} from '../src/database/connection';
import {setUpTestServer} from './support/setUpTestServer';

const server = setUpTestServer();

test('GET /health returns the server time, which no cache may store', async () => {
  const {body, headers} = await server.guest.get('/health');
  expect(body).toEqual({status: 'ok', time: '2027-01-07T19:00:00.000Z'});
  expect(headers.get('cache-control')).toBe('no-store');
});

test('GET /health answers 503 without a database connection', async () => {
  const {settings, logger} = server.context;
  const db = connectDatabase(settings.DATABASE_URL, logger);
  const app = await buildApp({...server.context, db});
  await db.$client.end();

  const {statusCode} = await app.inject('/health');
  await app.close();

  expect(statusCode).toBe(503);
});

test('GET /openapi.json describes every route', async () => {
  const {body} = await server.guest.get('/openapi.json');
  const operationIds = Object.values(body.paths)
    .flatMap(Object.values)
    .map(({operationId}) => operationId);
  expect(operationIds).toEqual(expect.arrayContaining(Object.keys(routes)));
});
