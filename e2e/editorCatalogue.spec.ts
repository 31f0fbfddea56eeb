import sharp from 'sharp';
import {
  getButton,
  getTextbox,
  getVisibleText,
  selectTab,
  signIn,
} from './support/actions';
import {
  getPickerField,
  openAsEditor,
  pickDateOrTime,
} from './support/editorActions';
import {expect, test} from './support/fixtures';

function toggleChip(page, name) {
  return page.getByRole('checkbox', {name, exact: true}).click();
}

async function uploadPoster(page) {
  const buffer = await sharp({
    create: {width: 200, height: 300, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload poster').click();
  await (
    await fileChooser
  ).setFiles({name: 'poster.png', mimeType: 'image/png', buffer});
  await getButton(page, 'Remove poster').waitFor();
}

test('a guest finds a production that an editor created, by weekday and on the calendar', async ({
  page,
  secondPage: guestPage,
  server,
}) => {
  await openAsEditor(page, server, '/Settings');
  await getButton(page, 'Editor mode').click();
  await getButton(page, 'Productions').click();
  await getButton(page, 'New production').first().click();

  await test.step('create the work in place', async () => {
    await getPickerField(page, 'Work').click();
    await page.getByRole('searchbox', {name: 'Search works'}).fill('Medea');
    await getButton(page, 'New work').click();
    await toggleChip(page, 'Classic');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Work: Medea')).toBeVisible();
  });

  await test.step('create the venue in place', async () => {
    await getPickerField(page, 'Venue').click();
    await getButton(page, 'New venue').click();
    await getTextbox(page, 'Name').fill('Halcyon Theatre');
    await selectTab(page, 'West End');
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Venue: Halcyon Theatre')).toBeVisible();
  });

  await test.step('save the production with a poster', async () => {
    await uploadPoster(page);
    await pickDateOrTime(page, 'Opening date', '2020-01-01');
    await getButton(page, 'Save').click();
  });

  await test.step('add a weekly repeat', async () => {
    await getButton(page, 'Add performances').click();
    await toggleChip(page, 'Friday 19:30');
    await toggleChip(page, 'Saturday 19:30');
    await getButton(page, 'Add a time').click();
    await toggleChip(page, 'Saturday 14:30');
    await getButton(page, 'Save').click();
    await expect(getButton(page, /3 performances a week/)).toBeVisible();
  });

  await guestPage.goto('/');
  await toggleChip(guestPage, 'Tuesday');
  await expect(
    guestPage.getByText('No shows match these filters'),
  ).toBeVisible();
  await toggleChip(guestPage, 'Saturday');
  const card = getButton(guestPage, /Medea/);
  await expect(card.locator('img')).toHaveAttribute('src', /\/images\//);
  await card.click();
  await getButton(guestPage, 'Next month').click();
  await expect(
    getButton(guestPage, /^Saturday.*2 performances/).nth(3),
  ).toBeVisible();
  await expect(
    getButton(guestPage, /^Friday.*1 performance/).nth(3),
  ).toBeVisible();
  await expect(
    getButton(guestPage, /^(?!Friday|Saturday).*\d performances?$/),
  ).toHaveCount(0);
});

test('Editor mode is out of reach of a user who is not an editor', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.createUser(), '/Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getButton(page, 'Editor mode')).toBeHidden();

  await page.goto('/Editor');
  await expect(page.getByRole('tab', {name: 'Listings'})).toBeVisible();
  await expect(page.getByText('Editor mode')).toBeHidden();
});

test('a save over a newer edit is refused, and saving on top keeps both edits', async ({
  page,
  server,
}) => {
  const {id} = await server.createProduction();
  const editor = await openAsEditor(page, server, `/EditorProduction/${id}`);
  await getTextbox(page, 'Synopsis').fill('A prince hesitates.');
  await editor.patch(`/editor/productions/${id}`, {versionLabel: '2024 tour'});

  await getButton(page, 'Save').click();
  await expect(page.getByText('someone changed: Version.')).toBeVisible();
  await getButton(page, 'Save my changes on top').click();

  await expect(page.getByRole('alert')).toHaveText('Saved');
  expect((await server.guest.get(`/productions/${id}`)).body).toMatchObject({
    synopsis: 'A prince hesitates.',
    versionLabel: '2024 tour',
  });
});

test('a likely duplicate venue is pointed out before saving, and can be picked instead', async ({
  page,
  server,
}) => {
  await server.createVenue({name: 'Halcyon Theatre'});
  await openAsEditor(page, server, '/EditorProduction');
  await getPickerField(page, 'Venue').click();
  await getButton(page, 'New venue').click();

  await getTextbox(page, 'Name').fill('The Halcyon');
  await expect(
    page.getByText('This may already be in the catalogue'),
  ).toBeVisible();
  await getButton(page, /Halcyon Theatre/).click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Venue: Halcyon Theatre')).toBeVisible();
});

test('a production leaves Needs attention once it has a ticket link', async ({
  page,
  server,
}) => {
  await server.createProduction({title: 'Medea'});
  await openAsEditor(page, server, '/Editor');
  await getButton(page, 'No ticket link 1').click();
  await getButton(page, /Medea/).click();

  await getTextbox(page, 'Ticket link').fill('https://example.com/medea');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Nothing here needs attention.')).toBeVisible();
});

test('a venue with no productions can be deleted, unsaved edits and all', async ({
  page,
  server,
}) => {
  await server.createVenue({name: 'Halcyon Theatre'});
  await openAsEditor(page, server, '/EditorVenues');
  await getButton(page, /Halcyon Theatre/).click();
  await getTextbox(page, 'Address').fill('1 Dean Street');

  await getButton(page, 'Delete venue').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'Nothing found.')).toBeVisible();
});
