import {eq, getTableColumns, sql, type Column, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {productions} from '../catalogue/tables';
import type {ServerContext} from '../context';
import {selectJsonObject} from '../database/json';
import {
  diaryClocks,
  logEntries,
  topFiveItems,
  visits,
  watchlistItems,
} from '../diary/tables';
import {commonErrors} from '../http/errors';
import {images} from '../images/tables';
import {moderationCases, reports} from '../moderation/tables';
import {notifications, pushTokens} from '../notifications/tables';
import {blocks, follows, reviewLikes} from '../social/tables';
import {accounts, passkeys, sessions, users} from './tables';

/** Incremented when a field is renamed or removed. */
const FORMAT_VERSION = 1;

/** Selects, as a JSON array, the rows whose `ownerColumn` equals `ownerId`. */
function selectRows(
  ownerColumn: Column,
  fields: Record<string, Column | SQL>,
  ownerId: Column = users.id,
): SQL {
  return sql`(
    select coalesce(json_agg(${selectJsonObject(fields)} order by ${ownerColumn.table}), '[]')
    from ${ownerColumn.table} where ${ownerColumn} = ${ownerId}
  )`;
}

/** Selects every column of a diary table, with the production's title. */
function selectDiaryRows({
  userId,
  productionId,
}: {
  userId: Column;
  productionId: Column;
}): SQL {
  return selectRows(userId, {
    title: sql`(select ${productions.title} from ${productions} where ${productions.id} = ${productionId})`,
    ...getTableColumns(userId.table),
  });
}

function selectHandle(userId: Column): SQL {
  const otherUser = alias(users, 'other_user');
  return sql`(select ${otherUser.handle} from ${users} ${otherUser} where ${otherUser.id} = ${userId})`;
}

const notificationFields = {
  type: notifications.type,
  logEntryId: notifications.logEntryId,
  createdAt: notifications.createdAt,
};

const reportFields = {
  productionId: reports.productionId,
  status: reports.status,
  createdAt: reports.createdAt,
};

// Credentials are left out, and so is who blocked or reported the user.
const sections = {
  account: selectJsonObject(getTableColumns(accounts)),
  profile: selectJsonObject(getTableColumns(users)),
  logEntries: selectDiaryRows(logEntries),
  visits: selectDiaryRows(visits),
  watchlist: selectDiaryRows(watchlistItems),
  topFive: selectDiaryRows(topFiveItems),
  changeTimes: selectDiaryRows(diaryClocks),
  following: selectRows(follows.followerId, {
    handle: selectHandle(follows.followeeId),
    createdAt: follows.createdAt,
  }),
  followers: selectRows(follows.followeeId, {
    handle: selectHandle(follows.followerId),
    createdAt: follows.createdAt,
  }),
  blocks: selectRows(blocks.blockerId, {
    handle: selectHandle(blocks.blockedId),
    createdAt: blocks.createdAt,
  }),
  likes: selectRows(reviewLikes.userId, {
    logEntryId: reviewLikes.logEntryId,
    createdAt: reviewLikes.createdAt,
  }),
  notificationsReceived: selectRows(notifications.recipientId, {
    ...notificationFields,
    actor: selectHandle(notifications.actorId),
    read: notifications.read,
  }),
  notificationsSent: selectRows(notifications.actorId, {
    ...notificationFields,
    recipient: selectHandle(notifications.recipientId),
  }),
  reportsFiled: selectRows(reports.reporterId, {
    ...reportFields,
    author: selectHandle(reports.authorId),
    reason: reports.reason,
  }),
  reportsReceived: selectRows(reports.authorId, {
    ...reportFields,
    reportedText: reports.reportedText,
  }),
  moderationCases: selectRows(moderationCases.authorId, {
    productionId: moderationCases.productionId,
    hidden: moderationCases.hidden,
    decidedAt: moderationCases.decidedAt,
  }),
  pushDevices: selectRows(pushTokens.userId, {
    platform: pushTokens.platform,
    updatedAt: pushTokens.updatedAt,
  }),
  sessions: selectRows(
    sessions.accountId,
    {lastUsedAt: sessions.lastUsedAt},
    accounts.id,
  ),
  passkeys: selectRows(
    passkeys.accountId,
    {createdAt: passkeys.createdAt, lastUsedAt: passkeys.lastUsedAt},
    accounts.id,
  ),
};

/** One statement, so that every section comes from the same snapshot. */
export async function exportPersonalData(
  {db, clock}: ServerContext,
  userId: string,
) {
  const [row] = await db
    .select({
      sections: selectJsonObject(sections),
      avatarBytes: images.fullBytes,
    })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.accountId))
    .leftJoin(images, eq(images.id, users.avatarImageId))
    .where(eq(users.id, userId));
  if (!row) {
    throw commonErrors.unauthorized();
  }
  return {
    version: FORMAT_VERSION,
    exportedAt: new Date(clock.now()).toISOString(),
    ...row.sections,
    avatar:
      row.avatarBytes &&
      `data:image/jpeg;base64,${row.avatarBytes.toString('base64')}`,
  };
}
