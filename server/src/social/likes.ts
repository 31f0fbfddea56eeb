import type {LikeState} from '@bambalina/core/social/review';
import {and, eq, sql} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import type {SessionUser} from '../accounts/sessions';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {runTransaction} from '../database/transaction';
import {logEntries} from '../diary/tables';
import {createNotification} from '../notifications/createNotification';
import {consumeQuota} from '../quotas/quotas';
import {assertNotSuspended} from './assertNotSuspended';
import {socialErrors} from './errors';
import {getViewerParams, isReadableReview} from './review';
import {reviewLikes} from './tables';

const likeTargetQuery = definePreparedQuery(db =>
  db
    .select({
      authorId: logEntries.userId,
      likeCount: logEntries.likeCount,
      isReadable: isReadableReview,
    })
    .from(logEntries)
    .where(eq(logEntries.id, sql.placeholder('logEntryId')))
    .prepare('get_like_target'),
);

async function getLikeTarget(
  tx: Database,
  user: SessionUser,
  logEntryId: string,
) {
  const [target] = await likeTargetQuery(tx).execute({
    logEntryId,
    ...getViewerParams(user),
  });
  if (!target) {
    throw socialErrors.reviewNotFound();
  }
  return target;
}

/** Reads the entry again under its author's lock, which every change to it holds. */
async function lockLikeTarget(
  tx: Database,
  user: SessionUser,
  logEntryId: string,
) {
  const {authorId} = await getLikeTarget(tx, user, logEntryId);
  await lockUsers(tx, user.id, [authorId]);
  return getLikeTarget(tx, user, logEntryId);
}

export function likeReview(
  context: ServerContext,
  user: SessionUser,
  logEntryId: string,
): Promise<LikeState> {
  return runTransaction(context.db, async tx => {
    const target = await lockLikeTarget(tx, user, logEntryId);
    await assertNotSuspended(tx, user.id);
    if (target.authorId === user.id) {
      throw socialErrors.selfLike();
    }
    if (!target.isReadable) {
      throw socialErrors.reviewNotFound();
    }
    const [newLike] = await tx
      .insert(reviewLikes)
      .values({
        userId: user.id,
        logEntryId,
        createdAt: new Date(context.clock.now()),
      })
      .onConflictDoNothing()
      .returning();
    if (!newLike) {
      return {liked: true, likeCount: target.likeCount};
    }
    await consumeQuota(context, tx, {
      name: 'likesPerTarget',
      subject: `${user.id}:${logEntryId}`,
    });
    await consumeQuota(context, tx, {name: 'likesPerUser', subject: user.id});
    await createNotification(context, tx, {
      type: 'like',
      actorId: user.id,
      recipientId: target.authorId,
      logEntryId,
    });
    return {liked: true, likeCount: target.likeCount + 1};
  });
}

export function unlikeReview(
  {db}: ServerContext,
  user: SessionUser,
  logEntryId: string,
): Promise<LikeState> {
  return runTransaction(db, async tx => {
    const {likeCount} = await lockLikeTarget(tx, user, logEntryId);
    const deletedLikes = await tx
      .delete(reviewLikes)
      .where(
        and(
          eq(reviewLikes.userId, user.id),
          eq(reviewLikes.logEntryId, logEntryId),
        ),
      )
      .returning();
    return {liked: false, likeCount: likeCount - deletedLikes.length};
  });
}
