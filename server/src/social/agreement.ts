import {
  computeAgreementPercent,
  type Agreement,
} from '@bambalina/core/social/agreement';
import {and, count, eq, not, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow} from '../database/rows';
import {logEntries} from '../diary/tables';
import {assertUserExists} from './profiles';
import {isBlockedBetween, viewerIdPlaceholder} from './relationships';

const userIdPlaceholder = sql.placeholder('userId');
const viewerEntries = alias(logEntries, 'viewer_entries');

// Null unless both entries have a score, so the aggregates skip the others.
const scoreDifference = sql`abs(${logEntries.score} - ${viewerEntries.score})`;

const agreementQuery = definePreparedQuery(db =>
  db
    .select({
      sharedCount: count(scoreDifference),
      differenceSum: sql`coalesce(sum(${scoreDifference}), 0)`.mapWith(Number),
    })
    .from(logEntries)
    .innerJoin(
      viewerEntries,
      eq(viewerEntries.productionId, logEntries.productionId),
    )
    .where(
      and(
        eq(logEntries.userId, userIdPlaceholder),
        eq(viewerEntries.userId, viewerIdPlaceholder),
        not(isBlockedBetween(viewerIdPlaceholder, userIdPlaceholder)),
      ),
    )
    .prepare('get_agreement'),
);

export async function getAgreement(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<Agreement> {
  const {sharedCount, differenceSum} = await agreementQuery(db)
    .execute({viewerId, userId})
    .then(getOnlyRow);
  if (sharedCount === 0) {
    await assertUserExists(db, userId);
  }
  return {
    sharedCount,
    agreementPercent: computeAgreementPercent(differenceSum, sharedCount),
  };
}
