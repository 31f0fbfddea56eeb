import {
  getButton,
  getTextbox,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {addVirtualAuthenticator} from './support/passkeys';

async function signUp(page, server, handle) {
  await submitEmailCode(page, server, 'new@example.com');
  await getTextbox(page, 'Display name').fill('Ana');
  await getTextbox(page, 'Handle').fill(handle);
  await getButton(page, 'Continue').click();
}

test('a first sign-in shows a taken handle under its field', async ({
  page,
  server,
}) => {
  await server.createUser({handle: 'ana_1'});
  await page.goto('/SignIn');

  await signUp(page, server, 'Ana_1');

  await expect(page.getByRole('alert')).toHaveText('That handle is taken.');
});

for (const buttonName of ['Not now', 'Back']) {
  test(`a guest’s action resumes after ${buttonName} on the passkey offer`, async ({
    page,
    server,
  }) => {
    const production = await server.createProduction();
    await page.goto(`/Production/${production.id}`);
    await getButton(page, 'Rate and review').click();
    await signUp(page, server, 'ana');
    await getButton(page, 'Add a passkey').waitFor();

    await getButton(page, buttonName).click();

    await expect(
      page.getByRole('switch', {name: 'Contains spoilers'}),
    ).toBeVisible();
  });
}

test('a refused token returns the user to sign-in', async ({page, server}) => {
  await signIn(page, server, await server.createUser());
  await server.query('delete from sessions');

  await page.reload();

  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();
});

test('an unreachable server never signs the user out', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.createUser({handle: 'ana'}));
  await page.route('/me', route => route.abort());

  await page.goto('/Settings');
  await page.getByRole('switch', {name: 'New followers'}).click();

  await expect(
    getVisibleText(page, 'We couldn’t reach Bambalina'),
  ).toBeVisible();
  await expect(getVisibleText(page, '@ana')).toBeVisible();
});

test.describe('a passkey added at the first sign-in', () => {
  test.beforeEach(async ({page, server}) => {
    await addVirtualAuthenticator(page);
    await page.goto('/Settings');
    await getButton(page, 'Sign in').click();
    await signUp(page, server, 'ana');
    await getButton(page, 'Add a passkey').click();
  });

  async function signInAgainWithPasskey(page) {
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign in').click();
    await getButton(page, 'Sign in with a passkey').click();
  }

  test('signs the same user in with no typing', async ({page}) => {
    await signInAgainWithPasskey(page);

    await expect(getVisibleText(page, '@ana')).toBeVisible();
  });

  test('is refused once it is removed in Settings', async ({page}) => {
    await getButton(page, 'Passkeys').click();
    await getButton(page, /^Remove the passkey/).click();
    await getButton(page, 'Remove').click();
    await getVisibleText(page, 'No passkeys yet').waitFor();
    await getButton(page, 'Back').click();

    await signInAgainWithPasskey(page);

    await expect(
      getVisibleText(page, 'That passkey didn’t work'),
    ).toBeVisible();
  });
});
