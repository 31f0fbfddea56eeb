import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

export interface QueuedWrite {
  id: number;
  userId: string;
  /** Lets the lists show the write before the server has answered. */
  production: Card;
  change: DiaryChange;
  /** The phone's own time of the tap. */
  actedAt: number;
  localDate: string;
  timezone: string;
  /** `actedAt` on the server's clock, frozen before the first attempt. */
  changedAt: number | null;
}

interface QueueState {
  /** Oldest first. Writes of a user who is not signed in stay parked here. */
  writes: QueuedWrite[];
  nextId: number;
  lastChangedAt: number;
}

export function loadQueueStore(storage: Storage) {
  return loadPersistedStore<QueueState>(storage, {
    name: 'queue',
    version: 1,
    initialState: {writes: [], nextId: 1, lastChangedAt: 0},
  });
}
