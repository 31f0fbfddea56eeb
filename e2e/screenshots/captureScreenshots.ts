import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import {loadSamples} from '../../dev/samples/loadSamples';
import {
  getButton,
  getVisibleText,
  selectTab,
  signIn,
  waitForContent,
} from '../support/actions';
import {test} from '../support/fixtures';

const OUTPUT_DIRECTORY = new URL('../../docs/screenshots/', import.meta.url);

async function saveScreenshot(page, fileName) {
  await waitForContent(page);
  await sharp(await page.screenshot({animations: 'disabled'}))
    .png({palette: true})
    .toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}

test('the README screenshots are remade from the sample content', async ({
  page,
  server,
}) => {
  await loadSamples(server.context);
  await page.emulateMedia({reducedMotion: 'reduce'});
  await signIn(page, server, {email: 'priya@example.com'}, '/');

  await page.getByRole('checkbox', {name: 'Musical'}).click();
  await page.getByRole('checkbox', {name: 'Drama'}).click();
  await page.getByRole('checkbox', {name: 'Saturday'}).click();
  await saveScreenshot(page, 'listings.png');

  await getButton(page, /The Last Tram Home/).click();
  await getButton(page, 'Buy tickets').waitFor();
  await saveScreenshot(page, 'production.png');

  await getButton(page, 'Rate and review').click();
  await getButton(page, 'Save').waitFor();
  await saveScreenshot(page, 'rate.png');

  await page.goto('/MyLists?segment=ranking');
  await getVisibleText(page, 'By score').waitFor();
  await saveScreenshot(page, 'ranking.png');

  await selectTab(page, 'Friends');
  await page.getByRole('article').first().waitFor();
  await saveScreenshot(page, 'friends.png');
});
