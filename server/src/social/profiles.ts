import type {Profile} from '@bambalina/core/social/profile';
import {eq, sql} from 'drizzle-orm';
import {publicUserJson} from '../accounts/publicUser';
import type {SessionUser} from '../accounts/sessions';
import {users} from '../accounts/tables';
import {selectCard, toCard, type CardRow} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {selectJsonObject} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {topFiveItems} from '../diary/tables';
import {socialErrors} from './errors';
import {
  isBlockedBetween,
  isFollowedByViewer,
  viewerIdPlaceholder,
} from './relationships';
import {blocks} from './tables';

const profileJson = selectJsonObject({
  user: publicUserJson,
  followed: isFollowedByViewer(users.id),
  blocked: sql<boolean>`exists (
    select from ${blocks}
    where ${blocks.blockerId} = ${viewerIdPlaceholder} and ${blocks.blockedId} = ${users.id}
  )`,
  topFive: sql<CardRow[]>`array(
    select ${selectCard(topFiveItems.productionId)} from ${topFiveItems}
    where ${topFiveItems.userId} = ${users.id}
      and not ${isBlockedBetween(viewerIdPlaceholder, users.id)}
    order by ${topFiveItems.position}
  )`,
});

const profileQuery = definePreparedQuery(db =>
  db
    .select({profile: profileJson})
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_profile'),
);

export async function getProfile(
  {db, clock}: ServerContext,
  viewer: SessionUser | null,
  userId: string,
): Promise<Profile> {
  const [row] = await profileQuery(db).execute({
    userId,
    viewerId: viewer?.id ?? null,
  });
  if (!row) {
    throw socialErrors.userNotFound();
  }
  const {user, followed, blocked, topFive} = row.profile;
  const marketDates = getMarketDates(clock.now());
  return {
    ...user,
    followed,
    blocked,
    topFive: topFive.map(card => toCard(card, marketDates)),
  };
}

/** Tells a user's empty list from an unknown user. */
export async function assertUserExists(
  db: Database,
  userId: string,
): Promise<void> {
  if ((await db.$count(users, eq(users.id, userId))) === 0) {
    throw socialErrors.userNotFound();
  }
}
