import type {Storage} from '../device/Device';
import {loadDraftStore} from './draftStore';
import {loadFilterStore} from './filterStore';
import {loadQueueStore} from './queueStore';
import {loadSessionStore} from './sessionStore';
import {createToastStore} from './toastStore';
import {loadTripStore} from './tripStore';

export async function loadStores(storage: Storage, countryCode: string) {
  const [session, queue, drafts, filters, trips] = await Promise.all([
    loadSessionStore(storage),
    loadQueueStore(storage),
    loadDraftStore(storage),
    loadFilterStore(storage, countryCode),
    loadTripStore(storage),
  ]);
  return {session, queue, drafts, filters, trips, toast: createToastStore()};
}

export type Stores = Awaited<ReturnType<typeof loadStores>>;

export async function removeUserData(
  stores: Stores,
  userId: string,
): Promise<void> {
  const belongsToOtherUser = (item: {userId: string}) => item.userId !== userId;
  await Promise.all([
    stores.queue.setState(({writes}) => ({
      writes: writes.filter(belongsToOtherUser),
    })),
    stores.drafts.setState(({drafts}) => ({
      drafts: drafts.filter(belongsToOtherUser),
    })),
    stores.trips.setState(({trips}) => ({
      trips: trips.filter(belongsToOtherUser),
    })),
  ]);
}
