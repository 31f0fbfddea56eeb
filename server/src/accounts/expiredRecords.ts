import {and, eq, lte, notExists} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {quotaUses} from '../quotas/tables';
import {SESSION_IDLE_TIMEOUT_MS} from './sessions';
import {
  accounts,
  emailCodes,
  passkeyChallenges,
  sessions,
  users,
} from './tables';

/** Reads already ignore expired rows; this job only stops them from accumulating. */
export async function deleteExpiredRecords({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = new Date(clock.now());
  const idleCutoff = new Date(clock.now() - SESSION_IDLE_TIMEOUT_MS);
  await db.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
  await db
    .delete(passkeyChallenges)
    .where(lte(passkeyChallenges.expiresAt, now));
  await db.delete(quotaUses).where(lte(quotaUses.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
  // A sign-up abandoned before the profile step would otherwise keep its address.
  await db
    .delete(accounts)
    .where(
      and(
        lte(accounts.createdAt, idleCutoff),
        notExists(
          db.select().from(users).where(eq(users.accountId, accounts.id)),
        ),
        notExists(
          db.select().from(sessions).where(eq(sessions.accountId, accounts.id)),
        ),
      ),
    );
}
