import AxeBuilder from '@axe-core/playwright';
import {fileURLToPath} from 'node:url';
import {runnerImport} from 'vite';
import {SAMPLE_EDITOR} from '../dev/samples/accounts';
import {loadSamples} from '../dev/samples/loadSamples';
import {
  getVisibleText,
  selectTab,
  signIn,
  waitForContent,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {createRouteParams, SCREEN_GROUPS} from './support/sampleScreens';

const SERIOUS_IMPACTS = ['serious', 'critical'];

// Playwright loads the app's files as CommonJS, which cannot require core's modules.
const {module: linking} = await runnerImport(
  fileURLToPath(new URL('../src/navigation/linking.ts', import.meta.url)),
);
const {Tabs, ...stackRoutes} = linking.createLinking('').config.screens;
const routes = {...Tabs.screens, ...stackRoutes};

function buildPath(routeName, params) {
  const pattern = routes[routeName].path ?? routes[routeName];
  return `/${pattern.replace(/:(\w+)\??/g, (_match, name) => params[name])}`;
}

async function findSeriousViolations(page) {
  // Legacy mode skips the extra page that only cross-origin frames need.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

test('every route has a screen to check', () => {
  const screenNames = Object.values(SCREEN_GROUPS).flatMap(Object.keys);

  expect(screenNames.sort()).toEqual(Object.keys(routes).sort());
});

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(`axe finds nothing serious on the ${groupName} screens`, async ({
    page,
    server,
  }) => {
    test.slow();
    await loadSamples(server.context);
    const params = await createRouteParams(server);
    // Text in the middle of a fade would fail the contrast rule.
    await page.emulateMedia({reducedMotion: 'reduce'});
    if (groupName !== 'guest') {
      await signIn(page, server, SAMPLE_EDITOR);
    }

    for (const [routeName, {prepare, expectedText}] of Object.entries(
      screens,
    )) {
      await test.step(routeName, async () => {
        await page.goto(buildPath(routeName, params));
        await prepare?.(page, server);
        await getVisibleText(page, expectedText).first().waitFor();
        await waitForContent(page);

        expect.soft(await findSeriousViolations(page), routeName).toEqual([]);
      });
    }
  });
}

test('axe finds nothing serious in any segment of My lists', async ({
  page,
  server,
}) => {
  await loadSamples(server.context);
  await page.emulateMedia({reducedMotion: 'reduce'});
  await signIn(page, server, SAMPLE_EDITOR, '/MyLists');

  for (const name of ['Seen', 'Ranking', 'Want to see']) {
    await selectTab(page, name);
    await waitForContent(page);
    expect.soft(await findSeriousViolations(page), name).toEqual([]);
  }
});
