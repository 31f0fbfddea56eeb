import {MINUTE_MS, SECOND_MS} from '@bambalina/core/time/durations';
import {findDraft, saveDraft} from '../store/draftStore';
import type {Stores} from '../store/loadStores';
import type {QueuedWrite} from '../store/queueStore';
import {RefusalError} from './apiErrors';

const MAX_RETRY_DELAY_MS = MINUTE_MS;
const RETRYABLE_STATUSES = [401, 408, 429];

export function isPermanentRefusal(error: unknown): error is RefusalError {
  return (
    error instanceof RefusalError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

export function computeRetryDelay(
  error: unknown,
  failureCount: number,
): number {
  const backoffMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterMs =
    error instanceof RefusalError ? error.retryAfterSeconds * SECOND_MS : 0;
  return Math.max(backoffMs, retryAfterMs);
}

/** Shows the server's message, and keeps the write's fields as a draft. */
export async function reportRefusedWrite(
  stores: Stores,
  {userId, production, change}: QueuedWrite,
  refusal: RefusalError,
): Promise<void> {
  if ('fields' in change) {
    const visitId = 'visitId' in change ? change.visitId : undefined;
    const key = {userId, productionId: production.id, visitId};
    const newerFields = findDraft(stores.drafts, key)?.fields;
    await saveDraft(stores.drafts, {
      ...key,
      fields: {...change.fields, ...newerFields},
    });
  }
  stores.toast.setState({
    toast: {message: `${production.title}: ${refusal.message}`},
  });
}
