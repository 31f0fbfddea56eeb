import {expect, onTestFinished, test} from 'vitest';
import {closeDatabase, connectDatabase} from '../../src/database/connection';
import {createLogger} from '../../src/logger';
import {createTestDatabase} from '../support/testDatabase';

test('closing the pool first runs a query that is waiting for a connection', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const db = connectDatabase(database.url, createLogger('silent'), {max: 1});
  const results = Promise.all([
    db.$client.query('select 1 as value'),
    db.$client.query('select 2 as value'),
  ]);

  await closeDatabase(db);

  expect(await results).toMatchObject([
    {rows: [{value: 1}]},
    {rows: [{value: 2}]},
  ]);
});
