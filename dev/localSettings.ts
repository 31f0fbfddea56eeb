import {randomBytes} from 'node:crypto';
import {DEFAULT_LIMITS, type Limits} from '../server/src/limits';
import {
  parseSettings,
  serverSettingsSchema,
  type Settings,
} from '../server/src/settings';

const RAISED_LIMIT = 1_000_000_000;

export function createRaisedLimits(): Limits {
  const limits = structuredClone(DEFAULT_LIMITS);
  limits.userRequestsPerMinute = RAISED_LIMIT;
  limits.guestRequestsPerMinute = RAISED_LIMIT;
  for (const quota of Object.values(limits.quotas)) {
    quota.maxCount = RAISED_LIMIT;
  }
  return limits;
}

export function createLocalSettings(
  variables: Record<string, string>,
): Settings {
  return parseSettings(serverSettingsSchema, {
    MAIL_FROM: 'Bambalina <no-reply@example.com>',
    CONTACT_EMAIL: 'contact@example.com',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    ...variables,
  });
}
