import type {PublicUser} from '@bambalina/core/accounts/user';
import {compareSeenDates} from '@bambalina/core/diary/visits';
import {useMemo} from 'react';
import {useDiary, useDiaryQuery} from '../../hooks/useDiary';
import {toDisplayedEntry} from '../../services/displayedEntry';

/** The user's entries, latest seen first, with queued writes laid over them. */
export function useOwnEntries(user: PublicUser) {
  const diary = useDiary();
  const {data: serverDiary, error, refetch} = useDiaryQuery();
  const entries = useMemo(
    () =>
      [...diary.values()]
        .flatMap(item => toDisplayedEntry(item, user) ?? [])
        .sort(
          (left, right) =>
            compareSeenDates(left.seenOn, right.seenOn) ||
            Number(right.isPending) - Number(left.isPending) ||
            compareSeenDates(left.activityAt, right.activityAt),
        ),
    [diary, user],
  );
  const isLoaded = serverDiary !== undefined || entries.length > 0;
  return {data: isLoaded ? entries : undefined, error, refetch};
}
