import {handleSchema} from '@bambalina/core/accounts/fields';
import type {PublicUser} from '@bambalina/core/accounts/user';
import type {Page, PageQuery} from '@bambalina/core/api/pagination';
import {and, eq, gt} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import {publicUserJson} from '../accounts/publicUser';
import {users} from '../accounts/tables';
import type {Database, PooledDatabase} from '../database/connection';
import {runTransaction} from '../database/transaction';
import {buildPage, decodeCursor} from '../http/cursor';
import {moderationErrors} from './errors';
import {syncHiddenReviews} from './hiddenReviews';

export async function setSuspension(
  db: PooledDatabase,
  editorId: string,
  {userId, suspended}: {userId: string; suspended: boolean},
): Promise<void> {
  if (userId === editorId) {
    throw moderationErrors.ownSuspension();
  }
  await runTransaction(db, async tx => {
    await lockUsers(tx, editorId, [userId]);
    await tx.update(users).set({suspended}).where(eq(users.id, userId));
    await syncHiddenReviews(tx, userId);
  });
}

export async function listSuspendedUsers(
  db: Database,
  {cursor, limit}: PageQuery,
): Promise<Page<PublicUser>> {
  const cursorHandle = decodeCursor(cursor, handleSchema) ?? '';
  const rows = await db
    .select({user: publicUserJson})
    .from(users)
    .where(and(eq(users.suspended, true), gt(users.handle, cursorHandle)))
    .orderBy(users.handle)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: ({user}) => user.handle,
    toItem: ({user}) => user,
  });
}
