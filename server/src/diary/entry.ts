import type {Card} from '@bambalina/core/catalogue/production';
import type {Entry, OwnEntry, Visit} from '@bambalina/core/diary/entry';
import {sortVisits} from '@bambalina/core/diary/visits';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {publicUserJson} from '../accounts/publicUser';
import type {SessionUser} from '../accounts/sessions';
import {users} from '../accounts/tables';
import {selectCardReference} from '../catalogue/cardCache';
import {
  selectEpochMs,
  selectJsonObject,
  type SelectedValue,
} from '../database/json';
import {reviewLikes} from '../social/tables';
import {logEntries, visits} from './tables';

function selectAuthor(authorId: SQLWrapper): SQL<Entry['author']> {
  return sql`(select ${publicUserJson} from ${users} where ${users.id} = ${authorId})`;
}

/** For a query on `log_entries` that binds `viewerId`, which is null for a guest. */
export const entryFieldsWithoutProduction = {
  id: logEntries.id,
  author: selectAuthor(logEntries.userId),
  score: logEntries.score,
  seenOn: logEntries.seenOn,
  reviewText: logEntries.reviewText,
  hasSpoilers: logEntries.hasSpoilers,
  hidden: logEntries.hidden,
  likeCount: logEntries.likeCount,
  liked: sql<boolean>`${logEntries.likeCount} > 0 and exists (
    select from ${reviewLikes}
    where ${reviewLikes.userId} = ${sql.placeholder('viewerId')}
      and ${reviewLikes.logEntryId} = ${logEntries.id}
  )`,
  activityAt: selectEpochMs(logEntries.activityAt),
};

const entryFields = {
  ...entryFieldsWithoutProduction,
  production: selectCardReference(logEntries.productionId),
};

export const entryJson = selectJsonObject(entryFields);

/** `entryJson` for rows that share one author, who is then read only once. */
export function selectEntryOfAuthor(authorId: SQLWrapper) {
  return selectJsonObject({...entryFields, author: selectAuthor(authorId)});
}

export type EntryRow = SelectedValue<typeof entryJson>;

/** Every entry in a response passes through here, which withholds hidden text. */
export function toEntry(
  row: Omit<EntryRow, 'production'>,
  production: Card,
  viewer: SessionUser | null,
): Entry {
  const canReadText =
    !row.hidden || viewer?.id === row.author.id || viewer?.role === 'editor';
  return {
    id: row.id,
    author: row.author,
    production,
    score: row.score,
    seenOn: row.seenOn,
    reviewText: canReadText ? row.reviewText : null,
    hasSpoilers: row.hasSpoilers,
    hidden: row.hidden,
    likeCount: row.likeCount,
    liked: row.liked,
    activityAt: new Date(row.activityAt).toISOString(),
  };
}

const visitJson = selectJsonObject({
  id: visits.id,
  seenOn: visits.seenOn,
  note: visits.note,
});

export const visitsJson = sql<Visit[]>`to_json(array(${sql`
  select ${visitJson} from ${visits}
  where ${visits.userId} = ${logEntries.userId}
    and ${visits.productionId} = ${logEntries.productionId}`}))`;

export const ownEntryColumns = {
  entry: selectEntryOfAuthor(sql.placeholder('viewerId')),
  visits: visitsJson,
};

export function toOwnEntry(
  row: {entry: EntryRow; visits: Visit[]},
  production: Card,
  author: SessionUser,
): OwnEntry {
  return Object.assign(toEntry(row.entry, production, author), {
    visits: sortVisits(row.visits),
  });
}
