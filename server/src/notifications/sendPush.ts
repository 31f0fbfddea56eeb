import type {PushMessage} from '@bambalina/core/notifications/PushGateway';
import {and, eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import {users} from '../accounts/tables';
import {productions} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {logEntries} from '../diary/tables';
import {withTimeout} from '../withTimeout';
import {buildFollowMessage, buildLikeMessage} from './pushMessages';
import {notifications, pushTokens} from './tables';

// A failed job can outlive the account, so its payload holds no user id or token.
const payloadSchema = z.object({
  notificationId: z.string(),
  tokenDigest: z.string(),
});

export const pushTokenDigest = sql<string>`md5(${pushTokens.token})`;

const actors = alias(users, 'actors');

/** The push job. It sends nothing if the token has left the recipient since. */
export async function sendPush(
  {db, push, limits}: ServerContext,
  payload: unknown,
): Promise<void> {
  const [delivery] = await selectDelivery(db, payloadSchema.parse(payload));
  const message = delivery && buildMessage(delivery);
  if (message && push) {
    await withTimeout(
      push.send(delivery.device, message),
      limits.pushTimeoutMs,
      'Push',
    );
  }
}

function selectDelivery(
  db: Database,
  {notificationId, tokenDigest}: z.output<typeof payloadSchema>,
) {
  return db
    .select({
      type: notifications.type,
      device: {token: pushTokens.token, platform: pushTokens.platform},
      actor: {id: actors.id, displayName: actors.displayName},
      recipient: {
        language: users.language,
        notifyOnFollow: users.notifyOnFollow,
        notifyOnLike: users.notifyOnLike,
      },
      reviewId: logEntries.id,
      productionTitle: productions.title,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.recipientId))
    .innerJoin(pushTokens, eq(pushTokens.userId, notifications.recipientId))
    .innerJoin(actors, eq(actors.id, notifications.actorId))
    .leftJoin(logEntries, eq(logEntries.id, notifications.logEntryId))
    .leftJoin(productions, eq(productions.id, logEntries.productionId))
    .where(
      and(
        eq(notifications.id, notificationId),
        eq(pushTokenDigest, tokenDigest),
      ),
    );
}

type Delivery = Awaited<ReturnType<typeof selectDelivery>>[number];

/** Returns null when the recipient's switch is off or the liked entry is gone. */
function buildMessage(delivery: Delivery): PushMessage | null {
  const {type, actor, reviewId, productionTitle} = delivery;
  const {language, notifyOnFollow, notifyOnLike} = delivery.recipient;
  if (type === 'follow' && notifyOnFollow) {
    return buildFollowMessage(actor, language);
  }
  if (type === 'like' && notifyOnLike && reviewId && productionTitle) {
    return buildLikeMessage(actor, {id: reviewId, productionTitle}, language);
  }
  return null;
}
