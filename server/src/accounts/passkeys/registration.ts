import {
  MAX_PASSKEY_COUNT,
  type Passkey,
  type Registration,
} from '@bambalina/core/accounts/passkeyRoutes';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  isoBase64URL,
  isoCBOR,
} from '@simplewebauthn/server/helpers';
import type {ServerContext} from '../../context';
import {mapConstraintErrors} from '../../database/errors';
import {getOnlyRow} from '../../database/rows';
import {runTransaction} from '../../database/transaction';
import type {Settings} from '../../settings';
import {accountErrors} from '../errors';
import {lockUsers} from '../lockUsers';
import {passkeys} from '../tables';
import {getCurrentUser} from '../users';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  storeChallenge,
} from './challenges';
import {enqueuePasskeyMail} from './passkeyMail';
import {getRelyingPartyId, getVerificationOptions} from './relyingParty';
import {listPasskeyRows, toPasskey, type PasskeyRow} from './storedPasskeys';

// WebAuthn's limit of 1,023 bytes, in base64url characters.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

type CborValue = Parameters<typeof isoCBOR.encode>[0];

function assertBelowPasskeyLimit(storedPasskeys: PasskeyRow[]): void {
  if (storedPasskeys.length >= MAX_PASSKEY_COUNT) {
    throw accountErrors.tooManyPasskeys();
  }
}

export async function startRegistration(
  context: ServerContext,
  accountId: string,
) {
  const {db, settings} = context;
  const user = await getCurrentUser(db, accountId);
  const storedPasskeys = await listPasskeyRows(db, accountId);
  assertBelowPasskeyLimit(storedPasskeys);
  const options = await generateRegistrationOptions({
    rpName: 'Bambalina',
    rpID: getRelyingPartyId(settings),
    userID: new TextEncoder().encode(accountId),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    excludeCredentials: storedPasskeys.map(({credentialId, transports}) => ({
      id: credentialId,
      transports,
    })),
  });
  await storeChallenge(context, options.challenge, accountId);
  return {...options};
}

/**
 * We request no attestation. Verifying one anyway would make the library fetch
 * the revocation URLs in certificates that the caller supplies.
 */
function removeAttestationStatement(attestationObject: string): string {
  const decoded = decodeAttestationObject(
    isoBase64URL.toBuffer(attestationObject),
  );
  const fields = new Map<string, CborValue>([
    ['fmt', 'none'],
    ['attStmt', new Map()],
    ['authData', decoded.get('authData')],
  ]);
  return isoBase64URL.fromBuffer(isoCBOR.encode(fields));
}

/** Returns the new credential, or undefined if `registration` is invalid. */
async function verifyRegistration(
  settings: Settings,
  {response, ...registration}: Registration,
  expectedChallenge: string,
) {
  try {
    const attestationObject = removeAttestationStatement(
      response.attestationObject,
    );
    const {registrationInfo} = await verifyRegistrationResponse({
      ...getVerificationOptions(settings),
      expectedChallenge,
      response: {...registration, response: {...response, attestationObject}},
    });
    return registrationInfo?.credential;
  } catch {
    return undefined;
  }
}

export async function addPasskey(
  context: ServerContext,
  {accountId, userId}: {accountId: string; userId: string},
  registration: Registration,
): Promise<Passkey> {
  const {db, settings, clock} = context;
  const {clientDataJSON, transports} = registration.response;
  const challenge = await consumeChallenge(context, clientDataJSON, accountId);
  const credential =
    challenge && (await verifyRegistration(settings, registration, challenge));
  if (!credential || credential.id.length > MAX_CREDENTIAL_ID_LENGTH) {
    throw accountErrors.invalidRegistration();
  }
  return runTransaction(db, async tx => {
    await lockUsers(tx, userId);
    assertBelowPasskeyLimit(await listPasskeyRows(tx, accountId));
    const row = await tx
      .insert(passkeys)
      .values({
        accountId,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey),
        signatureCount: credential.counter,
        transports,
        createdAt: new Date(clock.now()),
      })
      .returning()
      .then(getOnlyRow)
      .catch(
        mapConstraintErrors({
          passkeys_credential_id_unique: accountErrors.passkeyExists,
        }),
      );
    await enqueuePasskeyMail(tx, row.id);
    return toPasskey(row);
  });
}
