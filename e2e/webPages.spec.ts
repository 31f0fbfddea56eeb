import {getButton} from './support/actions';
import {expect, test} from './support/fixtures';

test.use({javaScriptEnabled: false});

test('a user deletes their account on the web, without JavaScript', async ({
  page,
  server,
}) => {
  const user = await server.createUser();
  await page.goto('/privacy');
  await page.getByRole('link', {name: 'Delete your account'}).click();

  await page.getByLabel('E-mail').fill(user.email);
  await getButton(page, 'Send code').click();
  await expect(
    page.getByText(`We sent a code to ${user.email}.`),
  ).toBeVisible();
  await page.getByLabel('Code').fill(server.inbox.getLatestCode(user.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading')).toHaveText('Deletion complete');
  expect((await user.get('/me')).status).toBe(401);
});
