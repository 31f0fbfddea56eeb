import {readFile} from 'node:fs/promises';
import {createArchive, readDiary} from '../server/test/support/history';
import {getButton, getVisibleText, selectTab, signIn} from './support/actions';
import {expect, test} from './support/fixtures';
import {pickFile} from './support/pickFile';

const HISTORY = `Show,Date,Stars,Notes
The Seagull,20/05/2024,4.5,Row F
Medea,,3,
Our School Play,18/12/2019,2,`;

let user, archive;

async function downloadText(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

test.beforeEach(async ({page, server}) => {
  [user, archive] = await Promise.all([
    server.createUser(),
    createArchive(server),
  ]);
  await signIn(page, server, user, '/ImportHistory');
});

test('matched rows and a chosen version arrive in Seen', async ({page}) => {
  await pickFile(page, HISTORY);
  await selectTab(page, '1 To choose');
  await getButton(page, /Choose from 2 versions/).click();
  await page.getByRole('radio', {name: /St. Anne Theatre/}).click();
  await getButton(page, 'Import 2 visits').click();
  await getButton(page, 'Go to Seen').click();

  await expect(getVisibleText(page, 'Row F')).toBeVisible();
  await expect(getVisibleText(page, 'St. Anne Theatre')).toBeVisible();
});

test('the user corrects the columns, the scale and the date order', async ({
  page,
}) => {
  await pickFile(page, 'What,Date,Rating\nMedea,03/04/2019,4');
  await getButton(page, /^Columns and scale/).click();
  await getButton(page, /^Title/).click();
  await page.getByRole('radio', {name: 'What (Medea)'}).click();
  await getButton(page, /^Scale/).click();
  await page.getByRole('radio', {name: 'Out of 10', exact: true}).click();
  await getButton(page, 'Close').click();
  await getButton(page, /Month first/).click();
  await getButton(page, 'Import 1 visit').click();
  await getButton(page, 'Go to Seen').waitFor();

  expect(await readDiary(user)).toMatchObject([
    {score: 4, seenOn: '2019-03-04'},
  ]);
});

test('the switch publishes notes as reviews', async ({page}) => {
  await pickFile(page, HISTORY);
  await page.getByRole('switch', {name: 'Publish notes as reviews'}).click();
  await getButton(page, 'Import 1 visit').click();
  await getButton(page, 'Go to Seen').waitFor();

  expect(await readDiary(user)).toMatchObject([{reviewText: 'Row F'}]);
});

test('rows left out are saved as a file', async ({page}) => {
  await pickFile(page, HISTORY);
  await selectTab(page, '1 Left out');

  expect(await downloadText(page, 'Save 2 rows for later')).toContain(
    'Medea,,3,\r\nOur School Play,2019-12-18,2,',
  );
});

test('an export holds nothing new for its own account', async ({page}) => {
  await user.put(`/log/${archive.seagull.id}`, {score: 8});
  await pickFile(page, await downloadText(page, 'Export my history'));

  await expect(getVisibleText(page, 'Already in your diary')).toBeVisible();
  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});

test('a preview that failed offline loads on reconnect', async ({
  page,
  context,
}) => {
  await getButton(page, 'Choose a file').waitFor();
  await context.setOffline(true);
  await pickFile(page, HISTORY);
  await getButton(page, 'Retry').waitFor();
  await context.setOffline(false);

  await expect(getButton(page, 'Import 1 visit')).toBeEnabled();
});
