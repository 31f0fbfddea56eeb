import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from '../dev/chromium';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
