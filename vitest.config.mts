import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    // A test file runs at most two servers of 10 connections each, and
    // PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // Loading modules takes longer than most files' tests, so files are not
    // isolated. A test must restore any global that it replaces.
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/src/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{server/src,server/test,dev,test/sync}/**/*.test.ts'],
          isolate: false,
          globalSetup: 'server/test/support/globalSetup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: {poll: {timeout: 40_000}},
        },
      },
    ],
  },
});
