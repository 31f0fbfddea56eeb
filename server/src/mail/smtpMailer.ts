import {createTransport} from 'nodemailer';
import type {Settings} from '../settings';
import type {Mailer} from './Mailer';

// Shorter than the app's request timeout, so that the user sees our message.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({SMTP_URL, MAIL_FROM}: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({from: MAIL_FROM, ...message});
    },
  };
}
