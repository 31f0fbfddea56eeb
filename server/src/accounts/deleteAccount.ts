import {eq, inArray} from 'drizzle-orm';
import {union} from 'drizzle-orm/pg-core';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {runTransaction} from '../database/transaction';
import {logEntries} from '../diary/tables';
import {deleteImageIfUnused} from '../images/unusedImages';
import {follows, reviewLikes} from '../social/tables';
import {consumeEmailCode, deleteEmailCode} from './emailCodes';
import {accounts, users} from './tables';

/**
 * Locks the users and log entries that the cascade changes, in the order that
 * `runTransaction` documents. The counter trigger then locks the productions.
 */
async function lockAffectedRows(tx: Database, userId: string): Promise<void> {
  const userIds = union(
    tx.select({id: users.id}).from(users).where(eq(users.id, userId)),
    tx
      .select({id: follows.followeeId})
      .from(follows)
      .where(eq(follows.followerId, userId)),
    tx
      .select({id: follows.followerId})
      .from(follows)
      .where(eq(follows.followeeId, userId)),
  );
  await tx
    .select({id: users.id})
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');

  const entryIds = union(
    tx
      .select({id: logEntries.id})
      .from(logEntries)
      .where(eq(logEntries.userId, userId)),
    tx
      .select({id: reviewLikes.logEntryId})
      .from(reviewLikes)
      .where(eq(reviewLikes.userId, userId)),
  );
  await tx
    .select({id: logEntries.id})
    .from(logEntries)
    .where(inArray(logEntries.id, entryIds))
    .orderBy(logEntries.id)
    .for('no key update');
}

async function deleteUser(tx: Database, userId: string): Promise<void> {
  await lockAffectedRows(tx, userId);
  const [user] = await tx
    .delete(users)
    .where(eq(users.id, userId))
    .returning({avatarImageId: users.avatarImageId});
  await deleteImageIfUnused(tx, user?.avatarImageId ?? null);
}

/**
 * Foreign keys cascade to every row of the person, and triggers correct the
 * counters. Does nothing if the account is already gone.
 */
export function deleteAccount(
  context: ServerContext,
  accountId: string,
): Promise<void> {
  return runTransaction(context.db, async tx => {
    const [user] = await tx
      .select({id: users.id})
      .from(users)
      .where(eq(users.accountId, accountId));
    if (user) {
      await deleteUser(tx, user.id);
    }
    const [account] = await tx
      .delete(accounts)
      .where(eq(accounts.id, accountId))
      .returning({email: accounts.email});
    if (account) {
      await deleteEmailCode(context, tx, account.email);
    }
  });
}

/** Succeeds for an address without an account too, so the two look alike. */
export async function deleteAccountWithEmailCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  await consumeEmailCode(context, {email, purpose: 'accountDeletion'}, code);
  const [account] = await context.db
    .select({id: accounts.id})
    .from(accounts)
    .where(eq(accounts.email, email));
  if (account) {
    await deleteAccount(context, account.id);
  }
}
