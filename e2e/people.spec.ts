import {saveEntry} from '../server/test/support/social';
import {getButton, getVisibleText, selectTab, signIn} from './support/actions';
import {expect, test} from './support/fixtures';

async function createPeople(server) {
  const [maya, viewer, production] = await Promise.all([
    server.createUser({handle: 'maya', displayName: 'Maya Okafor'}),
    server.createUser(),
    server.createProduction({title: 'The Last Tram'}),
  ]);
  await saveEntry(maya, production, {score: 9, reviewText: 'Bring tissues.'});
  return {maya, viewer, production};
}

test('following someone from the empty feed’s search fills the feed', async ({
  page,
  server,
}) => {
  const {viewer} = await createPeople(server);
  await signIn(page, server, viewer, '/Friends');
  await expect(
    getVisibleText(page, 'Follow people to see what they watch'),
  ).toBeVisible();

  await getButton(page, 'Search for people').click();
  await page.getByRole('searchbox').fill('okaf');
  await getButton(page, 'Follow').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('article')).toContainText('Bring tissues.');
});

test('another user’s profile shows how closely our scores agree', async ({
  page,
  server,
}) => {
  const {maya, viewer, production} = await createPeople(server);
  await saveEntry(viewer, production, {score: 8});

  await signIn(page, server, viewer, `/User/${maya.id}`);

  await expect(getVisibleText(page, 'You agree 89%')).toBeVisible();
  await expect(
    getVisibleText(page, 'On 1 show you’ve both rated'),
  ).toBeVisible();
});

test('a follow without a connection is refused', async ({page, server}) => {
  const {maya, viewer} = await createPeople(server);
  await signIn(page, server, viewer, `/User/${maya.id}`);
  await getButton(page, 'Follow').waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, /^Offline$/).waitFor();

  await getButton(page, 'Follow').click();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, '0 Followers')).toBeVisible();
});

test('blocking someone removes their entries from the feed', async ({
  page,
  server,
}) => {
  const {maya, viewer} = await createPeople(server);
  await viewer.put(`/follows/${maya.id}`);
  await signIn(page, server, viewer, '/Friends');

  await getButton(page, /^Maya Okafor/).click();
  await getButton(page, 'Block Maya Okafor').click();
  await getButton(page, 'Block').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(
    getVisibleText(page, 'Follow people to see what they watch'),
  ).toBeVisible();
});

test('Blocked people can unblock someone', async ({page, server}) => {
  const {maya, viewer} = await createPeople(server);
  await viewer.put(`/blocks/${maya.id}`);
  await signIn(page, server, viewer, '/BlockedPeople');

  await getButton(page, 'Unblock').click();

  await expect(
    getVisibleText(page, 'You haven’t blocked anyone.'),
  ).toBeVisible();
});

test('the user’s own profile shows a write that is still in the queue', async ({
  page,
  server,
}) => {
  const {viewer, production} = await createPeople(server);
  await signIn(page, server, viewer, `/Production/${production.id}`);
  await getButton(page, 'Mark as seen').waitFor();
  await page.context().setOffline(true);

  await getButton(page, 'Mark as seen').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Profile');

  await expect(getButton(page, '1 Seen')).toBeVisible();
  await expect(
    getButton(page, /^The Last Tram.*Waiting to sync/),
  ).toBeVisible();
});
