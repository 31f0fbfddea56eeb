import {
  getButton,
  getTextbox,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

let user, production, logPath, detailPath;

// Requesting the page first empties the database.
test.beforeEach(async ({server, page: _page}) => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction({title: 'Hamlet'}),
  ]);
  logPath = `/log/${production.id}`;
  detailPath = `/Production/${production.id}`;
});

function getScoreTile(page, score) {
  return page.getByRole('radio', {name: String(score), exact: true});
}

async function rateProduction(page, score) {
  await getButton(page, 'Rate and review').click();
  await getScoreTile(page, score).click();
  await getButton(page, 'Save').click();
}

async function fetchOwnEntry() {
  return (await user.get('/me/log')).body.items[0];
}

test('acceptance check 2: ratings of 8 and 6 average 7.0', async ({
  page,
  server,
}) => {
  await (await server.createUser()).put(logPath, {score: 8});
  await signIn(page, server, user, detailPath);

  await rateProduction(page, 6);

  await expect(getVisibleText(page, '7.0 (2 ratings)')).toBeVisible();
});

test('acceptance check 3: the API refuses 0 and 11, and the sheet offers 1 to 10', async ({
  page,
  server,
}) => {
  expect((await user.put(logPath, {score: 0})).status).toBe(400);
  expect((await user.put(logPath, {score: 11})).status).toBe(400);

  await signIn(page, server, user, `/RateAndReview/${production.id}`);

  await expect(page.getByRole('radio')).toHaveText(
    '1 2 3 4 5 6 7 8 9 10'.split(' '),
  );
});

test('acceptance check 10: an offline rating shows at once and syncs on reconnect', async ({
  page,
  server,
  context,
}) => {
  await (await server.createUser()).put(logPath, {score: 7});
  await signIn(page, server, user, detailPath);
  await expect(getVisibleText(page, '7.0 (1 rating)')).toBeVisible();
  const pendingMark = page.getByRole('img', {name: 'Waiting to sync'});

  await context.setOffline(true);
  await rateProduction(page, 9);

  await expect(page.getByRole('img', {name: '9 out of 10'})).toBeVisible();
  await expect(pendingMark).toBeVisible();
  await expect(getVisibleText(page, '7.0 (1 rating)')).toBeVisible();

  await context.setOffline(false);

  await expect(getVisibleText(page, '8.0 (2 ratings)')).toBeVisible();
  await expect(pendingMark).toBeHidden();
});

test('a guest’s Want to see resumes after sign-in without toggling', async ({
  page,
  server,
}) => {
  await user.put(`/watchlist/${production.id}`);
  await page.goto(detailPath);
  await getButton(page, 'Want to see').click();

  const resumedWrite = page.waitForResponse(/\/watchlist\//);
  await submitEmailCode(page, server, user.email);
  await resumedWrite;

  await expect(
    page.getByRole('button', {name: 'Want to see', pressed: true}),
  ).toBeVisible();
});

test('a sheet resumed before the diary loads keeps the stored review and date', async ({
  page,
  server,
}) => {
  const storedFields = {reviewText: 'Great', seenOn: '2020-12-20'};
  await user.put(logPath, {score: 9, ...storedFields});
  await page.route('**/me/log*', route => route.abort());
  await page.goto(detailPath);
  await getButton(page, 'Rate and review').click();
  await submitEmailCode(page, server, user.email);

  await getScoreTile(page, 7).click();
  await getButton(page, 'Save').click();

  await expect.poll(fetchOwnEntry).toMatchObject({score: 7, ...storedFields});
});

test('a half-written review survives closing the sheet and the app', async ({
  page,
  server,
}) => {
  await signIn(page, server, user, detailPath);
  await getButton(page, 'Rate and review').click();
  await getTextbox(page, 'Review (optional)').fill('He dies');
  await page.getByRole('switch', {name: 'Contains spoilers'}).click();
  await page.getByRole('checkbox', {name: "I don't remember"}).click();
  await getButton(page, 'Close').click();

  await page.reload();
  await rateProduction(page, 8);

  await expect.poll(fetchOwnEntry).toMatchObject({
    score: 8,
    reviewText: 'He dies',
    hasSpoilers: true,
    seenOn: null,
  });
});

test('each of the sheet’s three removals removes only its own part', async ({
  page,
  server,
}) => {
  await user.put(logPath, {score: 8, reviewText: 'Great'});
  await signIn(page, server, user, `/RateAndReview/${production.id}`);

  await getButton(page, 'Delete review text').click();
  await getButton(page, 'Delete').click();
  await expect.poll(fetchOwnEntry).toMatchObject({score: 8, reviewText: null});

  await getButton(page, 'Clear rating').click();
  await expect.poll(fetchOwnEntry).toMatchObject({score: null});

  await getButton(page, 'Remove from Seen').click();
  await getButton(page, 'Remove').click();
  await expect.poll(fetchOwnEntry).toBeUndefined();
});

test('Seen it again adds a visit with its private note', async ({
  page,
  server,
}) => {
  await user.put(logPath, {score: 8, seenOn: '2020-12-20'});
  await signIn(page, server, user, detailPath);

  await getButton(page, 'Seen it again').click();
  await getTextbox(page, 'Private note').fill('Row F');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'You’ve seen it 2 times')).toBeVisible();
  await expect.poll(fetchOwnEntry).toMatchObject({
    visits: [{note: 'Row F'}, {seenOn: '2020-12-20', note: null}],
  });
});

test('the rail of other versions shows a new rating on going back', async ({
  page,
  server,
}) => {
  await server.createProduction({
    work: production.work,
    versionLabel: '2020 tour',
  });
  await signIn(page, server, user, detailPath);
  await getButton(page, /2020 tour/).click();

  await rateProduction(page, 9);
  await getVisibleText(page, '9.0 (1 rating)').waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /2020 tour/)).toContainText('9.0');
});

test('a save that cannot be stored says why and keeps its draft', async ({
  page,
  server,
}) => {
  await signIn(page, server, user, detailPath);
  await getButton(page, 'Rate and review').click();
  await getScoreTile(page, 9).click();
  await page.evaluate(() => {
    Storage.prototype.setItem = IDBObjectStore.prototype.put = () => {
      throw new Error('Storage quota exceeded.');
    };
  });

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'couldn’t be saved on this phone',
  );
  await getButton(page, 'Rate and review').click();
  await expect(getScoreTile(page, 9)).toBeChecked();
});
