import {and, eq, ne, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {users} from '../accounts/tables';
import type {Database} from '../database/connection';
import {logEntries} from '../diary/tables';
import {moderationCases} from './tables';

/** The value of `log_entries.hidden`. */
export function selectIsReviewHidden(
  authorId: string | SQLWrapper,
  productionId: string | SQLWrapper,
): SQL<boolean> {
  return sql`(
    exists (select from ${users} where ${users.id} = ${authorId} and ${users.suspended})
    or exists (
      select from ${moderationCases}
      where ${moderationCases.authorId} = ${authorId}
        and ${moderationCases.productionId} = ${productionId}
        and ${moderationCases.hidden}
    )
  )`;
}

/** Call after changing a case or a suspension, with the author's row locked. */
export async function syncHiddenReviews(
  tx: Database,
  authorId: string,
): Promise<void> {
  const hidden = selectIsReviewHidden(authorId, logEntries.productionId);
  await tx
    .update(logEntries)
    .set({hidden})
    .where(and(eq(logEntries.userId, authorId), ne(logEntries.hidden, hidden)));
}
