import type {SignInResult} from '@bambalina/core/accounts/routes';
import type {ServerContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {consumeEmailCode} from './emailCodes';
import {startSession} from './sessions';
import {accounts} from './tables';

/** The first sign-in of an address creates its account. */
export async function signInWithEmailCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<SignInResult> {
  await consumeEmailCode(context, {email, purpose: 'signIn'}, code);
  const now = context.clock.now();
  return runTransaction(context.db, async tx => {
    const account = await tx
      .insert(accounts)
      .values({email, createdAt: new Date(now)})
      .onConflictDoUpdate({target: accounts.email, set: {email}})
      .returning({id: accounts.id})
      .then(getOnlyRow);
    return startSession(tx, account.id, now);
  });
}
