import type {Entry} from '@bambalina/core/diary/entry';
import {useDeferredValue, useMemo} from 'react';
import {
  toDisplayedEntry,
  type DisplayedEntry,
} from '../services/displayedEntry';
import {useDiaryItem, useDiaryQuery} from './useDiary';
import {useCurrentUser} from './useSession';

/**
 * Returns the newer copy of the user's entry: the diary's, which holds queued
 * writes, or `fetchedEntry`, which may know of new likes or another phone's edit.
 */
export function useOwnEntry(
  productionId: string,
  fetchedEntry: Entry | undefined,
  fetchedAt: number,
): DisplayedEntry | null {
  const user = useCurrentUser();
  // Deferred, so that redrawing a review never delays the tap that changed it.
  const diaryItem = useDeferredValue(useDiaryItem(productionId));
  const diaryEntry = useMemo(
    () => (user && diaryItem ? toDisplayedEntry(diaryItem, user) : null),
    [user, diaryItem],
  );
  const {dataUpdatedAt: diaryUpdatedAt} = useDiaryQuery();
  if (fetchedEntry && fetchedAt > diaryUpdatedAt && !diaryItem?.isPending) {
    return fetchedEntry;
  }
  return diaryEntry;
}
