import {DAY_MS} from '@bambalina/core/time/durations';
import {getButton, getVisibleText, selectTab} from './support/actions';
import {expect, test} from './support/fixtures';

test('acceptance check 6: the venue name opens all its running productions', async ({
  page,
  server,
}) => {
  const venue = await server.createVenue({name: 'Halcyon Theatre'});
  const {id} = await server.createProduction({title: 'Hamlet', venue});
  await server.createProduction({title: 'Uncle Vanya', venue});
  await server.createProduction({
    title: 'Medea',
    venue,
    closingDate: '2021-01-01',
  });
  await page.goto(`/Production/${id}`);

  await getButton(page, 'Halcyon Theatre, Soho').click();

  await expect(page.getByRole('heading', {name: venue.name})).toBeVisible();
  await expect(getButton(page, /Hamlet/)).toBeVisible();
  await expect(getButton(page, /Uncle Vanya/)).toBeVisible();
  await expect(getButton(page, /Medea/)).toBeHidden();
});

test('a search with a typo leads to a production and its other version', async ({
  page,
  server,
}) => {
  const {work} = await server.createProduction({
    title: 'Hamlet',
    versionLabel: '2024 revival',
  });
  await server.createProduction({
    title: 'Hamlet',
    versionLabel: '2020 tour',
    closingDate: '2020-03-01',
    work,
  });
  await page.goto('/Search');

  await page.getByRole('searchbox').fill('hamelt');
  await getButton(page, /2020 tour/).click();

  await expect(
    page.getByRole('heading', {name: 'Other versions'}),
  ).toBeVisible();
  await expect(getButton(page, /2024 revival/)).toBeVisible();
});

test('offline, a calendar day lists its times in the venue’s zone', async ({
  page,
  server,
}) => {
  const date = new Date(Date.now() + 20 * DAY_MS).toISOString().slice(0, 10);
  await server.createProduction({
    title: 'La gaviota',
    market: 'BUE',
    startsAt: [`${date}T17:00-03:00`, `${date}T22:00-03:00`],
  });
  await page.goto('/');
  await selectTab(page, 'Buenos Aires');
  await getButton(page, /La gaviota/).waitFor();
  await page.context().setOffline(true);
  await getButton(page, /La gaviota/).click();

  await getButton(page, /no performances/)
    .first()
    .click();
  await expect(page.getByText('No performances on this day')).toBeVisible();

  await getButton(page, /2 performances/).click();
  await expect(getVisibleText(page, /^\d\d:00$/)).toHaveText([
    '17:00',
    '22:00',
  ]);
});

test.describe('Buy tickets', () => {
  const TICKET_URL = 'https://example.com/tickets';

  /** `handleCheck` answers the app's connection check. The seller's page always loads. */
  function mockSeller(page, handleCheck) {
    return page
      .context()
      .route('https://example.com/**', route =>
        route.request().method() === 'HEAD'
          ? handleCheck(route)
          : route.fulfill({body: 'Tickets'}),
      );
  }

  async function openProduction(page, server, ticketUrl) {
    const {id} = await server.createProduction({ticketUrl});
    await page.goto(`/Production/${id}`);
  }

  async function expectButtonToOpenSeller(page, buttonName) {
    const sellerPage = page.context().waitForEvent('page');
    await getButton(page, buttonName).click();
    await expect(await sellerPage).toHaveURL(TICKET_URL);
  }

  for (const [behaviour, handleCheck] of Object.entries({
    'answers 403': route => route.fulfill({status: 403}),
    'never answers': () => {},
  })) {
    test(`opens the link of a seller that ${behaviour}`, async ({
      page,
      server,
    }) => {
      await mockSeller(page, handleCheck);
      await openProduction(page, server, TICKET_URL);
      await expectButtonToOpenSeller(page, 'Buy tickets');
    });
  }

  test('offers Open anyway when the connection fails', async ({
    page,
    server,
  }) => {
    await mockSeller(page, route => route.abort());
    await openProduction(page, server, TICKET_URL);

    await getButton(page, 'Buy tickets').click();

    await expect(page.getByRole('alert')).toContainText(
      'Ticket link unavailable',
    );
    await expectButtonToOpenSeller(page, 'Open anyway');
  });

  test('says that a missing link is unavailable', async ({page, server}) => {
    await openProduction(page, server, null);
    await getButton(page, 'Buy tickets').click();
    await expect(page.getByRole('alert')).toHaveText('Ticket link unavailable');
  });
});
