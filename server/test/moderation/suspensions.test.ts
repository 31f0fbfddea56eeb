import {beforeEach, describe, expect, test} from 'vitest';
import {findWrongCounters} from '../support/counters';
import {
  decideFirstCase,
  listReadableTexts,
  reportReview,
} from '../support/moderation';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let editor, author, logPath, suspensionPath;

const listPublicTexts = () => listReadableTexts(server.guest, author);

beforeEach(async () => {
  [editor, author] = await Promise.all([
    server.createUser({role: 'editor'}),
    server.createUser(),
  ]);
  logPath = `/log/${(await server.createProduction()).id}`;
  const {body} = await author.put(logPath, {score: 2, reviewText: 'Rude'});
  await reportReview(editor, body.entry);
  suspensionPath = `/editor/suspensions/${author.id}`;
  await editor.put(suspensionPath);
});

describe('a suspended account', () => {
  test('has its texts hidden, later ones included', async () => {
    const {id} = await server.createProduction();
    await author.put(`/log/${id}`, {reviewText: 'Ruder'});
    expect(await listPublicTexts()).toEqual([]);
    expect(await findWrongCounters(server)).toEqual([]);
  });

  test('keeps its diary', async () => {
    const {body} = await author.put(logPath, {score: 5});
    expect(body.entry).toMatchObject({score: 5, reviewText: 'Rude'});
  });

  test('cannot follow, like or report', async () => {
    const {body} = await editor.put(logPath, {reviewText: 'Fine'});
    const responses = await Promise.all([
      author.put(`/follows/${editor.id}`),
      author.put(`/reviews/${body.entry.id}/like`),
      reportReview(author, body.entry),
    ]);
    expect(responses.map(({status}) => status)).toEqual([403, 403, 403]);
  });

  test('can be deleted', async () => {
    expect((await author.delete('/me')).status).toBe(200);
  });

  test('is listed for editors', async () => {
    expect((await editor.get('/editor/suspensions')).body.items).toMatchObject([
      {id: author.id},
    ]);
  });
});

describe('lifting a suspension', () => {
  test('shows the texts again', async () => {
    await editor.delete(suspensionPath);
    expect(await listPublicTexts()).toEqual(['Rude']);
  });

  test('leaves hidden a review that an editor hid', async () => {
    await decideFirstCase(editor, 'upheld');
    await editor.delete(suspensionPath);
    expect(await listPublicTexts()).toEqual([]);
  });
});

test('dismissing a report does not show a suspended account’s text', async () => {
  await decideFirstCase(editor, 'dismissed');
  expect(await listPublicTexts()).toEqual([]);
});

test('an editor cannot suspend their own account', async () => {
  expect((await editor.put(`/editor/suspensions/${editor.id}`)).status).toBe(
    400,
  );
});
