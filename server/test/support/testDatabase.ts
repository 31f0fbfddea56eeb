import {randomBytes} from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  runAdminQuery,
} from '../../../dev/localDatabase';
import {connectDatabase} from '../../src/database/connection';
import {migrateDatabase} from '../../src/database/migrate';
import {createLogger} from '../../src/logger';

/** Creates a throwaway database: a copy of the migrated template by default. */
export async function createTestDatabase(
  templateName = process.env.TEST_TEMPLATE_DATABASE,
) {
  const name = `bambalina_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name, templateName);
  // Only a crash of PostgreSQL itself can lose a commit that skips the fsync.
  await runAdminQuery(`alter database ${name} set synchronous_commit = off`);
  return {name, url, drop: () => dropDatabase(name)};
}

/** Migrates once per test run, and returns the teardown function. */
export async function createTemplateDatabase() {
  const template = await createTestDatabase('template0');
  const logger = createLogger('silent');
  const db = connectDatabase(template.url, logger);
  await migrateDatabase(db, logger);
  await db.$client.end();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
