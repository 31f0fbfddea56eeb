import {describe, expect, test} from 'vitest';
import {addPasskey} from '../support/authenticator';
import {createRaisedLimits} from '../../../dev/localSettings';
import {createImageUpload} from '../support/images';
import {startPartialRequest} from '../support/partialRequest';
import {startSecondServer} from '../support/secondServer';
import {setUpTestServer} from '../support/setUpTestServer';

const ERROR_LOG_LEVEL = 50;

const limits = {...createRaisedLimits(), pushTimeoutMs: 50};
const server = setUpTestServer({
  limits,
  push: {send: () => new Promise(() => {})},
});

describe.each([
  {kind: 'a JSON body', path: '/me/top-five', body: {productionIds: []}},
  {
    kind: 'an upload',
    path: '/me/avatar',
    body: createImageUpload(Buffer.alloc(4096)),
  },
])('$kind', ({path, body}) => {
  test('that stalls returns 408', async () => {
    const user = await server.createUser();
    const {url} = await startSecondServer(server, {
      limits: {...limits, requestTimeoutMs: 500},
    });
    const request = await startPartialRequest(url + path, user, body);
    expect(await request.outcome).toBe(408);
  });

  test('that the client abandons logs no server error', async () => {
    const user = await server.createUser();
    const request = await startPartialRequest(server.url + path, user, body);
    await user.get('/me');

    request.closeConnection();
    await request.outcome;

    expect((await user.get('/me')).status).toBe(200);
    expect(
      server.logLines.filter(line => JSON.parse(line).level >= ERROR_LOG_LEVEL),
    ).toEqual([]);
  });
});

test('a push service that never responds does not block other jobs', async () => {
  const [recipient, ...followers] = await server.createUsers(4);
  await recipient.put('/me/push-token', {token: 'phone', platform: 'ios'});
  for (const follower of followers) {
    await follower.put(`/follows/${recipient.id}`);
  }

  await addPasskey(recipient);

  await expect
    .poll(() => server.inbox.messages[0].subject)
    .toContain('passkey');
});
