import {getButton} from './support/actions';
import {
  getDateAfterMonday,
  openAsEditor,
  pickDateOrTime,
} from './support/editorActions';
import {expect, test} from './support/fixtures';

test.beforeEach('open a run of four Saturdays', async ({page, server}) => {
  const {id} = await server.createProduction({
    openingDate: getDateAfterMonday(0),
    closingDate: getDateAfterMonday(27),
    slots: [{weekday: 6, time: '19:30'}],
  });
  await openAsEditor(page, server, `/EditorPerformances/${id}`);
});

test('closing early says what it removes before removing it', async ({
  page,
}) => {
  await getButton(page, 'Close early or extend').click();
  await pickDateOrTime(page, 'Closing date', getDateAfterMonday(6));
  await getButton(page, 'Save').click();

  await expect(page.getByText('This removes 3 performances')).toBeVisible();
  await getButton(page, 'Remove and save').click();

  await expect(getButton(page, /^Sat/)).toHaveCount(1);
});

test('a cancelled night stays cancelled when the repeat changes from a date on', async ({
  page,
}) => {
  await getButton(page, /^Cancel: /)
    .last()
    .click();
  await getButton(page, /^Restore: /).waitFor();

  await getButton(page, /1 performance a week/).click();
  await pickDateOrTime(page, 'Time 1', '20:00');
  await pickDateOrTime(page, 'New times apply from', getDateAfterMonday(14));
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove and save').click();

  await expect(getButton(page, /^Sat.*\d$/)).toHaveText([
    /19:30/,
    /19:30/,
    /20:00/,
  ]);
});
