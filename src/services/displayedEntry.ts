import type {PublicUser} from '@bambalina/core/accounts/user';
import type {Entry} from '@bambalina/core/diary/entry';
import {getSeenOn} from '@bambalina/core/diary/visits';
import type {DiaryItem} from './diaryOverlay';

/** An entry from the server, or the user's own with queued writes laid over it. */
export interface DisplayedEntry extends Omit<Entry, 'activityAt'> {
  /** Null until the entry reaches the server. */
  activityAt: string | null;
  byFriend?: boolean;
  isPending?: boolean;
}

/** Returns null if the production is only on the watchlist. */
export function toDisplayedEntry(
  {production, entry, syncedEntry, isPending}: DiaryItem,
  author: PublicUser,
): DisplayedEntry | null {
  return (
    entry && {
      id: syncedEntry?.id ?? production.id,
      author,
      production,
      score: entry.score,
      seenOn: getSeenOn(entry.visits),
      reviewText: entry.reviewText,
      hasSpoilers: entry.hasSpoilers,
      hidden: syncedEntry?.hidden ?? false,
      likeCount: syncedEntry?.likeCount ?? 0,
      liked: false,
      activityAt: syncedEntry?.activityAt ?? null,
      isPending,
    }
  );
}
