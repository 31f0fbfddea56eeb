import {MINUTE_MS} from '@bambalina/core/time/durations';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  addPasskey,
  createAssertion,
  createAuthenticator,
  signInWithPasskey,
} from '../support/authenticator';
import {setUpTestServer} from '../support/setUpTestServer';

const FINGERPRINT = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;
const INVALID_OVERRIDES = [
  {origin: 'https://other.example'},
  {isUserVerified: false},
];

const server = setUpTestServer({
  variables: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});

describe('adding a passkey', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser();
  });

  test('asks for a discoverable credential and user verification', async () => {
    const {body} = await user.post('/me/passkeys/options');
    expect(body.authenticatorSelection).toMatchObject({
      residentKey: 'required',
      userVerification: 'required',
    });
  });

  test('sends an e-mail in the user’s language', async () => {
    await user.patch('/me', {language: 'es'});
    await addPasskey(user);
    await server.waitForJobs();
    expect(server.inbox.messages[0]).toMatchObject({
      to: user.email,
      subject: 'Se agregó una llave de acceso a tu cuenta de Bambalina',
    });
  });

  test('works while SMTP is down, and the e-mail stays queued', async () => {
    const send = vi
      .spyOn(server.context.mailer, 'send')
      .mockRejectedValue(new Error('Connection refused'));
    onTestFinished(() => send.mockRestore());
    expect((await addPasskey(user)).status).toBe(200);
    await server.waitForJobs();
    expect(
      await server.query('select task_identifier from graphile_worker.jobs'),
    ).toEqual([{task_identifier: 'sendPasskeyMail'}]);
  });

  test.each(INVALID_OVERRIDES)('is refused with %o', async overrides => {
    expect((await addPasskey(user, overrides)).status).toBe(400);
  });

  test('is refused with the challenge of another account', async () => {
    const otherUser = await server.createUser();
    const {body: options} = await otherUser.post('/me/passkeys/options');
    const credential = createAuthenticator().createCredential(options);
    expect((await user.post('/me/passkeys', credential)).status).toBe(400);
  });

  test('is refused with a malformed attestation', async () => {
    const {body: options} = await user.post('/me/passkeys/options');
    const credential = createAuthenticator().createCredential(options);
    credential.response.attestationObject = 'AAAA';
    expect((await user.post('/me/passkeys', credential)).status).toBe(400);
  });

  test('stops at ten, even when twelve are sent at once', async () => {
    await Promise.all(Array.from({length: 12}, () => addPasskey(user)));
    expect((await user.get('/me/passkeys')).body.items).toHaveLength(10);
  });
});

describe('a passkey', () => {
  const refusal = {status: 400, body: {code: 'invalid_passkey'}};
  let user, passkey, authenticator;

  beforeEach(async () => {
    user = await server.createUser();
    ({body: passkey, authenticator} = await addPasskey(user));
  });

  function verifyAssertion(assertion) {
    return server.guest.post('/auth/passkey/verify', assertion);
  }

  test.each(['http://localhost', ANDROID_ORIGIN])(
    'signs its owner in from %s',
    async origin => {
      const {body} = await signInWithPasskey(server, authenticator, {origin});
      expect(body).toMatchObject({
        token: expect.any(String),
        user: {id: user.id},
      });
    },
  );

  test('is listed with the time of its last use', async () => {
    server.clock.set('2027-01-09T10:00:00Z');
    await signInWithPasskey(server, authenticator);
    expect((await user.get('/me/passkeys')).body.items).toEqual([
      {
        id: passkey.id,
        createdAt: '2027-01-07T19:00:00.000Z',
        lastUsedAt: '2027-01-09T10:00:00.000Z',
      },
    ]);
  });

  test.each(INVALID_OVERRIDES)('is refused with %o', async overrides => {
    expect(
      await signInWithPasskey(server, authenticator, overrides),
    ).toMatchObject(refusal);
  });

  test('is refused when its assertion is replayed', async () => {
    const assertion = await createAssertion(server, authenticator);
    await verifyAssertion(assertion);
    expect(await verifyAssertion(assertion)).toMatchObject(refusal);
  });

  test('is refused when the challenge is five minutes old', async () => {
    const assertion = await createAssertion(server, authenticator);
    server.clock.advance(5 * MINUTE_MS);
    expect(await verifyAssertion(assertion)).toMatchObject(refusal);
  });

  test('is refused with the signature of another key', async () => {
    const assertion = await createAssertion(server, authenticator);
    const {response} = await createAssertion(server, createAuthenticator());
    expect(await verifyAssertion({...assertion, response})).toMatchObject(
      refusal,
    );
  });

  test('is refused with malformed client data', async () => {
    const assertion = await createAssertion(server, authenticator);
    assertion.response.clientDataJSON = 'AAAA';
    expect(await verifyAssertion(assertion)).toMatchObject(refusal);
  });

  test('is refused once it is removed', async () => {
    await user.delete(`/me/passkeys/${passkey.id}`);
    expect(await signInWithPasskey(server, authenticator)).toMatchObject(
      refusal,
    );
  });

  test('cannot be removed by another user', async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.delete(`/me/passkeys/${passkey.id}`)).status).toBe(
      404,
    );
  });
});

describe('the association file', () => {
  test('for iOS names the app for links and passkeys', async () => {
    const {body} = await server.guest.get(
      '/.well-known/apple-app-site-association',
    );
    const appIds = ['ABCDE12345.app.bambalina'];
    const components = [{'/': '/p/*'}, {'/': '/v/*'}, {'/': '/u/*'}];
    expect(body).toEqual({
      applinks: {details: [{appIDs: appIds, components}]},
      webcredentials: {apps: appIds},
    });
  });

  test('for Android names the app and its certificate', async () => {
    const {body} = await server.guest.get('/.well-known/assetlinks.json');
    expect(body).toMatchObject([
      {
        target: {
          package_name: 'app.bambalina',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
