import {beforeEach, describe, expect, test} from 'vitest';
import {
  decideFirstCase,
  listCases,
  listReadableTexts,
  reportConcurrently,
  reportReview,
} from '../support/moderation';
import {setUpTestServer} from '../support/setUpTestServer';
import {fetchAllItems, saveEntry} from '../support/social';

const server = setUpTestServer();
let editor, author, reporters, review, logPath;

const listPublicTexts = () => listReadableTexts(server.guest, author);

async function createReview(reviewText) {
  return saveEntry(author, await server.createProduction(), {reviewText});
}

async function listTextsPageByPage(status) {
  const cases = await fetchAllItems(editor, '/editor/reports', {
    status,
    limit: 1,
  });
  return cases.map(({currentText}) => currentText);
}

beforeEach(async () => {
  [editor, [author, ...reporters]] = await Promise.all([
    server.createUser({role: 'editor'}),
    server.createUsers(4),
  ]);
  review = await createReview('Rude');
  logPath = `/log/${review.production.id}`;
});

describe('the queue', () => {
  test('lists hidden reviews first, then the oldest', async () => {
    for (const [text, reporterCount] of [
      ['Old', 1],
      ['New', 2],
      ['Hidden', 3],
    ]) {
      server.clock.advance(1000);
      await reportConcurrently(
        reporters.slice(0, reporterCount),
        await createReview(text),
      );
    }
    expect(await listTextsPageByPage('open')).toEqual(['Hidden', 'Old', 'New']);
  });

  test('lists the latest decision first', async () => {
    for (const text of ['First', 'Second']) {
      server.clock.advance(1000);
      await reportReview(reporters[0], await createReview(text));
      await decideFirstCase(editor, 'dismissed');
    }
    expect(await listTextsPageByPage('decided')).toEqual(['Second', 'First']);
  });

  test('shows the reason and the text as reported beside an edited text', async () => {
    await reportReview(reporters[0], review, 'Insults the cast');
    await author.put(logPath, {reviewText: 'Polite'});
    expect(await listCases(editor)).toMatchObject([
      {
        currentText: 'Polite',
        reports: [{reason: 'Insults the cast', reportedText: 'Rude'}],
      },
    ]);
  });

  test('keeps a case whose entry was removed', async () => {
    await reportReview(reporters[0], review);
    await author.delete(logPath);
    expect(await listCases(editor)).toMatchObject([
      {currentText: null, reports: [{reportedText: 'Rude'}]},
    ]);
  });
});

describe('a decision', () => {
  test('can hide a review at one report', async () => {
    await reportReview(reporters[0], review);
    await decideFirstCase(editor, 'upheld');
    expect(await listPublicTexts()).toEqual([]);
  });

  test('to hide can be reversed', async () => {
    await reportReview(reporters[0], review);
    await decideFirstCase(editor, 'upheld');
    await decideFirstCase(editor, 'dismissed', 'decided');
    expect(await listPublicTexts()).toEqual(['Rude']);
  });

  test('on an unknown report gets 404', async () => {
    const {status} = await editor.put(`/editor/reports/${author.id}`, {
      status: 'upheld',
    });
    expect(status).toBe(404);
  });
});

describe('after three reports are dismissed', () => {
  beforeEach(async () => {
    await reportConcurrently(reporters, review);
    await decideFirstCase(editor, 'dismissed');
  });

  test('the text is public again', async () => {
    expect(await listPublicTexts()).toEqual(['Rude']);
  });

  test('all three are closed', async () => {
    expect(await listCases(editor)).toEqual([]);
    expect(await listCases(editor, 'decided')).toMatchObject([
      {reports: Array(3).fill({status: 'dismissed'})},
    ]);
  });

  test('those reporters cannot report the same text again', async () => {
    expect((await reportReview(reporters[0], review)).status).toBe(409);
  });

  test('a report of a changed text reopens the case and counts from one', async () => {
    await author.put(logPath, {reviewText: 'Ruder'});
    await reportReview(reporters[0], review);
    expect(await listCases(editor)).toMatchObject([
      {hidden: false, reports: [{reportedText: 'Ruder'}]},
    ]);
  });

  test('reversing hides the review and upholds the reports', async () => {
    await decideFirstCase(editor, 'upheld', 'decided');
    expect(await listCases(editor, 'decided')).toMatchObject([
      {hidden: true, reports: Array(3).fill({status: 'upheld'})},
    ]);
  });
});
