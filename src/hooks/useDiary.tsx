import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {
  listSavedProductions,
  listSeenEntries,
  type SavedProduction,
  type SeenEntry,
} from '../services/diaryLists';
import {
  indexServerDiary,
  overlayWrites,
  type Diary,
  type DiaryItem,
} from '../services/diaryOverlay';
import {useNow} from './useNow';
import {useServices} from './useServices';
import {useUserId} from './useSession';
import {useToast} from './useToast';

const DiaryContext = createContext<Diary>(new Map());

/** The loading state of the user's lists. Read their content with `useDiary`. */
export function useDiaryQuery() {
  return useQuery(useServices().diaryCache.getQueryOptions(useUserId()));
}

/** Lays the queue over the server's state once, for every screen. */
export function DiaryProvider({children}: {children: ReactNode}) {
  const {stores} = useServices();
  const userId = useUserId();
  const {data} = useDiaryQuery();
  const writes = useStore(
    stores.queue,
    useShallow(state => state.writes.filter(write => write.userId === userId)),
  );
  const syncedDiary = useMemo(() => indexServerDiary(data), [data]);
  const diary = useMemo(
    () => overlayWrites(syncedDiary, writes),
    [syncedDiary, writes],
  );
  return <DiaryContext value={diary}>{children}</DiaryContext>;
}

/**
 * Empty for a guest. A covered screen keeps its last diary until it regains
 * focus, so that sorting its lists never delays a tap on the screen above.
 */
export function useDiary(): Diary {
  const isFocused = useIsFocused();
  const [lastDiary, setLastDiary] = useState<Diary>();
  const diary = isFocused || !lastDiary ? use(DiaryContext) : lastDiary;
  if (diary !== lastDiary) {
    setLastDiary(diary);
  }
  return diary;
}

export function useDiaryItem(productionId: string): DiaryItem | undefined {
  return use(DiaryContext).get(productionId);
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
