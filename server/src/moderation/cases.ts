import {and, eq, type Column, type SQL} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {syncHiddenReviews} from './hiddenReviews';
import {moderationCases, reports} from './tables';

export interface CaseKey<Value = string> {
  authorId: Value;
  productionId: Value;
}

export const isReportOpen = eq(reports.status, 'open');

export function matchesCase(
  table: CaseKey<Column>,
  key: CaseKey<string | Column>,
): SQL | undefined {
  return and(
    eq(table.authorId, key.authorId),
    eq(table.productionId, key.productionId),
  );
}

/** The caller holds the lock on the author's row. */
export async function updateCase(
  tx: Database,
  key: CaseKey,
  values: {hidden: boolean; decidedAt?: Date},
): Promise<void> {
  await tx
    .update(moderationCases)
    .set(values)
    .where(matchesCase(moderationCases, key));
  await syncHiddenReviews(tx, key.authorId);
}
