import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Stores} from '../store/loadStores';
import type {QueuedWrite} from '../store/queueStore';
import type {ServerDiary} from './diaryCache';
import {indexServerDiary, overlayWrites} from './diaryOverlay';
import {viewerKeys} from './queryKeys';

/** Holds the signed-in user's queued writes laid over the server's last state. */
export function createDiaryStore(stores: Stores, queryClient: QueryClient) {
  let lastServerDiary: ServerDiary | undefined;
  let lastWrites: QueuedWrite[] = [];
  let syncedDiary = indexServerDiary(undefined);
  const store = createStore(() => ({diary: syncedDiary}));

  function updateDiary(): void {
    const userId = stores.session.getState().user?.id ?? null;
    const serverDiary = queryClient.getQueryData<ServerDiary>(
      viewerKeys.diary(userId),
    );
    const writes = stores.queue
      .getState()
      .writes.filter(write => write.userId === userId);
    if (serverDiary === lastServerDiary && shallow(writes, lastWrites)) {
      return;
    }
    if (serverDiary !== lastServerDiary) {
      syncedDiary = indexServerDiary(serverDiary);
    }
    lastServerDiary = serverDiary;
    lastWrites = writes;
    store.setState({diary: overlayWrites(syncedDiary, writes)});
  }

  stores.session.subscribe(updateDiary);
  stores.queue.subscribe(updateDiary);
  queryClient.getQueryCache().subscribe(({type}) => {
    if (type === 'updated' || type === 'removed') {
      updateDiary();
    }
  });
  updateDiary();
  return store;
}
