import type {ProfileFields, UserChanges} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {foldText} from '@bambalina/core/text/foldText';
import type {Language} from '@bambalina/core/text/language';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database, PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {runTransaction} from '../database/transaction';
import {commonErrors} from '../http/errors';
import {accountErrors} from './errors';
import {lockUsers} from './lockUsers';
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
