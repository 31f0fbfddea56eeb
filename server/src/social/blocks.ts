import {and, eq} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {socialErrors} from './errors';
import {deleteFollow} from './follows';
import {blocks} from './tables';

export async function blockUser(
  {db, clock}: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) {
    throw socialErrors.selfBlock();
  }
  await runTransaction(db, async tx => {
    await lockUsers(tx, blockerId, [blockedId]);
    await tx
      .insert(blocks)
      .values({blockerId, blockedId, createdAt: new Date(clock.now())})
      .onConflictDoNothing();
    await deleteFollow(tx, blockerId, blockedId);
    await deleteFollow(tx, blockedId, blockerId);
  });
}

export async function unblockUser(
  {db}: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(
      and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
    );
}
