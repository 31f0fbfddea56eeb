import {onTestFinished} from 'vitest';
import {startInbox} from '../../../dev/inbox';
import {createSmtpMailer} from '../../src/mail/smtpMailer';
import {startServer} from '../../src/startServer';
import {createHttpClient} from './httpClient';

/** Starts another server on the database of `server`, until the test ends. */
export async function startSecondServer(server, overrides = {}) {
  const {url, stop} = await startServer({...server.context, ...overrides});
  onTestFinished(stop);
  await server.waitForJobs();
  return {url, guest: createHttpClient(url)};
}

/** Returns the real mailer, addressed to an SMTP server that has stopped. */
export async function createStoppedMailer(server) {
  const inbox = await startInbox();
  await inbox.stop();
  return createSmtpMailer({
    ...server.context.settings,
    SMTP_URL: inbox.smtpUrl,
  });
}
