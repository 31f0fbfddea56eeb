import {getButton, getVisibleText, selectTab} from './support/actions';
import {expect, test} from './support/fixtures';

const LISTINGS_URL = '**/listings?*';

function getChip(page, name) {
  return page.getByRole('checkbox', {name, exact: true});
}

async function createGenreProductions(server) {
  await server.createProduction({title: 'Hedda Gabler', genres: ['drama']});
  await server.createProduction({title: 'Show Boat', genres: ['musical']});
  await server.createProduction({title: 'Tartuffe', genres: ['comedy']});
}

test('acceptance check 4: Drama and Musical show either genre and no other', async ({
  page,
  server,
}) => {
  await createGenreProductions(server);
  await page.goto('/');
  await getButton(page, /Tartuffe/).waitFor();

  await getChip(page, 'Drama').click();
  await getChip(page, 'Musical').click();

  await expect(getButton(page, /Tartuffe/)).toBeHidden();
  await expect(getButton(page, /Hedda Gabler/)).toBeVisible();
  await expect(getButton(page, /Show Boat/)).toBeVisible();
});

test('a filter leaves the next row clear of a card with a two-line title', async ({
  page,
  server,
}) => {
  for (const [title, genre] of [
    ['A Comedy with a Title of Two Lines', 'comedy'],
    ['Betrayal', 'drama'],
    ['Cat on a Hot Tin Roof, in Two Lines', 'drama'],
    ['Doubt', 'drama'],
    ['Equus', 'drama'],
  ]) {
    await server.createProduction({title, genres: [genre]});
  }
  async function measureGap(upperTitle, lowerTitle) {
    const upper = await getButton(page, upperTitle).boundingBox();
    const lower = await getButton(page, lowerTitle).boundingBox();
    return lower.y - upper.y - upper.height;
  }
  await page.goto('/');
  await expect.poll(() => measureGap(/A Comedy/, /Doubt/)).toBeGreaterThan(19);

  await getChip(page, 'Drama').click();

  await expect(getButton(page, /A Comedy/)).toBeHidden();
  await expect.poll(() => measureGap(/Tin Roof/, /Equus/)).toBeGreaterThan(19);
});

test('acceptance check 5: a Sunday-only production is absent on Tuesday and present on Sunday', async ({
  page,
  server,
}) => {
  await server.createProduction({
    title: 'Uncle Vanya',
    slots: [{weekday: 7, time: '15:00'}],
  });
  await page.goto('/');

  await getChip(page, 'Tuesday').click();
  await expect(page.getByText('No shows match these filters')).toBeVisible();

  await getButton(page, 'Clear filters').click();
  await getChip(page, 'Sunday').click();
  await expect(getChip(page, 'Tuesday')).not.toBeChecked();
  await expect(getButton(page, /Uncle Vanya/)).toContainText('15:00');
});

test('switching market clears the area filter', async ({page, server}) => {
  const venue = await server.createVenue({market: 'BUE', area: 'Abasto'});
  await server.createProduction({title: 'La gaviota', venue});
  await server.createProduction({
    venue: await server.createVenue({area: 'Soho'}),
  });
  await page.goto('/');
  await getButton(page, 'Area: All areas').click();
  await page.getByRole('radio', {name: 'Soho'}).click();

  await selectTab(page, 'Buenos Aires');

  await expect(getButton(page, /La gaviota/)).toBeVisible();
});

test('after a restart without the server, cached listings still filter', async ({
  page,
  server,
}) => {
  await createGenreProductions(server);
  await page.goto('/');
  await getButton(page, /Tartuffe/).waitFor();
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({indexedDB: true})),
    )
    .toContain('Tartuffe');

  await page.route(LISTINGS_URL, route => route.abort());
  await page.reload();
  await page.context().setOffline(true);
  await getChip(page, 'Comedy').click();

  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(getButton(page, /Show Boat/)).toBeHidden();
  await expect(getButton(page, /Tartuffe/)).toBeVisible();
});

test('a slow call shows progress, then a Retry that loads the listings', async ({
  page,
  server,
}) => {
  await server.createProduction({title: 'Uncle Vanya'});
  await page.route(LISTINGS_URL, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await getButton(page, 'Retry').waitFor({timeout: 30_000});

  await page.unroute(LISTINGS_URL);
  await getButton(page, 'Retry').click();

  await expect(getButton(page, /Uncle Vanya/)).toBeVisible();
});

const LABELS_BY_LOCALE = {
  'en-GB': {
    listings: ['Listings', 'My lists', 'Comedy', 'Sun', 'Today', '1 show'],
    production: ['Buy tickets', 'Want to see', 'Performances'],
  },
  'es-AR': {
    listings: ['Cartelera', 'Mis listas', 'Comedia', 'Dom', 'Hoy', '1 obra'],
    production: ['Comprar entradas', 'Quiero ver', 'Funciones'],
  },
};

async function expectLabels(page, labels) {
  for (const label of labels) {
    await expect(getVisibleText(page, new RegExp(`^${label}$`))).toBeVisible();
  }
}

for (const [locale, labels] of Object.entries(LABELS_BY_LOCALE)) {
  test.describe(() => {
    test.use({locale});

    test(`acceptance check 11: labels follow a device in ${locale}`, async ({
      page,
      server,
    }) => {
      await server.createProduction({title: 'Hamlet'});
      await page.goto('/');
      await selectTab(page, 'West End');
      await expectLabels(page, labels.listings);

      await getButton(page, /Hamlet/).click();
      await expectLabels(page, labels.production);
    });
  });
}
