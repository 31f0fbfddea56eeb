import {systemClock} from '@bambalina/core/time/clock';
import {test as baseTest, expect} from '@playwright/test';
import {mergeConfig, preview} from 'vite';
import {findFreePort} from '../../dev/freePort';
import {createLocalPush} from '../../dev/localPush';
import {createApiProxy} from '../../dev/preview/apiProxy';
import {createPushPlugin} from '../../dev/preview/pushPlugin';
import {createViteConfig} from '../../dev/preview/viteConfig';
import {startTestServer} from '../../server/test/support/startTestServer';

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    // Chromium logs every refused or offline request, which tests cause on purpose.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (['warning', 'error'].includes(message.type()) && !isNetworkLog) {
      problems.push(message.text());
    }
  });
  return problems;
}

export const test = baseTest.extend({
  /** One real server, database and inbox per worker, behind the built preview. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const port = await findFreePort();
      const previewUrl = `http://localhost:${port}`;
      const push = createLocalPush();
      const server = await startTestServer({
        push,
        clock: systemClock,
        variables: {PUBLIC_URL: previewUrl},
      });
      const previewServer = await preview(
        mergeConfig(createViteConfig('production'), {
          plugins: [createPushPlugin(push)],
          preview: {
            host: '127.0.0.1',
            port,
            strictPort: true,
            proxy: createApiProxy(server.url),
          },
        }),
      );
      await use({...server, previewUrl, push});
      await previewServer.close();
      await server.stop();
    },
    {scope: 'worker'},
  ],

  /** Every page depends on this, so each test starts with an empty database. */
  async baseURL({server}, use) {
    await server.reset();
    await use(server.previewUrl);
  },

  /** A console warning or an uncaught error fails the test. */
  async page({page}, use) {
    const problems = collectConsoleProblems(page);
    await use(page);
    expect(problems).toEqual([]);
  },

  /** A second phone, with its own storage. */
  async secondPage({browser}, use) {
    const page = await browser.newPage();
    const problems = collectConsoleProblems(page);
    await use(page);
    await page.context().close();
    expect(problems).toEqual([]);
  },
});

export {expect};
