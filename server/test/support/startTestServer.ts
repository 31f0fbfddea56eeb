import {startInbox} from '../../../dev/inbox';
import {
  createLocalSettings,
  createRaisedLimits,
} from '../../../dev/localSettings';
import {createLogger} from '../../src/logger';
import {createSmtpMailer} from '../../src/mail/smtpMailer';
import {startServer} from '../../src/startServer';
import {createFactories} from './factories';
import {createHttpClient} from './httpClient';
import {createTestDatabase} from './testDatabase';
import {setTimeout as sleep} from 'node:timers/promises';

// Every other table cascades from these.
const ROOT_TABLES = [
  'accounts',
  'productions',
  'works',
  'venues',
  'images',
  'email_codes',
  'passkey_challenges',
  'quota_uses',
];

/** Starts the real server on a throwaway database and a real SMTP inbox. */
export async function startTestServer({
  clock,
  limits = createRaisedLimits(),
  variables,
  push,
}) {
  const [database, inbox] = await Promise.all([
    createTestDatabase(),
    startInbox(),
  ]);
  const logLines = [];
  const settings = createLocalSettings({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    ...variables,
  });
  const {url, context, stop} = await startServer({
    settings,
    clock,
    limits,
    push,
    mailer: createSmtpMailer(settings),
    logger: createLogger('debug', {write: line => logLines.push(line)}),
  });

  async function query(text, values) {
    return (await context.db.$client.query(text, values)).rows;
  }

  /** Resolves when no job is running or due. */
  async function waitForJobs() {
    const dueJobs =
      'select from graphile_worker.jobs where run_at <= now() and attempts < max_attempts';
    while ((await query(dueJobs)).length > 0) {
      await sleep(20);
    }
  }

  await waitForJobs();
  return {
    url,
    context,
    inbox,
    logLines,
    query,
    waitForJobs,
    guest: createHttpClient(url),
    ...createFactories(context, url, inbox),
    async reset() {
      await query(ROOT_TABLES.map(table => `delete from ${table};`).join(''));
      inbox.messages.length = 0;
      logLines.length = 0;
    },
    async stop() {
      await stop();
      await Promise.all([inbox.stop(), database.drop()]);
    },
  };
}
