import type {DiaryWriteResult} from '@bambalina/core/diary/entry';
import type {QueuedWrite} from '../store/queueStore';
import type {ApiClient} from './apiClient';

export function sendWrite(
  api: ApiClient,
  {production, change, timezone}: QueuedWrite,
  {changedAt, token}: {changedAt: number; token: string},
): Promise<DiaryWriteResult> {
  const params = {productionId: production.id};
  const time = {changedAt: new Date(changedAt).toISOString(), timezone};
  switch (change.kind) {
    case 'saveEntry':
      return api.call('saveEntry', {
        token,
        params,
        body: {...change.fields, ...time},
      });
    case 'removeEntry':
      return api.call('removeEntry', {token, params, query: time});
    case 'saveVisit':
      return api.call('saveVisit', {
        token,
        params: {id: change.visitId},
        body: {...params, ...change.fields, ...time},
      });
    case 'removeVisit':
      return api.call('removeVisit', {
        token,
        params: {id: change.visitId},
        query: {...params, ...time},
      });
    case 'addToWatchlist':
      return api.call('addToWatchlist', {token, params, body: time});
    case 'removeFromWatchlist':
      return api.call('removeFromWatchlist', {token, params, query: time});
  }
}
