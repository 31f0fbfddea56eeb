import {addDaysToDate, formatLocalDate} from '@bambalina/core/time/localDate';
import {readFile} from 'node:fs/promises';
import {parseEvents} from '../server/test/support/calendar';
import {
  getButton,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

// Beyond the 28 days that a listing holds.
const FIRST_DATE = addDaysToDate(formatLocalDate(Date.now()), 100);
const LAST_DATE = addDaysToDate(FIRST_DATE, 1);
const MEDEA_START = `${FIRST_DATE}T20:30-03:00`;
const HAMLET_STARTS = [`${FIRST_DATE}T20:00-03:00`, `${LAST_DATE}T18:00-03:00`];
const TICKET_URL = 'https://example.com/hamlet';

let user, hamlet, medea;

test.beforeEach(async ({server, page: _page}) => {
  [hamlet, medea] = await Promise.all([
    server.createProduction({
      title: 'Hamlet',
      market: 'BUE',
      runtimeMin: 120,
      ticketUrl: TICKET_URL,
      startsAt: HAMLET_STARTS,
    }),
    server.createProduction({
      title: 'Medea',
      market: 'BUE',
      startsAt: [MEDEA_START],
    }),
  ]);
});

function getPerformance(page, title, time) {
  return page.getByRole('group', {name: new RegExp(`^${title}, .* ${time}$`)});
}

async function downloadStartTimes(page, button) {
  const download = page.waitForEvent('download');
  await button.click();
  const text = await readFile(await (await download).path(), 'utf8');
  return parseEvents(text).map(({start}) => start);
}

async function chooseDate(page, label, date) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByLabel(label, {exact: true}).fill(date);
}

test('a guest adds one performance to a calendar', async ({page}) => {
  await page.goto(`/Production/${medea.id}`);
  const button = getButton(page, /^Add to calendar/);
  expect(await downloadStartTimes(page, button)).toEqual([
    new Date(MEDEA_START),
  ]);
});

test.describe('with a planned trip', () => {
  test.beforeEach(async ({page, server}) => {
    user = await server.createUser();
    await user.put(`/watchlist/${hamlet.id}`);
    await user.put(`/watchlist/${medea.id}`);
    await signIn(page, server, user, '/MyLists');
    await getButton(page, 'Plan a trip').click();
    await chooseDate(page, 'First day', FIRST_DATE);
    await chooseDate(page, 'Last day', LAST_DATE);
    await getButton(page, 'See performances').click();
    await getButton(page, 'Plan for me').click();
    await getVisibleText(page, '2 of 2 shows planned').waitFor();
  });

  test('the calendar file holds the plan', async ({page}) => {
    const button = getButton(page, 'Add to calendar');
    expect(await downloadStartTimes(page, button)).toEqual([
      new Date(MEDEA_START),
      new Date(HAMLET_STARTS[1]),
    ]);
  });

  test('a planned performance opens its ticket link', async ({
    page,
    context,
  }) => {
    await context.route('https://example.com/**', route =>
      route.fulfill({body: 'Tickets'}),
    );
    const sellerPage = context.waitForEvent('page');
    await getButton(getPerformance(page, 'Hamlet', '18:00'), 'Tickets').click();
    await expect(await sellerPage).toHaveURL(TICKET_URL);
  });

  test('a clashing pin asks first, and the displaced show says why it is out', async ({
    page,
  }) => {
    await getButton(getPerformance(page, 'Medea', '20:30'), 'Pin').click();
    await page.getByRole('radio', {name: 'All days'}).click();
    await getButton(getPerformance(page, 'Hamlet', '20:00'), 'Pin').click();
    await getButton(page, 'Pin this instead').click();
    await page.getByRole('radio', {name: 'My plan'}).click();

    await expect(getButton(page, /Medea/)).toContainText(
      /Clashes with Hamlet.*Running time unknown: 3 hours assumed/,
    );
  });

  test('the plan survives a restart and can be changed offline', async ({
    page,
    context,
  }) => {
    await page.route('**/trips/performances', route => route.abort());
    await page.reload();
    await getButton(page, 'Plan for me').waitFor();
    await context.setOffline(true);

    await getButton(getPerformance(page, 'Medea', '20:30'), 'Drop').click();
    await expect(getButton(page, /Medea/)).toContainText(
      'You dropped all its performances',
    );

    await getButton(page, 'Undo').click();
    await expect(getPerformance(page, 'Medea', '20:30')).toBeVisible();
  });

  test('a performance cancelled since the planning is pointed out', async ({
    page,
    server,
  }) => {
    await server.query(
      'update performances set cancelled = true where production_id = $1',
      [medea.id],
    );
    await page.reload();

    await expect(page.getByRole('alert')).toContainText('has been cancelled');
    await expect(getPerformance(page, 'Medea', '20:30')).toContainText(
      'Cancelled since you planned it',
    );
  });

  test('new dates keep the part of the plan that is within them', async ({
    page,
  }) => {
    await getButton(page, 'Change dates').click();
    await chooseDate(page, 'First day', LAST_DATE);
    await getButton(page, 'Save').click();

    await expect(getVisibleText(page, '1 of 2 shows planned')).toBeVisible();
    await expect(getPerformance(page, 'Hamlet', '18:00')).toBeVisible();
  });

  test('the trip stays reachable once Want to see is empty', async ({page}) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Remove Hamlet').click();
    await getButton(page, 'Remove Medea').click();
    await getButton(page, 'Remove Medea').waitFor({state: 'hidden'});

    await getButton(page, 'Plan a trip').click();

    await expect(getPerformance(page, 'Medea', '20:30')).toBeVisible();
  });

  test('signing out removes the trip from the phone', async ({
    page,
    server,
  }) => {
    await page.goto('/Settings');
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign in').click();
    await submitEmailCode(page, server, user.email);
    await page.goto('/TripPlanner');

    await expect(getVisibleText(page, 'When are you going?')).toBeVisible();
  });
});
