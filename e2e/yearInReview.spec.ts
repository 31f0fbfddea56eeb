import {randomUUID} from 'node:crypto';
import {getButton, getVisibleText, signIn} from './support/actions';
import {expect, test} from './support/fixtures';
import {downloadCard} from './support/storyCards';

function getTotal(page, name) {
  return page.getByRole('group', {name, exact: true});
}

test.beforeEach(async ({page, server}) => {
  const [user, hamlet, carmen, tartuffe] = await Promise.all([
    server.createUser(),
    server.createProduction({title: 'Hamlet', runtimeMin: 180}),
    server.createProduction({title: 'Carmen', runtimeMin: null}),
    server.createProduction({title: 'Tartuffe', runtimeMin: 90}),
  ]);
  await user.put(`/log/${hamlet.id}`, {score: 9, seenOn: '2025-03-01'});
  await user.put(`/visits/${randomUUID()}`, {
    productionId: hamlet.id,
    seenOn: '2025-03-20',
  });
  await user.put(`/log/${carmen.id}`, {seenOn: '2025-11-08'});
  await user.put(`/log/${tartuffe.id}`, {score: 7, seenOn: '2024-06-15'});
  await signIn(page, server, user, '/YearInReview');
  await getButton(page, 'Share my year').waitFor();
});

test('the latest year counts every visit and says which have no running time', async ({
  page,
}) => {
  await expect(getTotal(page, '2 Shows')).toBeVisible();
  await expect(getTotal(page, '6+ Hours')).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'March 2025: 2 visits'}),
  ).toBeVisible();
  await expect(
    getVisibleText(
      page,
      'The hours leave out 1 visit with no known running time.',
    ),
  ).toBeVisible();
});

test('an earlier year can be chosen and saved as a card while offline', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('radio', {name: '2024'}).click();
  await getButton(page, 'Share my year').click();

  await expect(
    page.getByRole('img', {
      name: 'Story card: My 2024 in theatre, 1 Show, 1 Visit, 1.5 Hours',
    }),
  ).toBeVisible();
  expect(await downloadCard(page)).toMatchObject({width: 1080, height: 1920});
});
