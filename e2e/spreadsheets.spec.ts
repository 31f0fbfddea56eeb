import {readFile} from 'node:fs/promises';
import {getButton, getVisibleText, signIn} from './support/actions';
import {expect, test} from './support/fixtures';
import {pickFile} from './support/pickFile';

const HEADER = 'market,venue,title,opening_date';

function listProductions(server) {
  return server.query('select title, opening_date::text from productions');
}

test.beforeEach(async ({page, server}) => {
  const editor = await server.createUser({role: 'editor'});
  await signIn(page, server, editor, '/EditorSpreadsheets');
});

test('a file is previewed, and stored only on Import', async ({
  page,
  server,
}) => {
  await pickFile(page, `${HEADER}\nWE,Lyric,Hamlet,2026-03-14`);
  await expect(getVisibleText(page, 'Row 2 · New production')).toBeVisible();
  expect(await listProductions(server)).toEqual([]);

  await getButton(page, 'Import 3 changes').click();

  await expect(page.getByRole('heading', {name: 'Imported'})).toBeVisible();
  expect(await listProductions(server)).toMatchObject([{title: 'Hamlet'}]);
});

test('the answer to the date question decides the stored date', async ({
  page,
  server,
}) => {
  await pickFile(page, `${HEADER}\nWE,Lyric,Hamlet,03/04/2026`);

  await page.getByRole('button', {name: /Month first/}).click();
  await getButton(page, 'Import 3 changes').click();

  await expect(page.getByRole('heading', {name: 'Imported'})).toBeVisible();
  expect(await listProductions(server)).toMatchObject([
    {opening_date: '2026-03-04'},
  ]);
});

test('faults are listed by row and column, with no Import button', async ({
  page,
}) => {
  await pickFile(page, `${HEADER}\nWE,Lyric,Hamlet,2026-02-30\nParis,Odéon`);

  await expect(
    getVisibleText(page, 'Row 2, column opening_date'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Row 3, column market')).toBeVisible();
  await expect(page.getByRole('button', {name: /^Import/})).toBeHidden();
});

test('a file that is not UTF-8 gets instructions for saving it', async ({
  page,
}) => {
  await pickFile(page, Buffer.from('market,venue\nBUE,Colón', 'latin1'));

  await expect(getVisibleText(page, /Save As, then “CSV UTF-8”/)).toBeVisible();
});

test('an exported market previews as nothing to change', async ({
  page,
  server,
}) => {
  await server.createProduction({title: 'Los días felices', market: 'BUE'});
  const download = page.waitForEvent('download');
  await getButton(page, 'Export Buenos Aires').click();

  await pickFile(page, await readFile(await (await download).path()));

  await expect(getVisibleText(page, 'Nothing to change')).toBeVisible();
  await expect(getVisibleText(page, '1 unchanged')).toHaveCount(3);
});
