import {systemClock} from '@bambalina/core/time/clock';
import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {onTestFinished, vi} from 'vitest';
import {startInbox} from '../../../dev/inbox';
import {connectDatabase} from '../../src/database/connection';
import {createLogger} from '../../src/logger';
import {createFactories} from './factories';
import {createHttpClient} from './httpClient';
import {spawnServerProcess} from './serverProcess';
import {startTcpProxy} from './tcpProxy';
import {createTestDatabase} from './testDatabase';

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, {timeout: 40_000, interval: 20});
}

async function startDatabaseProxy(databaseUrl) {
  const {host, port} = new pg.Client({connectionString: databaseUrl});
  const proxy = await startTcpProxy(
    host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port},
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return {...proxy, url: url.href};
}

/** A throwaway database and an SMTP inbox, which server processes reach through proxies. */
export async function startDeployment({templateName} = {}) {
  const database = await createTestDatabase(templateName);
  const db = connectDatabase(database.url, createLogger('silent'));
  const databaseProxy = await startDatabaseProxy(database.url);
  const inbox = await startInbox();
  const smtpProxy = await startTcpProxy({
    host: '127.0.0.1',
    port: new URL(inbox.smtpUrl).port,
  });
  const sharedVariables = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: `smtp://127.0.0.1:${smtpProxy.port}`,
    MAIL_FROM: 'no-reply@example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
  };
  const serverProcesses = [];

  function spawnServer(variables) {
    const serverProcess = spawnServerProcess({
      ...sharedVariables,
      ...variables,
    });
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  async function query(text, values) {
    return (await db.$client.query(text, values)).rows;
  }

  return {
    databaseProxy,
    smtpProxy,
    inbox,
    query,
    spawnServer,
    async startServer(variables) {
      const serverProcess = spawnServer(variables);
      const url = await serverProcess.waitForUrl();
      return {
        ...serverProcess,
        ...createFactories({db, clock: systemClock}, url, inbox),
        url,
        guest: createHttpClient(url),
        createClient: ({token}) => createHttpClient(url, token),
      };
    },
    /** Sends a rating that stays in flight, waiting for a row lock, until `releaseLock()`. */
    async startBlockedRating(user, {id}) {
      const client = await db.$client.connect();
      await client.query('begin');
      await client.query('select from productions where id = $1 for update', [
        id,
      ]);
      const response = user.put(`/log/${id}`, {
        score: 8,
        reviewText: 'Blocked review',
      });
      const lockWaits = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      await waitUntil(async () => (await query(lockWaits)).length > 0);
      return {response, releaseLock: () => client.release(true)};
    },
    waitForJobs() {
      const pendingJobs =
        'select from graphile_worker.jobs where attempts < max_attempts';
      return waitUntil(async () => (await query(pendingJobs)).length === 0);
    },
    countPasskeyMails: ({email}) =>
      inbox.messages.filter(
        ({to, subject}) => to === email && subject.includes('passkey'),
      ).length,
    async stop() {
      serverProcesses.forEach(({sendSignal}) => sendSignal('SIGKILL'));
      await Promise.all(serverProcesses.map(({exitCode}) => exitCode));
      await Promise.all([databaseProxy.stop(), smtpProxy.stop()]);
      await Promise.all([db.$client.end(), inbox.stop(), database.drop()]);
    },
  };
}

/** Starts a deployment that stops when the current test ends. */
export async function startTestDeployment() {
  const deployment = await startDeployment();
  onTestFinished(deployment.stop);
  return deployment;
}
