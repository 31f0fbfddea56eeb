import type {PushToken} from '@bambalina/core/notifications/routes';
import {eq} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {runTransaction} from '../database/transaction';
import {commonErrors} from '../http/errors';
import {pushTokens} from './tables';

/** A session has one token, and a token belongs to the last session that saved it. */
export async function savePushToken(
  {db, clock}: ServerContext,
  owner: {userId: string; sessionTokenHash: string},
  pushToken: PushToken,
): Promise<void> {
  const values = {...owner, ...pushToken, updatedAt: new Date(clock.now())};
  await runTransaction(db, async tx => {
    await lockUsers(tx, owner.userId);
    await removePushToken(tx, owner.sessionTokenHash);
    await tx
      .insert(pushTokens)
      .values(values)
      .onConflictDoUpdate({target: pushTokens.token, set: values});
  }).catch(
    mapConstraintErrors({
      push_tokens_session_token_hash_sessions_token_hash_fk:
        commonErrors.unauthorized,
    }),
  );
}

export async function removePushToken(
  db: Database,
  sessionTokenHash: string,
): Promise<void> {
  await db
    .delete(pushTokens)
    .where(eq(pushTokens.sessionTokenHash, sessionTokenHash));
}
