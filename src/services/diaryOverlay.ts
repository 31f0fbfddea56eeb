import type {Card} from '@bambalina/core/catalogue/production';
import {applyWrite} from '@bambalina/core/diary/applyWrite';
import type {DiaryState} from '@bambalina/core/diary/change';
import type {OwnEntry} from '@bambalina/core/diary/entry';
import type {QueuedWrite} from '../store/queueStore';
import type {ServerDiary} from './diaryCache';

/** What a screen shows for one production: server state plus queued writes. */
export interface DiaryItem extends DiaryState {
  production: Card;
  /** The server's entry, for what only it knows: id, likes, `hidden`. */
  syncedEntry: OwnEntry | null;
  isPending: boolean;
}

/** Keyed by production id. */
export type Diary = ReadonlyMap<string, DiaryItem>;

function createEmptyItem(production: Card): DiaryItem {
  return {
    production,
    entry: null,
    syncedEntry: null,
    watchlistAddedAt: null,
    isPending: false,
  };
}

export function indexServerDiary(serverDiary: ServerDiary | undefined): Diary {
  const items = new Map<string, DiaryItem>();
  for (const entry of serverDiary?.entries ?? []) {
    items.set(entry.production.id, {
      ...createEmptyItem(entry.production),
      entry,
      syncedEntry: entry,
    });
  }
  for (const {production, addedAt} of serverDiary?.watchlist ?? []) {
    const item = items.get(production.id) ?? createEmptyItem(production);
    items.set(production.id, {
      ...item,
      production,
      watchlistAddedAt: Date.parse(addedAt),
    });
  }
  return items;
}

export function overlayWrites(diary: Diary, writes: QueuedWrite[]): Diary {
  const items = new Map(diary);
  for (const {production, change, actedAt, localDate} of writes) {
    const item = items.get(production.id) ?? createEmptyItem(production);
    const state = applyWrite(item, {
      productionId: production.id,
      change,
      changedAt: actedAt,
      localDate,
    });
    items.set(production.id, {...item, ...state, isPending: true});
  }
  return items;
}
