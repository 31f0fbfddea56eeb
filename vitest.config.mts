import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'core', include: ['core/src/**/*.test.ts']}},
      {
        test: {
          name: 'server',
          include: ['{server/src,server/test,dev,test/sync}/**/*.test.ts'],
          globalSetup: 'server/test/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
