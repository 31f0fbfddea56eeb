import {
  decideFirstCase,
  listCases,
  listReadableTexts,
  reportConcurrently,
  reportReview,
} from '../server/test/support/moderation';
import {
  getButton,
  getTextbox,
  getVisibleText,
  selectTab,
  signIn,
  submitEmailCode,
} from './support/actions';
import {expect, test} from './support/fixtures';

const REVIEW_TEXT = 'Cheap tickets at my website.';

let editor, author, reporters, review;

test.beforeEach(async ({server}) => {
  [editor, [author, ...reporters]] = await Promise.all([
    server.createUser({role: 'editor'}),
    server.createUsers(4),
  ]);
  const {id} = await server.createProduction();
  review = (await author.put(`/log/${id}`, {score: 3, reviewText: REVIEW_TEXT}))
    .body.entry;
});

test('a third report, resumed after sign-in, hides the review', async ({
  page,
  server,
}) => {
  await reportConcurrently(reporters.slice(1), review);
  await page.goto(`/Production/${review.production.id}`);
  await getButton(page, 'Report').click();
  await submitEmailCode(page, server, reporters[0].email);

  await page.getByRole('radio', {name: 'Spam or advertising'}).click();
  await getTextbox(page, 'Details (optional)').fill('Sells tickets');
  await getButton(page, 'Send report').click();

  await expect(
    getVisibleText(page, 'Thanks. An editor will look at it.'),
  ).toBeVisible();
  await expect(page.getByText(REVIEW_TEXT)).toHaveCount(0);
  const [{reports}] = await listCases(editor);
  expect(reports[2].reason).toBe('Spam or advertising: Sells tickets');
});

test('a report sent offline says so and keeps what was typed', async ({
  page,
  server,
}) => {
  await signIn(page, server, reporters[0], `/ReportReview/${review.id}`);
  await page.getByRole('radio', {name: 'Something else'}).click();
  await getTextbox(page, 'Details (optional)').fill('Sells tickets');
  await page.context().setOffline(true);

  await getButton(page, 'Send report').click();

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getTextbox(page, 'Details (optional)')).toHaveValue(
    'Sells tickets',
  );
});

test('Dismiss in the queue shows a review that three reports hid', async ({
  page,
  server,
}) => {
  await reportConcurrently(reporters, review);
  await signIn(page, server, editor, '/EditorReports');
  await expect(page.getByRole('article')).toContainText(
    'Hidden until you decide',
  );

  await getButton(page, 'Dismiss').click();

  await expect(getVisibleText(page, 'No reports are waiting')).toBeVisible();
  expect(await listReadableTexts(server.guest, author)).toEqual([REVIEW_TEXT]);
});

test('Hide in the queue hides a review with one report', async ({
  page,
  server,
}) => {
  await reportReview(reporters[0], review);
  await signIn(page, server, editor, '/EditorReports');

  await getButton(page, 'Hide').click();

  await expect(getVisibleText(page, 'No reports are waiting')).toBeVisible();
  expect(await listReadableTexts(server.guest, author)).toEqual([]);
});

test('a decision is reversed from Decided', async ({page, server}) => {
  await reportReview(reporters[0], review);
  await decideFirstCase(editor, 'upheld');
  await signIn(page, server, editor, '/EditorReports');
  await selectTab(page, 'Decided');

  await getButton(page, 'Reverse and show').click();

  await expect(page.getByRole('article')).toContainText(
    'Dismissed by an editor',
  );
});

test('an account suspended from the queue is found under Suspended and restored', async ({
  page,
  server,
}) => {
  await reportReview(reporters[0], review);
  await signIn(page, server, editor, '/EditorReports');
  const sheet = page.getByRole('dialog');
  await getButton(page, 'Suspend').click();
  await getButton(sheet, 'Suspend').click();

  await selectTab(page, 'Suspended');
  await getButton(page, 'Lift suspension').click();
  await getButton(sheet, 'Lift suspension').click();

  await expect(getVisibleText(page, 'No account is suspended')).toBeVisible();
});
