import {eq} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {socialErrors} from './errors';

/** Call it after `lockUsers`: the session's copy of the flag predates the lock. */
export async function assertNotSuspended(
  tx: Database,
  userId: string,
): Promise<void> {
  const {suspended} = await tx
    .select({suspended: users.suspended})
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  if (suspended) {
    throw socialErrors.suspended();
  }
}
