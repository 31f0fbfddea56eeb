import {MINUTE_MS} from '@bambalina/core/time/durations';
import {decodeClientDataJSON} from '@simplewebauthn/server/helpers';
import {and, eq, gt, isNull} from 'drizzle-orm';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import {mapConstraintErrors} from '../../database/errors';
import {commonErrors} from '../../http/errors';
import {passkeyChallenges} from '../tables';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `accountId` is null for a sign-in. */
export async function storeChallenge(
  {db, clock}: ServerContext,
  challenge: string,
  accountId: string | null,
): Promise<void> {
  const expiresAt = new Date(clock.now() + CHALLENGE_LIFETIME_MS);
  await db
    .insert(passkeyChallenges)
    .values({challenge, accountId, expiresAt})
    .catch(
      mapConstraintErrors({
        passkey_challenges_account_id_accounts_id_fk: commonErrors.unauthorized,
      }),
    );
}

function parseChallenge(clientDataJson: string): string | null {
  try {
    return z.base64url().parse(decodeClientDataJSON(clientDataJson).challenge);
  } catch {
    return null;
  }
}

/** Deletes and returns the challenge in `clientDataJson`; null unless it is live for `accountId`. */
export async function consumeChallenge(
  {db, clock}: ServerContext,
  clientDataJson: string,
  accountId: string | null,
): Promise<string | null> {
  const challenge = parseChallenge(clientDataJson);
  if (!challenge) {
    return null;
  }
  const [row] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        gt(passkeyChallenges.expiresAt, new Date(clock.now())),
        accountId
          ? eq(passkeyChallenges.accountId, accountId)
          : isNull(passkeyChallenges.accountId),
      ),
    )
    .returning();
  return row?.challenge ?? null;
}
