import {json} from 'node:stream/consumers';
import {createSolidImage} from '../server/test/support/images';
import {
  getButton,
  getTextbox,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

let user;

test.beforeEach(async ({page, server}) => {
  user = await server.createUser({handle: 'ana'});
  await signIn(page, server, user, '/Settings');
});

async function getStoredUser() {
  return (await user.get('/me')).body;
}

test('an edited profile shows in Settings', async ({page}) => {
  await getButton(page, 'Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  const buffer = await createSolidImage().png().toBuffer();
  await (
    await fileChooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
  await getButton(page, 'Remove photo').waitFor();
  await getTextbox(page, 'Handle').fill('Ana_Fila3');

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '@ana_fila3')).toBeVisible();
  await expect(page.locator('img[src*="/images/"]')).toBeAttached();
});

test('a notification switch is stored', async ({page}) => {
  await page.getByRole('switch', {name: 'Likes on my reviews'}).click();

  await expect
    .poll(getStoredUser)
    .toMatchObject({notifyOnFollow: true, notifyOnLike: false});
});

test('the stored language follows the device', async ({page}) => {
  await user.patch('/me', {language: 'es'});

  await page.reload();

  await expect.poll(getStoredUser).toMatchObject({language: 'en'});
});

test('Download my data shares a JSON file', async ({page}) => {
  const download = page.waitForEvent('download');

  await getButton(page, 'Download my data').click();

  const stream = await (await download).createReadStream();
  expect(await json(stream)).toMatchObject({
    version: 1,
    account: {email: 'ana@example.com'},
  });
});

test('signing out offline asks, then discards the unsent changes', async ({
  page,
  server,
}) => {
  const production = await server.createProduction();
  await page.route('/watchlist/**', route => route.abort());
  await page.goto(`/Production/${production.id}`);
  await getButton(page, 'Want to see').click();
  await page.getByLabel('Waiting to sync').waitFor();
  await page.goto('/Settings');
  await getButton(page, 'Sign out').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Sign out').click();
  await expect(
    getVisibleText(page, '1 change on this phone hasn’t been sent'),
  ).toBeVisible();
  await getButton(page, 'Discard and sign out').click();

  await getButton(page, 'Sign in').click();
  await page.context().setOffline(false);
  await submitEmailCode(page, server, user.email);
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('an offline sign-out ends the server’s session on reconnect', async ({
  page,
  server,
}) => {
  await user.post('/auth/sign-out');
  await getButton(page, 'Sign out').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();

  await page.context().setOffline(false);

  await expect.poll(() => server.query('select from sessions')).toEqual([]);
});

test('signing out everywhere ends the session of another phone', async ({
  page,
}) => {
  await getButton(page, 'Sign out everywhere').click();
  await getButton(page.getByRole('dialog'), 'Sign out everywhere').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});

test('deleting the account after a confirmation leaves a guest', async ({
  page,
  server,
}) => {
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await server.guest.get(`/users/${user.id}`)).status).toBe(404);
});
