import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let recipient, actor, logPath;

const listNotifications = async () =>
  (await recipient.get('/notifications')).body.items;
const getUnreadCount = async () =>
  (await recipient.get('/notifications/unread-count')).body.unreadCount;

beforeEach(async () => {
  [recipient, actor] = await server.createUsers(2);
  logPath = `/log/${(await server.createProduction({title: 'Hamlet'})).id}`;
  const {body} = await recipient.put(logPath, {
    reviewText: 'He dies',
    hasSpoilers: true,
  });
  await actor.put(`/follows/${recipient.id}`);
  server.clock.advance(1000);
  await actor.put(`/reviews/${body.entry.id}/like`);
});

describe('GET /notifications', () => {
  test('lists follows and likes, newest first and unread', async () => {
    expect(await listNotifications()).toMatchObject([
      {type: 'like', actor: {id: actor.id}, read: false},
      {type: 'follow', actor: {id: actor.id}, read: false, review: null},
    ]);
  });

  test('gives a like its review, spoiler flag and production', async () => {
    const [like] = await listNotifications();
    expect(like.review).toMatchObject({
      author: {id: recipient.id},
      production: {title: 'Hamlet'},
      reviewText: 'He dies',
      hasSpoilers: true,
    });
  });

  test('keeps a like whose entry was removed', async () => {
    await recipient.delete(logPath);
    expect((await listNotifications())[0]).toMatchObject({
      type: 'like',
      review: null,
    });
  });

  test('continues from a cursor', async () => {
    const {nextCursor} = (await recipient.get('/notifications?limit=1')).body;
    const {body} = await recipient.get(`/notifications?cursor=${nextCursor}`);
    expect(body).toMatchObject({items: [{type: 'follow'}], nextCursor: null});
  });

  test('holds nothing of another recipient', async () => {
    expect((await actor.get('/notifications')).body.items).toEqual([]);
  });

  test('leaves out a blocked actor, as does the unread count', async () => {
    await recipient.put(`/blocks/${actor.id}`);
    expect(await listNotifications()).toEqual([]);
    expect(await getUnreadCount()).toBe(0);
  });
});

describe('POST /notifications/read', () => {
  test('marks all without an id', async () => {
    await recipient.post('/notifications/read');
    expect(await getUnreadCount()).toBe(0);
  });

  test('marks only the notification with the id', async () => {
    const [{id}] = await listNotifications();
    await recipient.post('/notifications/read', {id});
    expect(await listNotifications()).toMatchObject([
      {read: true},
      {read: false},
    ]);
  });

  test('cannot mark another recipient’s notification', async () => {
    const [{id}] = await listNotifications();
    await actor.post('/notifications/read', {id});
    expect(await getUnreadCount()).toBe(2);
  });
});
