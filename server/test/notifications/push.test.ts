import {beforeEach, describe, expect, test, vi} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const PHONE = {token: 'phone-token', platform: 'ios'};
const TABLET = {token: 'tablet-token', platform: 'android'};

const send = vi.fn();
const server = setUpTestServer({push: {send}});
let recipient, actor, review;

async function followRecipient() {
  await actor.put(`/follows/${recipient.id}`);
  await server.waitForJobs();
}

async function likeReview() {
  await actor.put(`/reviews/${review.id}/like`);
  await server.waitForJobs();
}

/** Skips the back-off of the failed jobs. */
async function retryFailedJobs() {
  await server.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await server.waitForJobs();
}

const listPushedTokens = () => send.mock.calls.map(([{token}]) => token);

beforeEach(async () => {
  send.mockReset();
  [recipient, actor] = await Promise.all([
    server.createUser(),
    server.createUser({displayName: 'Bea'}),
  ]);
  const {id} = await server.createProduction({title: 'Hamlet'});
  review = (await recipient.put(`/log/${id}`, {reviewText: 'He dies'})).body
    .entry;
  await recipient.put('/me/push-token', PHONE);
});

describe('a push', () => {
  test('for a follow opens the follower’s profile', async () => {
    await followRecipient();
    expect(send).toHaveBeenCalledExactlyOnceWith(PHONE, {
      title: 'New follower',
      body: 'Bea started following you',
      path: `/u/${actor.id}`,
    });
  });

  test('for a like opens the review and holds none of its text', async () => {
    await likeReview();
    expect(send).toHaveBeenCalledExactlyOnceWith(PHONE, {
      title: 'New like',
      body: 'Bea liked your review of Hamlet',
      path: `/r/${review.id}`,
    });
  });

  test('is in the recipient’s language, not the actor’s', async () => {
    await recipient.patch('/me', {language: 'es'});
    await followRecipient();
    expect(send.mock.lastCall[1].body).toBe('Bea empezó a seguirte');
  });

  test('is not sent for a repeated follow', async () => {
    await followRecipient();
    await followRecipient();
    expect(send).toHaveBeenCalledOnce();
  });

  test('is sent again for a re-follow', async () => {
    await followRecipient();
    await actor.delete(`/follows/${recipient.id}`);
    await followRecipient();
    expect(send).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['notifyOnFollow', 'New like'],
    ['notifyOnLike', 'New follower'],
  ])(
    'is stopped by %s, while the list still fills',
    async (switchName, expectedTitle) => {
      await recipient.patch('/me', {[switchName]: false});
      await followRecipient();
      await likeReview();
      expect(send.mock.calls).toMatchObject([[PHONE, {title: expectedTitle}]]);
      expect((await recipient.get('/notifications')).body.items).toHaveLength(
        2,
      );
    },
  );
});

describe('a failed push', () => {
  beforeEach(() => {
    send.mockRejectedValueOnce(new Error('The push vendor is unavailable.'));
  });

  test('does not undo the follow', async () => {
    await followRecipient();
    expect((await recipient.get('/me')).body.followerCount).toBe(1);
  });

  test('is retried only for the token that failed', async () => {
    const tabletSession = await server.signIn(recipient.email);
    await tabletSession.put('/me/push-token', TABLET);
    await followRecipient();
    const [failedToken, deliveredToken] = listPushedTokens();
    await retryFailedJobs();
    expect(listPushedTokens()).toEqual([
      failedToken,
      deliveredToken,
      failedToken,
    ]);
  });
});

describe('a push token', () => {
  test('belongs to the last account that registered it', async () => {
    await actor.put('/me/push-token', PHONE);
    await recipient.put(`/follows/${actor.id}`);
    await followRecipient();
    expect(send.mock.calls).toMatchObject([
      [PHONE, {path: `/u/${recipient.id}`}],
    ]);
  });

  test('replaces the session’s earlier token', async () => {
    await recipient.put('/me/push-token', {...PHONE, token: 'rotated-token'});
    await followRecipient();
    expect(listPushedTokens()).toEqual(['rotated-token']);
  });

  test.each([
    ['POST', '/auth/sign-out'],
    ['DELETE', '/me/push-token'],
  ])('is removed by %s %s', async (method, path) => {
    await recipient.request(method, path);
    await followRecipient();
    expect(send).not.toHaveBeenCalled();
  });
});
