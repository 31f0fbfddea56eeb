import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {users} from '../accounts/tables';
import {moderationCases} from './tables';

/**
 * The value of `log_entries.hidden`. Whoever changes a case or a suspension
 * locks the author's row and stores this expression again.
 */
export function selectIsReviewHidden(
  authorId: string,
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
