import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {blocks, follows} from './tables';

/** Bound to null for a guest, who follows and blocks nobody. */
export const viewerIdPlaceholder = sql.placeholder('viewerId');

/** True if either user has blocked the other. Reads `userId`'s blocks once per query. */
export function isBlockedBetween(
  userId: string | SQLWrapper,
  otherUserId: string | SQLWrapper,
): SQL<boolean> {
  return sql`(${otherUserId} in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}
  ))`;
}

/** For a query that binds `viewerId`. */
export function isFollowedByViewer(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`
    select from ${follows}
    where ${follows.followerId} = ${viewerIdPlaceholder}
      and ${follows.followeeId} = ${userId}`})`;
}

/** A subquery, for a query that binds `viewerId`. Friends are the people one follows. */
export const friendIds = sql`
  select ${follows.followeeId} from ${follows}
  where ${follows.followerId} = ${viewerIdPlaceholder}`;
