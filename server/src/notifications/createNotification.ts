import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {selectJsonObject} from '../database/json';
import {getOnlyRow} from '../database/rows';
import type {TaskName} from '../jobs/tasks';
import {pushTokenDigest} from './sendPush';
import {notifications, pushTokens} from './tables';

const PUSH_TASK: TaskName = 'sendPush';

// With the worker's exponential back-off, the last attempt is after about 3.5 hours.
const MAX_PUSH_ATTEMPT_COUNT = 10;

type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'type' | 'actorId' | 'recipientId' | 'logEntryId'
>;

/** `tx` is the transaction of the follow or like, so the push jobs commit with it. */
export async function createNotification(
  {clock, push}: ServerContext,
  tx: Database,
  notification: NewNotification,
): Promise<void> {
  const {id} = await tx
    .insert(notifications)
    .values({...notification, createdAt: new Date(clock.now())})
    .returning({id: notifications.id})
    .then(getOnlyRow);
  if (push) {
    await enqueuePushJobs(tx, id, notification.recipientId);
  }
}

/** One job per token, so that a retry for one phone never repeats the push on another. */
async function enqueuePushJobs(
  tx: Database,
  notificationId: string,
  recipientId: string,
): Promise<void> {
  const payload = selectJsonObject({
    notificationId: sql`${notificationId}::text`,
    tokenDigest: pushTokenDigest,
  });
  await tx.execute(sql`
    select graphile_worker.add_job(
      ${PUSH_TASK}, ${payload}, max_attempts => ${MAX_PUSH_ATTEMPT_COUNT}
    )
    from ${pushTokens} where ${eq(pushTokens.userId, recipientId)}`);
}
