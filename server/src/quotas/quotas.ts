import {SECOND_MS} from '@bambalina/core/time/durations';
import {and, count, eq, gt, min, sql} from 'drizzle-orm';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {getOnlyRow} from '../database/rows';
import {computeHmac} from '../hmac';
import {commonErrors} from '../http/errors';
import type {QuotaName} from '../limits';
import {quotaUses} from './tables';

export interface QuotaKey {
  name: QuotaName;
  /** What is limited: an address, an IP, a user id or a pair of ids. */
  subject: string;
}

/** Throws 429 if the quota is used up. Holds its lock until `tx` ends. */
export async function assertQuotaAvailable(
  {settings, limits, clock}: ServerContext,
  tx: Database,
  {name, subject}: QuotaKey,
): Promise<void> {
  const keyHmac = computeHmac(settings, name, subject);
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${keyHmac}, 0))`,
  );
  const now = clock.now();
  const {useCount, firstExpiry} = await tx
    .select({useCount: count(), firstExpiry: min(quotaUses.expiresAt)})
    .from(quotaUses)
    .where(
      and(
        eq(quotaUses.keyHmac, keyHmac),
        gt(quotaUses.expiresAt, new Date(now)),
      ),
    )
    .then(getOnlyRow);
  if (firstExpiry && useCount >= limits.quotas[name].maxCount) {
    const retryAfterSeconds = Math.ceil(
      (firstExpiry.getTime() - now) / SECOND_MS,
    );
    throw commonErrors.rateLimited({retryAfterSeconds});
  }
}

/** Counts one use in a sliding window, or throws 429. Returns the use's id. */
export async function consumeQuota(
  context: ServerContext,
  tx: Database,
  key: QuotaKey,
): Promise<string> {
  const {settings, limits, clock} = context;
  await assertQuotaAvailable(context, tx, key);
  const {id} = await tx
    .insert(quotaUses)
    .values({
      keyHmac: computeHmac(settings, key.name, key.subject),
      expiresAt: new Date(clock.now() + limits.quotas[key.name].windowMs),
    })
    .returning({id: quotaUses.id})
    .then(getOnlyRow);
  return id;
}

export async function refundQuota(db: Database, useId: string): Promise<void> {
  await db.delete(quotaUses).where(eq(quotaUses.id, useId));
}
