import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import type {Clock} from '@bambalina/core/time/clock';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import type {Locale} from '../device/Device';
import type {Stores} from '../store/loadStores';
import type {QueuedWrite} from '../store/queueStore';
import type {ApiClient} from './apiClient';
import {RefusalError} from './apiErrors';
import type {DiaryCache} from './diaryCache';
import {sendWrite} from './sendWrite';
import {
  computeRetryDelay,
  isPermanentRefusal,
  reportRefusedWrite,
} from './writeFailures';

interface WriteQueueOptions {
  api: ApiClient;
  stores: Stores;
  diaryCache: DiaryCache;
  locale: Locale;
  clock: Clock;
}

/** Stores each diary write on the phone, then sends them one at a time. */
export function createWriteQueue({
  api,
  stores,
  diaryCache,
  locale,
  clock,
}: WriteQueueOptions) {
  let lastFlush = Promise.resolve();
  let isFlushWaiting = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** False once sign-out has discarded the write. */
  function isQueued(write: QueuedWrite): boolean {
    return stores.queue.getState().writes.some(({id}) => id === write.id);
  }

  async function removeWrites(removedWrites: QueuedWrite[]): Promise<void> {
    const removedIds = removedWrites.map(({id}) => id);
    await stores.queue.setState(({writes}) => ({
      writes: writes.filter(({id}) => !removedIds.includes(id)),
    }));
  }

  /** Rejects, with nothing queued, when the phone cannot store the writes. */
  async function enqueue(
    production: Card,
    ...changes: DiaryChange[]
  ): Promise<void> {
    const {user} = stores.session.getState();
    if (!user) {
      throw new Error('enqueue requires a signed-in user.');
    }
    const {writes, nextId} = stores.queue.getState();
    const actedAt = clock.now();
    const newWrites = changes.map((change, index) => ({
      id: nextId + index,
      userId: user.id,
      production,
      change,
      actedAt,
      localDate: formatLocalDate(actedAt),
      timezone: locale.getSettings().timezone,
      changedAt: null,
    }));
    try {
      await stores.queue.setState({
        writes: [...writes, ...newWrites],
        nextId: nextId + newWrites.length,
      });
    } catch (error) {
      await removeWrites(newWrites);
      throw error;
    }
    void flush();
  }

  /** Converts the time of the tap to the server's clock and stores it for retries. */
  async function freezeChangedAt(write: QueuedWrite): Promise<number> {
    const sentAt = clock.now();
    const serverNow = Date.parse((await api.call('getHealth', {})).time);
    const clockOffset = Math.round(serverNow - (sentAt + clock.now()) / 2);
    const {writes, lastChangedAt} = stores.queue.getState();
    const changedAt = Math.min(
      Math.max(write.actedAt + clockOffset, lastChangedAt + 1),
      serverNow,
    );
    await stores.queue.setState({
      writes: writes.map(queued =>
        queued.id === write.id ? {...queued, changedAt} : queued,
      ),
      lastChangedAt: changedAt,
    });
    return changedAt;
  }

  async function deliverWrite(
    write: QueuedWrite,
    token: string,
  ): Promise<void> {
    const changedAt = write.changedAt ?? (await freezeChangedAt(write));
    if (!isQueued(write)) {
      return;
    }
    const outcome = await sendWrite(api, write, {changedAt, token}).catch(
      (error: unknown) => {
        if (isPermanentRefusal(error)) {
          return error;
        }
        throw error;
      },
    );
    if (!isQueued(write)) {
      return;
    }
    if (outcome instanceof RefusalError) {
      await reportRefusedWrite(stores, write, outcome);
    } else {
      await diaryCache.storeWriteResult(write.userId, outcome);
    }
    await removeWrites([write]);
  }

  async function deliverAllWrites(): Promise<void> {
    while (!isStopped) {
      const {user, token} = stores.session.getState();
      const write = stores.queue
        .getState()
        .writes.find(({userId}) => userId === user?.id);
      if (!write || !token) {
        return;
      }
      await deliverWrite(write, token);
      failureCount = 0;
    }
  }

  function scheduleRetry(error: unknown): void {
    if (!isStopped) {
      retryTimer = setTimeout(flush, computeRetryDelay(error, failureCount));
      failureCount += 1;
    }
  }

  /** Resolves when the signed-in user's writes are sent or one attempt has failed. */
  function flush(): Promise<void> {
    if (!isFlushWaiting) {
      isFlushWaiting = true;
      lastFlush = lastFlush.then(() => {
        isFlushWaiting = false;
        clearTimeout(retryTimer);
        return deliverAllWrites().catch(scheduleRetry);
      });
    }
    return lastFlush;
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return {enqueue, flush, stop};
}
