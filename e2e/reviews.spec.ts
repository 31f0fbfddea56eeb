import {insertReviews, saveEntry} from '../server/test/support/social';
import {
  getButton,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

const SPOILER_TEXT = 'The detective did it.';

async function createReview(server, fields, productionFields = {}) {
  const [author, reader, production] = await Promise.all([
    server.createUser({displayName: 'Maya Okafor'}),
    server.createUser(),
    server.createProduction({title: 'The Last Tram', ...productionFields}),
  ]);
  await reader.put(`/follows/${author.id}`);
  const review = await saveEntry(author, production, {score: 8, ...fields});
  return {author, reader, production, review};
}

function getLikeButton(page) {
  return page.getByRole('checkbox', {name: 'Like'});
}

test('acceptance check 7: a spoiler is covered until Show spoiler, on detail, in the feed and on profiles', async ({
  page,
  server,
}) => {
  const {author, reader, production} = await createReview(server, {
    reviewText: SPOILER_TEXT,
    hasSpoilers: true,
  });
  await signIn(page, server, reader);

  for (const path of [
    `/Production/${production.id}`,
    '/Friends',
    `/User/${author.id}`,
  ]) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(getButton(page, 'Show spoiler')).toBeVisible();
      expect(await page.content()).not.toContain(SPOILER_TEXT);

      await getButton(page, 'Show spoiler').click();

      await expect(getVisibleText(page, SPOILER_TEXT)).toBeVisible();
    });
  }
});

test('a revealed spoiler does not reveal the reviews that reuse its row', async ({
  page,
  server,
}) => {
  const author = await server.createUser();
  for (let day = 10; day <= 30; day++) {
    await saveEntry(
      author,
      await server.createProduction({title: `Day ${day}`}),
      {
        reviewText: `Spoiler ${day}`,
        hasSpoilers: true,
        seenOn: `2025-01-${day}`,
      },
    );
  }
  await page.goto(`/UserLog/${author.id}`);
  await getButton(page, 'Show spoiler').first().click();
  await expect(page.getByText('Spoiler 30')).toBeVisible();

  for (let day = 29; day >= 10; day--) {
    const card = page
      .getByRole('article')
      .filter({has: getButton(page, new RegExp(`^Day ${day}`))});
    await card.scrollIntoViewIfNeeded();
    await expect(getButton(card, 'Show spoiler')).toBeVisible();
  }
});

test('acceptance check 12: a closed production hides Buy tickets and still lists its reviews', async ({
  page,
  server,
}) => {
  const {production} = await createReview(
    server,
    {reviewText: 'Gone too soon.'},
    {closingDate: '2021-01-01', ticketUrl: 'https://tickets.example.com/tram'},
  );

  await page.goto(`/Production/${production.id}`);

  await expect(getVisibleText(page, 'Gone too soon.')).toBeVisible();
  await expect(page.getByText('Buy tickets')).toHaveCount(0);
});

test('Friends first brings a friend’s old review to the top', async ({
  page,
  server,
}) => {
  const {reader, production} = await createReview(server, {
    reviewText: 'By a friend',
    changedAt: '2025-01-01T00:00:00Z',
  });
  await insertReviews(server, production, 12);
  await signIn(page, server, reader, `/Production/${production.id}`);
  await expect(page.getByRole('article').first()).toContainText('Review 1');

  await page.getByRole('switch', {name: 'Friends first'}).click();

  await expect(page.getByRole('article').first()).toContainText('By a friend');
  await getButton(page, 'More reviews').click();
  await expect(page.getByRole('article')).toHaveCount(13);
});

test('fast taps on a heart show at once and settle on the last value', async ({
  page,
  server,
}) => {
  const {reader, review} = await createReview(server, {reviewText: 'Great'});
  await reader.put(`/reviews/${review.id}/like`);
  await signIn(page, server, reader, '/Friends');
  const heldRoutes = [];
  await page.route('**/like', route => void heldRoutes.push(route));

  for (const expectedCount of [0, 1, 0, 1]) {
    await getLikeButton(page).click();
    await expect(getLikeButton(page)).toHaveAccessibleName(
      `Like (${expectedCount})`,
    );
  }
  expect(heldRoutes).toHaveLength(1);
  await heldRoutes[0].continue();
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[1].continue();
  await heldRoutes[1].request().response();

  expect((await reader.get(`/reviews/${review.id}`)).body).toMatchObject({
    liked: true,
    likeCount: 1,
  });
  await expect(getLikeButton(page)).toBeChecked();
});

test('a like on the production screen also shows in the feed', async ({
  page,
  server,
}) => {
  const {reader} = await createReview(server, {reviewText: 'Great'});
  await signIn(page, server, reader, '/Friends');
  await getVisibleText(page, 'Great').click();
  await expect(getButton(page, 'Maya Okafor 8 out of 10')).toBeVisible();

  await Promise.all([
    page.waitForResponse('**/like'),
    getLikeButton(page).click(),
  ]);
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('heading', {name: 'Friends', exact: true}),
  ).toBeVisible();
  await expect(getLikeButton(page)).toHaveAccessibleName('Like (1)');
});

test('a like without a connection is refused', async ({page, server}) => {
  const {reader} = await createReview(server, {reviewText: 'Great'});
  await signIn(page, server, reader, '/Friends');
  await getLikeButton(page).waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, /^Offline$/).waitFor();

  await getLikeButton(page).click();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getLikeButton(page)).not.toBeChecked();
});

test('a guest’s like resumes after sign-in without undoing an earlier like', async ({
  page,
  server,
}) => {
  const {reader, review} = await createReview(server, {reviewText: 'Great'});
  await reader.put(`/reviews/${review.id}/like`);
  await page.goto(`/Review/${review.id}`);

  await getLikeButton(page).click();
  const [response] = await Promise.all([
    page.waitForResponse('**/like'),
    submitEmailCode(page, server, reader.email),
  ]);

  expect(await response.json()).toEqual({liked: true, likeCount: 1});
  await expect(getLikeButton(page)).toBeChecked();
});

test('a link to a deleted review says that it is gone', async ({
  page,
  server,
}) => {
  const {author, production, review} = await createReview(server, {
    reviewText: 'Great',
  });
  await saveEntry(author, production, {reviewText: null});

  await page.goto(`/Review/${review.id}`);

  await expect(
    getVisibleText(page, 'This review is no longer available.'),
  ).toBeVisible();
});
