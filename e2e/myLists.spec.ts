import {randomUUID} from 'node:crypto';
import {getIds} from '../server/test/support/social';
import {getButton, getVisibleText, selectTab, signIn} from './support/actions';
import {expect, test} from './support/fixtures';
import {dragElement} from './support/gestures';

let user, hamlet;

// Requesting the page first empties the database.
test.beforeEach(async ({server, page: _page}) => {
  [user, hamlet] = await Promise.all([
    server.createUser(),
    server.createProduction({
      title: 'Hamlet',
      versionLabel: '2019 tour',
      synopsis: 'A prince hesitates.',
    }),
  ]);
});

function getRows(scope, text) {
  return scope.getByRole('button').filter({hasText: text});
}

async function fetchTopFiveIds() {
  return getIds((await user.get(`/users/${user.id}`)).body.topFive);
}

test('acceptance check 1: Want to see puts a production in My lists', async ({
  page,
  server,
}) => {
  await signIn(page, server, user, `/Production/${hamlet.id}`);

  await getButton(page, 'Want to see').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'My lists');

  await expect(getRows(page, 'Hamlet')).toBeVisible();
});

test('a list shows a change made on the screen above it', async ({
  page,
  server,
}) => {
  await user.put(`/watchlist/${hamlet.id}`);
  await signIn(page, server, user, '/MyLists');
  await getRows(page, 'Hamlet').click();

  await getButton(page, 'Want to see').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', {name: 'My lists'})).toBeVisible();
  await expect(getRows(page, 'Hamlet')).toBeHidden();
});

test('the profile’s Seen count opens that segment each time', async ({
  page,
  server,
}) => {
  await user.put(`/log/${hamlet.id}`, {score: 9});
  await signIn(page, server, user, '/Profile');
  const seenCount = page.getByRole('button', {name: /^1 seen$/i});
  await seenCount.click();
  await selectTab(page, 'Ranking');
  await selectTab(page, 'Profile');

  await seenCount.click();

  await expect(
    page.getByRole('tab', {name: 'Seen', selected: true}),
  ).toBeVisible();
});

test('a swipe removes a saved production, and Undo restores it', async ({
  page,
  server,
}) => {
  await user.put(`/watchlist/${hamlet.id}`);
  await signIn(page, server, user, '/MyLists');

  await dragElement(getRows(page, 'Hamlet'), -170, 0);
  await expect(getRows(page, 'Hamlet')).toBeHidden();

  await getButton(page, 'Undo').click();
  await expect(getRows(page, 'Hamlet')).toBeInViewport({ratio: 1});
});

test('fourteen visits give 14 Seen rows and one Ranking row', async ({
  page,
  server,
}) => {
  for (let day = 10; day < 24; day++) {
    await user.put(`/visits/${randomUUID()}`, {
      productionId: hamlet.id,
      seenOn: `2020-12-${day}`,
    });
  }
  await user.put(`/log/${hamlet.id}`, {score: 9});
  await page.setViewportSize({width: 390, height: 1800});
  await signIn(page, server, user, '/MyLists');

  await selectTab(page, 'Seen');
  await expect(
    page.getByRole('heading', {name: 'December 2020'}),
  ).toBeVisible();
  await expect(getRows(page, 'Hamlet')).toHaveCount(14);

  await selectTab(page, 'Ranking');
  await expect(getRows(page, 'Hamlet')).toHaveCount(1);
});

test('own lists and a saved production’s detail read offline after a restart', async ({
  page,
  server,
}) => {
  const carmen = await server.createProduction({title: 'Carmen'});
  await user.put(`/log/${carmen.id}`, {score: 9});
  await user.put(`/watchlist/${hamlet.id}`);
  await signIn(page, server, user);
  await selectTab(page, 'My lists');
  await selectTab(page, 'Seen');
  await expect(getRows(page, 'Carmen')).toBeVisible();

  // The page itself must still load, so only API requests fail.
  await page.route('**', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();

  await selectTab(page, 'Seen');
  await expect(getRows(page, 'Carmen')).toBeVisible();
  await selectTab(page, 'Want to see');
  await getRows(page, 'Hamlet').click();
  await expect(getVisibleText(page, 'A prince hesitates.')).toBeVisible();
});

test('acceptance check 8: the Top 5 takes two versions of a work, and no sixth entry', async ({
  page,
  server,
}) => {
  const revival = await server.createProduction({
    title: 'Hamlet',
    work: hamlet.work,
    versionLabel: '2026 revival',
  });
  const [sixth, ...others] = await Promise.all(
    Array.from({length: 4}, () => server.createProduction()),
  );
  for (const {id} of [hamlet, revival, sixth, ...others]) {
    await user.put(`/log/${id}`);
  }
  await user.put('/me/top-five', {productionIds: getIds(others)});
  await signIn(page, server, user, '/EditTopFive');

  for (const {versionLabel} of [hamlet, revival]) {
    await getButton(page, 'Add').first().click();
    await page.getByRole('searchbox').fill(versionLabel);
    await getRows(page.getByRole('dialog'), versionLabel).click();
  }
  await expect(getVisibleText(page, 'Your Top 5 is full')).toBeVisible();
  await expect(getButton(page, 'Add')).toHaveCount(0);
  await getButton(page, 'Save').click();

  const expectedIds = getIds([...others, hamlet, revival]);
  await expect.poll(fetchTopFiveIds).toEqual(expectedIds);
  const productionIds = [...expectedIds, sixth.id];
  expect((await user.put('/me/top-five', {productionIds})).status).toBe(400);
});

test('the Top 5 reorders by a drag and by a row’s menu', async ({
  page,
  server,
}) => {
  const carmen = await server.createProduction({title: 'Carmen'});
  const tartuffe = await server.createProduction({title: 'Tartuffe'});
  const productionIds = getIds([hamlet, carmen, tartuffe]);
  await Promise.all(productionIds.map(id => user.put(`/log/${id}`)));
  await user.put('/me/top-five', {productionIds});
  await signIn(page, server, user, '/EditTopFive');

  await dragElement(page.getByRole('img', {name: 'Drag Hamlet'}), 0, 220);
  await getButton(page, /^Reorder Tartuffe.*number 2/).click();
  await getButton(page, 'Move up').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Edit Top 5'})).toBeHidden();
  expect(await fetchTopFiveIds()).toEqual(getIds([tartuffe, carmen, hamlet]));
});
