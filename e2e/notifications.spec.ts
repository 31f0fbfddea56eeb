import {
  getButton,
  getVisibleText,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

const SPOILER_TEXT = 'Everyone dies in the last scene.';

let recipient, follower;

const getFollowRow = page =>
  getButton(page, /^Bea Ortiz started following you/);
const getLikeRow = page => getButton(page, /^Bea Ortiz liked/);
const getPushBanner = page => getButton(page, /^New follower/);

async function answerPermissionPrompt(page, answer) {
  await getButton(page, /^Turn on notifications/).click();
  await getButton(page, answer).click();
}

/** Returns the token that the phone registers. */
async function allowPushes(page) {
  const tokenResponse = page.waitForResponse('**/me/push-token');
  await answerPermissionPrompt(page, 'Allow');
  return (await tokenResponse).request().postDataJSON().token;
}

async function createLikedSpoiler(server) {
  const {id} = await server.createProduction({title: 'Hamlet'});
  const {body} = await recipient.put(`/log/${id}`, {
    reviewText: SPOILER_TEXT,
    hasSpoilers: true,
  });
  await follower.put(`/reviews/${body.entry.id}/like`);
  return body.entry;
}

test.beforeEach(async ({server}) => {
  [recipient, follower] = await Promise.all([
    server.createUser(),
    server.createUser({handle: 'bea', displayName: 'Bea Ortiz'}),
  ]);
});

test('acceptance check 9: a follow pushes and is listed, and the item opens the follower’s profile', async ({
  page,
  secondPage,
  server,
}) => {
  await Promise.all([
    signIn(page, server, recipient, '/Notifications'),
    signIn(secondPage, server, follower, `/User/${recipient.id}`),
  ]);
  await allowPushes(page);

  await getButton(secondPage, 'Follow').click();

  await expect(getPushBanner(page)).toContainText(
    'Bea Ortiz started following you',
  );
  await getFollowRow(page).click();
  await expect(getVisibleText(page, '@bea')).toBeVisible();
});

test('pressing a push opens its screen', async ({page, server}) => {
  const review = await createLikedSpoiler(server);
  await signIn(page, server, recipient, '/Notifications');
  const token = await allowPushes(page);
  server.push.emit(token, {
    title: 'New like',
    body: 'Hamlet',
    path: `/r/${review.id}`,
  });

  await getButton(page, /^New like/).click();

  await expect(page).toHaveURL(`/Review/${review.id}`);
});

test('a push that launches the app opens its screen', async ({page}) => {
  await page.goto(`/?notification=/u/${follower.id}`);

  await expect(getVisibleText(page, '@bea')).toBeVisible();
});

test('the end of a session unregisters the phone from the gateway', async ({
  page,
  server,
}) => {
  await follower.put(`/follows/${recipient.id}`);
  await signIn(page, server, recipient, '/Notifications');
  const token = await allowPushes(page);
  expect(server.push.listTokens()).toContain(token);

  await server.query('delete from sessions');
  await getButton(page, 'Mark all as read').click();

  await expect.poll(server.push.listTokens).not.toContain(token);
});

test('with push permission refused, the list still fills within a minute', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await signIn(page, server, recipient, '/Notifications');
  await answerPermissionPrompt(page, 'Don’t allow');
  await expect(
    getVisibleText(page, 'Push notifications are off'),
  ).toBeVisible();

  await follower.put(`/follows/${recipient.id}`);
  await page.clock.fastForward('01:00');

  await expect(getFollowRow(page)).toBeVisible();
  expect(await server.query('select token from push_tokens')).toEqual([]);
});

test('acceptance check 7: a liked spoiler is covered in Notifications until Show spoiler', async ({
  page,
  server,
}) => {
  await createLikedSpoiler(server);
  await signIn(page, server, recipient, '/Notifications');
  await expect(getLikeRow(page)).toBeVisible();
  await expect(page.getByText(SPOILER_TEXT)).toHaveCount(0);

  await getButton(page, 'Show spoiler').click();

  await expect(getVisibleText(page, SPOILER_TEXT)).toBeVisible();
});

test('a like of a removed review says that it is gone', async ({
  page,
  server,
}) => {
  const review = await createLikedSpoiler(server);
  await recipient.delete(`/log/${review.production.id}`);
  await signIn(page, server, recipient, '/Notifications');

  await getLikeRow(page).click();

  await expect(
    getVisibleText(page, 'That review is no longer available.'),
  ).toBeVisible();
});

test('Mark all as read clears the rows and the bell’s badge', async ({
  page,
  server,
}) => {
  await follower.put(`/follows/${recipient.id}`);
  await signIn(page, server, recipient);
  await getButton(page, 'Notifications, 1 unread').click();
  await expect(getFollowRow(page)).toHaveAccessibleName(/Unread$/);

  await getButton(page, 'Mark all as read').click();

  await expect(getFollowRow(page)).not.toHaveAccessibleName(/Unread$/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a guest’s bell opens sign-in, then Notifications', async ({
  page,
  server,
}) => {
  await page.goto('/');

  await getButton(page, 'Notifications').click();
  await submitEmailCode(page, server, recipient.email);

  await expect(
    page.getByRole('heading', {name: 'Notifications'}),
  ).toBeVisible();
});
