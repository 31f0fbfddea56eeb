import {expect} from '@playwright/test';

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', {name, exact: true});
}

/** Screens under the top one stay in the DOM, so text needs the visibility filter. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({visible: true});
}

export function selectTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).click();
}

/** Resolves when no skeleton or spinner is left. */
export function waitForContent(page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Completes the e-mail and code steps of the open sign-in screen, in either language. */
export async function submitEmailCode(page, server, email) {
  await getTextbox(page, 'E-mail').fill(email);
  await page.keyboard.press('Enter');
  const codeInput = getTextbox(page, /6-digit code|Código de 6 dígitos/);
  await codeInput.waitFor();
  await codeInput.fill(server.inbox.getLatestCode(email));
  await page.keyboard.press('Enter');
  await expect(codeInput).toBeHidden();
}

/** Signs an existing user in through the real screens, then opens `path`. */
export async function signIn(page, server, user, path) {
  await page.goto('/SignIn');
  await submitEmailCode(page, server, user.email);
  if (path) {
    await page.goto(path);
  }
}
