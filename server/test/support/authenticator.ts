import {isoCBOR} from '@simplewebauthn/server/helpers';
import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';

const FLAGS = {userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40};
const AAGUID = Buffer.alloc(16);
// Synced passkeys always report 0, so only the challenge can stop a replay.
const SIGNATURE_COUNT = Buffer.alloc(4);

/** Encodes a P-256 public key as a COSE key for ES256. */
function encodeCoseKey(publicKey) {
  const {x, y} = publicKey.export({format: 'jwk'});
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]),
  );
}

function encodeAuthenticatorData(
  rpId,
  {isUserVerified = true},
  credentialData,
) {
  const flags =
    FLAGS.userPresent |
    (isUserVerified ? FLAGS.userVerified : 0) |
    (credentialData ? FLAGS.hasCredential : 0);
  return Buffer.concat([
    hash('sha256', rpId, 'buffer'),
    Buffer.from([flags]),
    SIGNATURE_COUNT,
    credentialData ?? Buffer.alloc(0),
  ]);
}

function encodeClientData(type, challenge, {origin = 'http://localhost'}) {
  return Buffer.from(JSON.stringify({type, challenge, origin}));
}

/** A software WebAuthn authenticator that holds one passkey. */
export function createAuthenticator() {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);

  function toCredentialJson(fields) {
    const id = credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(fields).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    );
    return {id, rawId: id, type: 'public-key', response};
  }

  return {
    createCredential({rp, challenge}, overrides = {}) {
      const credentialData = Buffer.concat([
        AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const authData = encodeAuthenticatorData(
        rp.id,
        overrides,
        credentialData,
      );
      return toCredentialJson({
        clientDataJSON: encodeClientData(
          'webauthn.create',
          challenge,
          overrides,
        ),
        attestationObject: isoCBOR.encode(
          new Map(Object.entries({fmt: 'none', attStmt: new Map(), authData})),
        ),
      });
    },
    getAssertion({rpId, challenge}, overrides = {}) {
      const clientDataJSON = encodeClientData(
        'webauthn.get',
        challenge,
        overrides,
      );
      const authenticatorData = encodeAuthenticatorData(rpId, overrides);
      const signedData = Buffer.concat([
        authenticatorData,
        hash('sha256', clientDataJSON, 'buffer'),
      ]);
      const signature = sign('sha256', signedData, privateKey);
      return toCredentialJson({clientDataJSON, authenticatorData, signature});
    },
  };
}

/** Returns the server's response and the `authenticator` that holds the passkey. */
export async function addPasskey(user, overrides) {
  const authenticator = createAuthenticator();
  const {body: options} = await user.post('/me/passkeys/options');
  const response = await user.post(
    '/me/passkeys',
    authenticator.createCredential(options, overrides),
  );
  return {...response, authenticator};
}

export async function createAssertion(server, authenticator, overrides) {
  const {body: options} = await server.guest.post('/auth/passkey/options');
  return authenticator.getAssertion(options, overrides);
}

export async function signInWithPasskey(server, authenticator, overrides) {
  return server.guest.post(
    '/auth/passkey/verify',
    await createAssertion(server, authenticator, overrides),
  );
}
