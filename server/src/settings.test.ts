import {expect, test} from 'vitest';
import {parseSettings, serverSettingsSchema} from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/bambalina',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'hello@example.com',
  PUBLIC_URL: 'https://example.com/',
  AUTH_SECRET: 'x'.repeat(32),
};

function parseVariables(variables) {
  return parseSettings(serverSettingsSchema, {
    ...REQUIRED_VARIABLES,
    ...variables,
  });
}

test('the server listens on loopback port 3000 by default', () => {
  expect(parseVariables({})).toMatchObject({HOST: '127.0.0.1', PORT: 3000});
});

test('PUBLIC_URL is reduced to its origin', () => {
  expect(parseVariables({}).PUBLIC_URL).toBe('https://example.com');
});

test('TRUST_PROXY takes a list of addresses and ranges', () => {
  const {TRUST_PROXY} = parseVariables({
    TRUST_PROXY: '127.0.0.1, 192.0.2.0/24',
  });
  expect(TRUST_PROXY).toEqual(['127.0.0.1', '192.0.2.0/24']);
});

test('one error names every missing or empty variable', () => {
  expect(() => parseVariables({SMTP_URL: undefined, AUTH_SECRET: ''})).toThrow(
    'SMTP_URL: is not set\n  AUTH_SECRET: is not set',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/bambalina'],
  ['SMTP_URL', 'https://example.com'],
  ['AUTH_SECRET', 'too short'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['APPLE_TEAM_ID', 'app.bambalina'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseVariables({[name]: value})).toThrow(name);
});
