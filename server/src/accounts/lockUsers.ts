import {sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {commonErrors} from '../http/errors';
import {users} from './tables';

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
