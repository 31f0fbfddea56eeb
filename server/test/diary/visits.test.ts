import {createVisitId} from '@bambalina/core/diary/visits';
import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let user, production, logPath;

beforeEach(async () => {
  [user, production] = await Promise.all([
    server.createUser(),
    server.createProduction(),
  ]);
  logPath = `/log/${production.id}`;
});

function saveVisit(fields, visitId = createVisitId()) {
  return user.put(`/visits/${visitId}`, {
    productionId: production.id,
    ...fields,
  });
}

function getDates(entry) {
  return entry.visits.map(({seenOn}) => seenOn);
}

test('fourteen visits make one entry with one rating', async () => {
  await user.put(logPath, {score: 9, seenOn: '2026-12-01'});
  await Promise.all(
    Array.from({length: 13}, (_, index) =>
      saveVisit({seenOn: `2026-12-${index + 10}`}),
    ),
  );

  const {items} = (await user.get('/me/log')).body;

  expect(items).toMatchObject([
    {score: 9, seenOn: '2026-12-22', production: {ratingCount: 1}},
  ]);
  expect(items[0].visits).toHaveLength(14);
});

test('a first visit creates the entry and clears the watchlist', async () => {
  await user.put(`/watchlist/${production.id}`);
  expect((await saveVisit({seenOn: '2026-12-01'})).body).toMatchObject({
    entry: {score: null, visits: [{seenOn: '2026-12-01'}]},
    watchlistAddedAt: null,
  });
});

test('the visit that Mark as seen creates takes a note', async () => {
  const [{id, seenOn}] = (await user.put(logPath)).body.entry.visits;
  const {body} = await saveVisit({seenOn, note: 'Row F'}, id);
  expect(body.entry.visits).toEqual([
    {id, seenOn: '2027-01-07', note: 'Row F'},
  ]);
});

test('a visit in the future is refused', async () => {
  expect((await saveVisit({seenOn: '2027-01-08'})).status).toBe(400);
});

describe('with a visit in March and one in December that has a note', () => {
  const visitId = createVisitId();

  beforeEach(async () => {
    await user.put(logPath, {
      score: 9,
      reviewText: 'Great',
      seenOn: '2026-03-01',
    });
    await saveVisit({seenOn: '2026-12-20', note: 'Row F'}, visitId);
  });

  test('the entry’s date edits the latest visit and keeps its note', async () => {
    const {body} = await user.put(logPath, {seenOn: '2026-12-21'});
    expect(body.entry.visits).toMatchObject([
      {seenOn: '2026-12-21', note: 'Row F'},
      {seenOn: '2026-03-01'},
    ]);
  });

  test('removing the latest visit moves seenOn back', async () => {
    const {body} = await user.delete(`/visits/${visitId}`);
    expect(body.entry).toMatchObject({score: 9, seenOn: '2026-03-01'});
  });

  test('a repeated removal gets 200', async () => {
    await user.delete(`/visits/${visitId}`);
    expect((await user.delete(`/visits/${visitId}`)).status).toBe(200);
  });

  test('an earlier edit that arrives after the removal does not restore the visit', async () => {
    await user.delete(`/visits/${visitId}`);
    const {body} = await saveVisit(
      {seenOn: '2026-12-21', changedAt: '2027-01-07T18:00:00Z'},
      visitId,
    );
    expect(getDates(body.entry)).toEqual(['2026-03-01']);
  });

  test('another user cannot remove the visit', async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.delete(`/visits/${visitId}`)).status).toBe(404);
  });

  test('the note reaches no one else, not even an editor who follows the user', async () => {
    const editor = await server.createUser({role: 'editor'});
    await editor.put(`/follows/${user.id}`);
    const [entry] = (await user.get('/me/log')).body.items;

    for (const path of [
      '/feed',
      `/users/${user.id}/log`,
      `/reviews/${entry.id}`,
      `/productions/${production.id}/reviews`,
    ]) {
      const responseText = String((await editor.get(path)).bytes);
      expect(responseText).toContain('Great');
      expect(responseText).not.toContain('Row F');
    }
  });
});
