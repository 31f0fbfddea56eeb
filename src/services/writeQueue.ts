import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import type {Clock} from '@bambalina/core/time/clock';
import {MINUTE_MS, SECOND_MS} from '@bambalina/core/time/durations';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import type {Locale} from '../device/Device';
import {findDraft, saveDraft} from '../store/draftStore';
import type {Stores} from '../store/loadStores';
import type {QueuedWrite} from '../store/queueStore';
import type {ApiClient} from './apiClient';
import {RefusalError} from './apiErrors';
import type {DiaryCache} from './diaryCache';
import {sendWrite} from './sendWrite';

const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RETRYABLE_STATUSES = [401, 408, 429];

interface WriteQueueOptions {
  api: ApiClient;
  stores: Stores;
  diaryCache: DiaryCache;
  locale: Locale;
  clock: Clock;
}

function isPermanentRefusal(error: unknown): error is RefusalError {
  return (
    error instanceof RefusalError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

function computeRetryDelay(error: unknown, failureCount: number): number {
  const backoffMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterMs =
    error instanceof RefusalError ? error.retryAfterSeconds * SECOND_MS : 0;
  return Math.max(backoffMs, retryAfterMs);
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

  async function removeWrite(writeId: number): Promise<void> {
    await stores.queue.setState(({writes}) => ({
      writes: writes.filter(({id}) => id !== writeId),
    }));
  }

  /** Rejects, with nothing queued, when the phone cannot store the write. */
  async function enqueue(production: Card, change: DiaryChange): Promise<void> {
    const {user} = stores.session.getState();
    if (!user) {
      throw new Error('enqueue requires a signed-in user.');
    }
    const {writes, nextId: id} = stores.queue.getState();
    const actedAt = clock.now();
    const write: QueuedWrite = {
      id,
      userId: user.id,
      production,
      change,
      actedAt,
      localDate: formatLocalDate(actedAt),
      timezone: locale.getSettings().timezone,
      changedAt: null,
    };
    try {
      await stores.queue.setState({writes: [...writes, write], nextId: id + 1});
    } catch (error) {
      await removeWrite(id);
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

  async function keepRefusedFields({
    userId,
    production,
    change,
  }: QueuedWrite): Promise<void> {
    const visitId = 'visitId' in change ? change.visitId : undefined;
    const key = {userId, productionId: production.id, visitId};
    if ('fields' in change) {
      const newerFields = findDraft(stores.drafts, key)?.fields;
      await saveDraft(stores.drafts, {
        ...key,
        fields: {...change.fields, ...newerFields},
      });
    }
  }

  async function deliverWrite(
    write: QueuedWrite,
    token: string,
  ): Promise<void> {
    const changedAt = write.changedAt ?? (await freezeChangedAt(write));
    const outcome = await sendWrite(api, write, {changedAt, token}).catch(
      (error: unknown) => {
        if (isPermanentRefusal(error)) {
          return error;
        }
        throw error;
      },
    );
    if (outcome instanceof RefusalError) {
      await keepRefusedFields(write);
      stores.toast.setState({
        toast: {message: `${write.production.title}: ${outcome.message}`},
      });
    } else {
      await diaryCache.storeWriteResult(write.userId, outcome);
    }
    await removeWrite(write.id);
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
