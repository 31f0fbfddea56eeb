import {
  getButton,
  getTextbox,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

test('a first sign-in shows a taken handle under its field', async ({
  page,
  server,
}) => {
  await server.createUser({handle: 'ana_1'});
  await page.goto('/SignIn');
  await submitEmailCode(page, server, 'new@example.com');

  await getTextbox(page, 'Display name').fill('Ana');
  await getTextbox(page, 'Handle').fill('Ana_1');
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toHaveText('That handle is taken.');
});

test('a refused token returns the user to sign-in', async ({page, server}) => {
  await signIn(page, server, await server.createUser());
  await server.query('delete from sessions');

  await page.reload();

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});
