import {beforeEach, describe, expect, test} from 'vitest';
import {DEFAULT_LIMITS} from '../../src/limits';
import {findWrongCounters} from '../support/counters';
import {
  listReadableTexts,
  reportConcurrently,
  reportReview,
} from '../support/moderation';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer({limits: DEFAULT_LIMITS});
let author, reporters, logPath, review;

const listPublicTexts = () => listReadableTexts(server.guest, author);

beforeEach(async () => {
  [author, ...reporters] = await server.createUsers(4);
  logPath = `/log/${(await server.createProduction()).id}`;
  review = (await author.put(logPath, {score: 8, reviewText: 'Rude'})).body
    .entry;
});

describe('reporting a review', () => {
  test('two reports leave the text public', async () => {
    await reportConcurrently(reporters.slice(0, 2), review);
    expect(await listPublicTexts()).toEqual(['Rude']);
  });

  test('three simultaneous reports by one account count once', async () => {
    await reportConcurrently(Array(3).fill(reporters[0]), review);
    expect(await server.query('select id from reports')).toHaveLength(1);
  });

  test('refuses the author', async () => {
    expect(await reportReview(author, review)).toMatchObject({
      status: 400,
      body: {code: 'self_report'},
    });
  });

  test('refuses an entry without text', async () => {
    await author.put(logPath, {reviewText: null});
    expect((await reportReview(reporters[0], review)).status).toBe(404);
  });

  test('refuses someone whom the author has blocked', async () => {
    await author.put(`/blocks/${reporters[0].id}`);
    expect((await reportReview(reporters[0], review)).status).toBe(404);
  });

  test('takes a reason of 1 to 500 characters', async () => {
    const responses = await Promise.all(
      [' ', 'a'.repeat(501), 'a'.repeat(500)].map(reason =>
        reportReview(reporters[0], review, reason),
      ),
    );
    expect(responses.map(({status}) => status)).toEqual([400, 400, 200]);
  });

  test('refuses the 21st report of a day', async () => {
    const statuses = [];
    for (let index = 0; index < 21; index++) {
      const {id} = await server.createProduction();
      const {body} = await author.put(`/log/${id}`, {reviewText: 'Spam'});
      statuses.push((await reportReview(reporters[0], body.entry)).status);
    }
    expect(statuses).toEqual([...Array(20).fill(200), 429]);
  });

  test('gives no 5xx while the author deletes their account', async () => {
    const responses = await Promise.all([
      reportConcurrently(reporters, review),
      author.delete('/me'),
    ]);
    expect(responses.flat().filter(({status}) => status >= 500)).toEqual([]);
    expect(await findWrongCounters(server)).toEqual([]);
  });
});

describe('after three accounts report at once', () => {
  beforeEach(async () => {
    await reportConcurrently(reporters, review);
  });

  test('the text is withheld from guests and other users', async () => {
    expect(await listPublicTexts()).toEqual([]);
    expect(await listReadableTexts(reporters[0], author)).toEqual([]);
  });

  test('the author gets the text, marked as hidden', async () => {
    expect((await author.get('/me/log')).body.items).toMatchObject([
      {reviewText: 'Rude', hidden: true},
    ]);
  });

  test('an editor gets the text', async () => {
    const editor = await server.createUser({role: 'editor'});
    expect(await listReadableTexts(editor, author)).toEqual(['Rude']);
  });

  test('the score still counts', async () => {
    const {body} = await server.guest.get(
      `/productions/${review.production.id}`,
    );
    expect(body).toMatchObject({
      averageRating: 8,
      ratingCount: 1,
      reviewCount: 0,
    });
  });

  test('editing the text leaves it hidden', async () => {
    await author.put(logPath, {reviewText: 'Polite'});
    expect(await listPublicTexts()).toEqual([]);
  });

  test('deleting and rewriting the text leaves it hidden', async () => {
    await author.put(logPath, {reviewText: null});
    await author.put(logPath, {reviewText: 'Polite'});
    expect(await listPublicTexts()).toEqual([]);
  });

  test('removing and recreating the entry leaves it hidden', async () => {
    await author.delete(logPath);
    server.clock.advance(1000);
    const {body} = await author.put(logPath, {reviewText: 'Polite'});
    expect(body.entry).toMatchObject({reviewText: 'Polite', hidden: true});
  });

  test('the author’s review of another production is public', async () => {
    const {id} = await server.createProduction();
    await author.put(`/log/${id}`, {reviewText: 'Polite'});
    expect(await listPublicTexts()).toEqual(['Polite']);
  });
});
