import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  listSavedProductions,
  listSeenEntries,
  type SavedProduction,
  type SeenEntry,
} from '../services/diaryLists';
import type {Diary, DiaryItem} from '../services/diaryOverlay';
import {useNow} from './useNow';
import {useServices} from './useServices';
import {useUserId} from './useSession';
import {useToast} from './useToast';

/** The loading state of the user's lists. Read their content with `useDiary`. */
export function useDiaryQuery() {
  return useQuery(useServices().diaryCache.getQueryOptions(useUserId()));
}

/** Renders again only when the selected value changes. The diary is empty for a guest. */
export function useDiarySelector<Value>(
  selectValue: (diary: Diary) => Value,
): Value {
  return useStore(useServices().diaryStore, ({diary}) => selectValue(diary));
}

/**
 * A covered screen keeps its last diary until it regains focus, so that sorting
 * its lists never delays a tap on the screen above.
 */
export function useDiary(): Diary {
  const {diaryStore} = useServices();
  const [{diary}, setState] = useState(diaryStore.getState);
  useFocusEffect(
    useCallback(() => {
      setState(diaryStore.getState());
      return diaryStore.subscribe(state => setState(state));
    }, [diaryStore]),
  );
  return diary;
}

export function useDiaryItem(productionId: string): DiaryItem | undefined {
  return useDiarySelector(diary => diary.get(productionId));
}

/** The user's log entries, in no particular order. */
export function useSeenEntries(): SeenEntry[] {
  const diary = useDiary();
  return useMemo(() => listSeenEntries(diary), [diary]);
}

export function useWatchlist(): SavedProduction[] {
  const diary = useDiary();
  const now = useNow();
  return useMemo(() => listSavedProductions(diary, now), [diary, now]);
}

/** Returns a function that queues changes and resolves to whether they were stored. */
export function useChangeDiary(): (
  production: Card,
  ...changes: DiaryChange[]
) => Promise<boolean> {
  const {writeQueue} = useServices();
  const {showToast} = useToast();
  const {t} = useTranslation();
  return useCallback(
    async (production, ...changes) => {
      try {
        await writeQueue.enqueue(production, ...changes);
        return true;
      } catch {
        showToast({message: t('common.storageFailed')});
        return false;
      }
    },
    [writeQueue, showToast, t],
  );
}
