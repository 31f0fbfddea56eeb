import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import type {TaskName} from '../../jobs/tasks';
import {PASSKEY_ADDED_MAIL} from '../mails';
import {accounts, passkeys, users} from '../tables';

const MAIL_TASK: TaskName = 'sendPasskeyMail';

const payloadSchema = z.object({passkeyId: z.string()});

/** A job, so that an SMTP outage delays the e-mail and does not fail the request. */
export async function enqueuePasskeyMail(
  tx: Database,
  passkeyId: string,
): Promise<void> {
  await tx.execute(
    sql`select graphile_worker.add_job(${MAIL_TASK}, ${JSON.stringify({passkeyId})})`,
  );
}

export async function sendPasskeyMail(
  {db, mailer, logger}: ServerContext,
  payload: unknown,
): Promise<void> {
  const [owner] = await db
    .select({email: accounts.email, language: users.language})
    .from(passkeys)
    .innerJoin(accounts, eq(accounts.id, passkeys.accountId))
    .innerJoin(users, eq(users.accountId, passkeys.accountId))
    .where(eq(passkeys.id, payloadSchema.parse(payload).passkeyId));
  if (!owner) {
    return;
  }
  await mailer
    .send({to: owner.email, ...PASSKEY_ADDED_MAIL[owner.language]})
    .catch((err: unknown) => {
      logger.warn({err}, 'passkey e-mail failed');
      // The worker stores and logs the thrown message, and SMTP errors quote the address.
      throw new Error('The mail server did not accept the message.');
    });
}
