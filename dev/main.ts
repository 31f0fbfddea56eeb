import {systemClock} from '@bambalina/core/time/clock';
import {parseArgs} from 'node:util';
import {createServer, mergeConfig} from 'vite';
import {exitWithError} from '../server/src/exitWithError';
import {createLogger} from '../server/src/logger';
import {createSmtpMailer} from '../server/src/mail/smtpMailer';
import {startServer, stopOnSignals} from '../server/src/startServer';
import {INBOX_PATH} from './devEndpoints';
import {findFreePort} from './freePort';
import {startInbox} from './inbox';
import {dropDatabase, ensureDatabase} from './localDatabase';
import {createLocalPush} from './localPush';
import {createLocalSettings, createRaisedLimits} from './localSettings';
import {createApiProxy} from './preview/apiProxy';
import {createInboxPlugin} from './preview/inboxPlugin';
import {createPushPlugin} from './preview/pushPlugin';
import {createViteConfig} from './preview/viteConfig';
import {loadSamples} from './samples/loadSamples';

const API_PORT = 3000;
const PREVIEW_PORT = 5173;

function hidePassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.password &&= '***';
  return url.href;
}

async function main(): Promise<void> {
  const {values: options} = parseArgs({
    options: {reset: {type: 'boolean'}, instance: {type: 'string'}},
  });
  // `--instance NAME` lets a second checkout run beside the first.
  const databaseName = ['bambalina_dev', options.instance]
    .filter(Boolean)
    .join('_');
  if (options.reset) {
    await dropDatabase(databaseName);
  }
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startInbox(({to, subject}) =>
    console.log(`E-mail to ${to}: ${subject}`),
  );
  const push = createLocalPush();
  const previewPort = await findFreePort(PREVIEW_PORT);
  const settings = createLocalSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: `http://localhost:${previewPort}`,
    PORT: String(await findFreePort(API_PORT)),
  });

  const server = await startServer({
    settings,
    mailer: createSmtpMailer(settings),
    push,
    clock: systemClock,
    limits: createRaisedLimits(),
    logger: createLogger('warn'),
  });
  await loadSamples(server.context);

  const preview = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [createInboxPlugin(inbox), createPushPlugin(push)],
      server: {
        host: '127.0.0.1',
        port: previewPort,
        strictPort: true,
        proxy: createApiProxy(server.url),
      },
    }),
  );
  await preview.listen();
  stopOnSignals(async () => {
    await preview.close();
    await server.stop();
    await inbox.stop();
  });

  console.log(`Bambalina is running with sample content.

  Preview   ${settings.PUBLIC_URL}
  Panel     ${settings.PUBLIC_URL}/#dev-panel
  API       ${server.url}
  Inbox     ${settings.PUBLIC_URL}${INBOX_PATH}
  Database  ${hidePassword(databaseUrl)}
`);
}

await main().catch(exitWithError);
