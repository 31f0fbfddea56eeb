import {DAY_MS, HOUR_MS, MINUTE_MS} from '@bambalina/core/time/durations';
import {describe, expect, test} from 'vitest';
import {DEFAULT_LIMITS} from '../../src/limits';
import {addPasskey, signInWithPasskey} from '../support/authenticator';
import {findTablesContaining} from '../support/searchDatabase';
import {startSecondServer, createStoppedMailer} from '../support/secondServer';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer({limits: DEFAULT_LIMITS});
const email = 'ana@example.com';

function repeatConcurrently(count, sendRequest) {
  return Promise.all(
    Array.from({length: count}, (_, index) => sendRequest(index)),
  );
}

function requestCode(address = email, client = server.guest) {
  return client.post('/auth/code', {email: address});
}

async function receiveCode() {
  await requestCode();
  return server.inbox.getLatestCode(email);
}

function verifyCode(code, client = server.guest) {
  return client.post('/auth/verify', {email, code});
}

function sendWrongGuesses(code, guessCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return repeatConcurrently(guessCount, () => verifyCode(wrongCode));
}

async function exhaustCodes(codeCount) {
  for (let index = 0; index < codeCount; index++) {
    await sendWrongGuesses(await receiveCode(), 5);
  }
}

describe('a code', () => {
  test('gives a new address a token and no user', async () => {
    const {body} = await verifyCode(await receiveCode());
    expect(body).toEqual({token: expect.any(String), user: null});
  });

  test('signs a known address in as its user, whatever its case', async () => {
    const user = await server.createUser({handle: 'ana'});
    await requestCode(' Ana@Example.com ');
    const {body} = await verifyCode(server.inbox.getLatestCode(email));
    expect(body.user.id).toBe(user.id);
  });

  test('works once, even when it is sent ten times at once', async () => {
    const code = await receiveCode();
    const responses = await repeatConcurrently(10, () => verifyCode(code));
    expect(responses.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(9).fill(400),
    ]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('that is %i ms old answers %i', async (ageMs, status) => {
    const code = await receiveCode();
    server.clock.advance(ageMs);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test('does not work for another address', async () => {
    await requestCode('other@example.com');
    const code = server.inbox.getLatestCode('other@example.com');
    expect((await verifyCode(code)).body.code).toBe('invalid_code');
  });

  test('is stored without its digits or its address', async () => {
    const code = await receiveCode();
    expect(await findTablesContaining(server, code)).not.toContain(
      'public.email_codes',
    );
    expect(await findTablesContaining(server, email)).toEqual([]);
  });

  test('is mailed in the language of the request', async () => {
    await server.guest.post(
      '/auth/code',
      {email},
      {'accept-language': 'es-AR'},
    );
    expect(server.inbox.messages[0].subject).toContain('es tu código');
  });
});

describe('wrong guesses', () => {
  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i of them the right code answers %i',
    async (guessCount, status) => {
      const code = await receiveCode();
      await sendWrongGuesses(code, guessCount);
      expect((await verifyCode(code)).status).toBe(status);
    },
  );

  test('fifty sent at once use up exactly five tries', async () => {
    await sendWrongGuesses(await receiveCode(), 50);
    expect(await server.query('select attempt_count from email_codes')).toEqual(
      [{attempt_count: 5}],
    );
    await exhaustCodes(2);
    const code = await receiveCode();
    await sendWrongGuesses(code, 4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('twenty lock the address on every server', async () => {
    await exhaustCodes(4);
    const {guest} = await startSecondServer(server);
    const {status, headers} = await verifyCode(await receiveCode(), guest);
    expect([status, headers.get('retry-after')]).toEqual([429, '86400']);
  });

  test('stop counting after a day', async () => {
    await exhaustCodes(4);
    server.clock.advance(DAY_MS);
    expect((await verifyCode(await receiveCode())).status).toBe(200);
  });

  test('never affect passkeys or live sessions', async () => {
    const user = await server.createUser({handle: 'ana'});
    const {authenticator} = await addPasskey(user);
    await exhaustCodes(4);
    expect((await user.get('/me')).status).toBe(200);
    expect((await signInWithPasskey(server, authenticator)).status).toBe(200);
  });
});

describe('sending codes', () => {
  test('answers alike for known and unknown addresses', async () => {
    await server.createUser({handle: 'ana'});
    const {status, bytes} = await requestCode();
    expect(await requestCode('unknown@example.com')).toMatchObject({
      status,
      bytes,
    });
  });

  test('stops at five an hour for an address, across servers', async () => {
    const clients = [server.guest, (await startSecondServer(server)).guest];
    const responses = await repeatConcurrently(6, index =>
      requestCode(email, clients[index % 2]),
    );
    const refusals = responses.filter(({status}) => status === 429);
    expect(refusals.map(({headers}) => headers.get('retry-after'))).toEqual([
      '3600',
    ]);
  });

  test('resumes an hour later', async () => {
    await repeatConcurrently(5, () => requestCode());
    server.clock.advance(HOUR_MS);
    expect((await requestCode()).status).toBe(200);
  });

  test.each([
    {trustedProxies: undefined, countedIp: 'connecting', refusalCount: 1},
    {trustedProxies: ['192.0.2.1'], countedIp: 'connecting', refusalCount: 1},
    {trustedProxies: ['127.0.0.1'], countedIp: 'forwarded', refusalCount: 0},
  ])(
    'stops at thirty an hour for the $countedIp IP when TRUST_PROXY is $trustedProxies',
    async ({trustedProxies, refusalCount}) => {
      const {guest} = await startSecondServer(server, {
        settings: {...server.context.settings, TRUST_PROXY: trustedProxies},
      });
      const responses = await repeatConcurrently(31, index =>
        guest.post(
          '/auth/code',
          {email: `guest${index}@example.com`},
          {'x-forwarded-for': `203.0.113.${index}`},
        ),
      );
      expect(responses.filter(({status}) => status === 429)).toHaveLength(
        refusalCount,
      );
    },
  );

  test('answers 503 with a clear message while SMTP is down', async () => {
    const {guest} = await startSecondServer(server, {
      mailer: await createStoppedMailer(server),
    });
    expect(await requestCode(email, guest)).toMatchObject({
      status: 503,
      body: {
        message: 'We can’t send e-mail right now. Try again in a few minutes.',
      },
    });
  });

  test('does not count codes that SMTP failed to take', async () => {
    const {guest} = await startSecondServer(server, {
      mailer: await createStoppedMailer(server),
    });
    await repeatConcurrently(5, () => requestCode(email, guest));
    expect((await requestCode()).status).toBe(200);
  });
});

describe('the logs', () => {
  test('of a whole sign-in hold no code, token or address', async () => {
    const user = await server.createUser({handle: 'ana'});
    await user.get('/me');
    const log = server.logLines.join('');
    expect(log).toContain('/auth/verify');
    expect(log).not.toContain(email);
    expect(log).not.toContain(user.token);
    expect(log).not.toMatch(
      new RegExp(`\\b${server.inbox.getLatestCode(email)}\\b`),
    );
  });

  test('mask an address that the mail server quotes', async () => {
    const mailer = {
      send: ({to}) => Promise.reject(new Error(`550 <${to}> is unknown`)),
    };
    await requestCode(email, (await startSecondServer(server, {mailer})).guest);
    expect(server.logLines.join('')).toContain('550 <[address]> is unknown');
  });
});
