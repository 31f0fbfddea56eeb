import {systemClock} from '@bambalina/core/time/clock';
import {connectDatabase} from '../database/connection';
import {migrateDatabase} from '../database/migrate';
import {exitWithError} from '../exitWithError';
import {createLogger} from '../logger';
import {databaseSettingsSchema, parseSettings} from '../settings';
import {parseCommand, USAGE} from './parseCommand';

async function main(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  if (!runCommand) {
    console.log(USAGE);
    return;
  }
  const {DATABASE_URL} = parseSettings(databaseSettingsSchema, process.env);
  const logger = createLogger('warn', process.stderr);
  const db = connectDatabase(DATABASE_URL, logger);
  try {
    await migrateDatabase(db, logger);
    await runCommand({db, clock: systemClock});
  } finally {
    await db.$client.end();
  }
}

await main().catch(exitWithError);
