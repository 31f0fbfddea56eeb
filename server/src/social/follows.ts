import type {FollowState} from '@bambalina/core/social/profile';
import {and, eq} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import {users} from '../accounts/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {createNotification} from '../notifications/createNotification';
import {consumeQuota} from '../quotas/quotas';
import {assertNotSuspended} from './assertNotSuspended';
import {socialErrors} from './errors';
import {isBlockedBetween} from './relationships';
import {follows} from './tables';

export async function followUser(
  context: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<FollowState> {
  if (followerId === followeeId) {
    throw socialErrors.selfFollow();
  }
  return runTransaction(context.db, async tx => {
    await lockUsers(tx, followerId, [followeeId]);
    await assertNotSuspended(tx, followerId);
    await assertNotBlocked(tx, followerId, followeeId);
    const [newFollow] = await tx
      .insert(follows)
      .values({
        followerId,
        followeeId,
        createdAt: new Date(context.clock.now()),
      })
      .onConflictDoNothing()
      .returning();
    if (newFollow) {
      await consumeQuota(context, tx, {
        name: 'followsPerTarget',
        subject: `${followerId}:${followeeId}`,
      });
      await consumeQuota(context, tx, {
        name: 'followsPerUser',
        subject: followerId,
      });
      await createNotification(context, tx, {
        type: 'follow',
        actorId: followerId,
        recipientId: followeeId,
      });
    }
    return {
      followed: true,
      followerCount: await getFollowerCount(tx, followeeId),
    };
  });
}

export function unfollowUser(
  {db}: ServerContext,
  followerId: string,
  followeeId: string,
): Promise<FollowState> {
  return runTransaction(db, async tx => {
    await lockUsers(tx, followerId, [followeeId]);
    await deleteFollow(tx, followerId, followeeId);
    return {
      followed: false,
      followerCount: await getFollowerCount(tx, followeeId),
    };
  });
}

export async function deleteFollow(
  tx: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await tx
    .delete(follows)
    .where(
      and(
        eq(follows.followerId, followerId),
        eq(follows.followeeId, followeeId),
      ),
    );
}

async function assertNotBlocked(
  tx: Database,
  followerId: string,
  followeeId: string,
): Promise<void> {
  const {isBlocked} = await tx
    .select({isBlocked: isBlockedBetween(followerId, users.id)})
    .from(users)
    .where(eq(users.id, followeeId))
    .then(getOnlyRow);
  if (isBlocked) {
    throw socialErrors.followBlocked();
  }
}

async function getFollowerCount(tx: Database, userId: string): Promise<number> {
  const {followerCount} = await tx
    .select({followerCount: users.followerCount})
    .from(users)
    .where(eq(users.id, userId))
    .then(getOnlyRow);
  return followerCount;
}
