import type {ProfileFields, UserChanges} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {foldText} from '@bambalina/core/text/foldText';
import type {Language} from '@bambalina/core/text/language';
import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database, PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {definePreparedQuery} from '../database/preparedQuery';
import {runTransaction} from '../database/transaction';
import {commonErrors} from '../http/errors';
import {accountErrors} from './errors';
import {publicUserJson} from './publicUser';
import {accounts, users} from './tables';

export async function findCurrentUser(
  db: Database,
  accountId: string,
): Promise<CurrentUser | null> {
  const [row] = await db
    .select({
      publicUser: publicUserJson,
      email: accounts.email,
      role: users.role,
      language: users.language,
      notifyOnFollow: users.notifyOnFollow,
      notifyOnLike: users.notifyOnLike,
      suspended: users.suspended,
    })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.accountId))
    .where(eq(users.accountId, accountId));
  if (!row) {
    return null;
  }
  const {publicUser, ...privateFields} = row;
  return {...publicUser, ...privateFields};
}

export async function getCurrentUser(
  db: Database,
  accountId: string,
): Promise<CurrentUser> {
  const user = await findCurrentUser(db, accountId);
  if (!user) {
    throw commonErrors.unauthorized();
  }
  return user;
}

export function foldUserName({displayName, handle}: ProfileFields): string {
  return foldText(`${displayName} ${handle}`);
}

export async function createProfile(
  {db, clock}: ServerContext,
  accountId: string,
  fields: ProfileFields,
  language: Language,
): Promise<CurrentUser> {
  await db
    .insert(users)
    .values({
      accountId,
      ...fields,
      foldedName: foldUserName(fields),
      language,
      createdAt: new Date(clock.now()),
    })
    .catch(
      mapConstraintErrors({
        users_handle_unique: accountErrors.handleTaken,
        users_account_id_unique: accountErrors.profileExists,
        users_account_id_accounts_id_fk: commonErrors.unauthorized,
      }),
    );
  return getCurrentUser(db, accountId);
}

export function updateUser(
  db: PooledDatabase,
  {accountId, userId}: {accountId: string; userId: string},
  changes: UserChanges,
): Promise<CurrentUser> {
  return runTransaction(db, async tx => {
    await lockUsers(tx, userId);
    const user = {...(await getCurrentUser(tx, accountId)), ...changes};
    await tx
      .update(users)
      .set({...changes, foldedName: foldUserName(user)})
      .where(eq(users.id, userId))
      .catch(
        mapConstraintErrors({users_handle_unique: accountErrors.handleTaken}),
      );
    return user;
  });
}

const lockUsersQuery = definePreparedQuery(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')})`)
    .orderBy(users.id)
    .for('no key update')
    .prepare('lock_users'),
);

/**
 * Locks the rows of the caller and `otherUserIds` in id order, which serializes
 * their writes. Throws 401 if the caller is gone, and 404 if another user is.
 */
export async function lockUsers(
  tx: Database,
  callerId: string,
  otherUserIds: string[] = [],
): Promise<void> {
  const rows = await lockUsersQuery(tx).execute({
    userIds: [callerId, ...otherUserIds],
  });
  const lockedIds = new Set(rows.map(({id}) => id));
  if (!lockedIds.has(callerId)) {
    throw commonErrors.unauthorized();
  }
  if (!otherUserIds.every(id => lockedIds.has(id))) {
    throw commonErrors.notFound();
  }
}
