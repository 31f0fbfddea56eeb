import {systemClock} from '@bambalina/core/time/clock';
import {exitWithError} from './exitWithError';
import {handleUnrecordedJobResults} from './jobs/recovery';
import {DEFAULT_LIMITS} from './limits';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/smtpMailer';
import {parseSettings, serverSettingsSchema} from './settings';
import {startServer, stopOnSignals} from './startServer';

async function main(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  handleUnrecordedJobResults(logger);
  const server = await startServer({
    settings,
    mailer: createSmtpMailer(settings),
    clock: systemClock,
    limits: DEFAULT_LIMITS,
    logger,
  });
  stopOnSignals(server.stop);
}

await main().catch(exitWithError);
