import {defineConfig} from '@playwright/test';
import testConfig from '../playwright.config';

export default defineConfig(testConfig, {
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.ts',
  use: {deviceScaleFactor: 2},
});
