import type {Assertion} from '@bambalina/core/accounts/passkeyRoutes';
import type {SignInResult} from '@bambalina/core/accounts/routes';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {accountErrors} from '../errors';
import {startSession} from '../sessions';
import {passkeys} from '../tables';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  storeChallenge,
} from './challenges';
import {getRelyingPartyId, getVerificationOptions} from './relyingParty';

export async function startPasskeySignIn(context: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(context, options.challenge, null);
  return {...options};
}

export async function signInWithPasskey(
  context: ServerContext,
  assertion: Assertion,
): Promise<SignInResult> {
  const {db, settings, clock} = context;
  const challenge = await consumeChallenge(
    context,
    assertion.response.clientDataJSON,
    null,
  );
  if (!challenge) {
    throw accountErrors.invalidAssertion();
  }
  return runTransaction(db, async tx => {
    const [passkey] = await tx
      .select()
      .from(passkeys)
      .where(eq(passkeys.credentialId, assertion.id))
      .for('update');
    if (!passkey) {
      throw accountErrors.invalidAssertion();
    }
    const verification = await verifyAuthenticationResponse({
      ...getVerificationOptions(settings),
      expectedChallenge: challenge,
      response: assertion,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    }).catch(() => null);
    if (!verification?.verified) {
      throw accountErrors.invalidAssertion();
    }
    const now = clock.now();
    await tx
      .update(passkeys)
      .set({
        signatureCount: verification.authenticationInfo.newCounter,
        lastUsedAt: new Date(now),
      })
      .where(eq(passkeys.id, passkey.id));
    return startSession(tx, passkey.accountId, now);
  });
}
