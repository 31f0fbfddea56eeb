import {DAY_MS, HOUR_MS, SECOND_MS} from '@bambalina/core/time/durations';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {QueryClient, type InfiniteData} from '@tanstack/react-query';
import type {Storage} from '../device/Device';
import {viewerKeys} from './queryKeys';

const RECENT_QUERY_MAX_AGE_MS = 7 * DAY_MS;

/** A new version discards stored reads, which may lack fields that the app needs. */
const QUERY_CACHE_VERSION = '1';

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps only the first page of a list, because every restored page is refetched. */
function serializeQuery({state, ...query}: PersistedQuery): string {
  const data = isPagedData(state.data)
    ? {
        pages: state.data.pages.slice(0, 1),
        pageParams: state.data.pageParams.slice(0, 1),
      }
    : state.data;
  return JSON.stringify({...query, state: {...state, data}});
}

function createPersister(storage: Storage, prefix: string, maxAge: number) {
  async function listEntries(): Promise<[string, string][]> {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(prefix),
    );
    return Promise.all(
      keys.map(async key => [key, (await storage.getItem(key)) ?? '']),
    );
  }
  return createQueryPersister({
    prefix,
    maxAge,
    buster: QUERY_CACHE_VERSION,
    serialize: serializeQuery,
    refetchOnRestore: 'always',
    storage: {...storage, entries: listEntries},
  });
}

export function createQueryCache(storage: Storage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The API client fails at once when offline, so nothing needs to pause.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 10 * SECOND_MS,
        gcTime: HOUR_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });

  /** A query is stored on the phone when it names one of these as `persister`. */
  const persisters = {
    permanent: createPersister(storage, 'query-permanent', Infinity),
    recent: createPersister(storage, 'query-recent', RECENT_QUERY_MAX_AGE_MS),
  };

  async function removeViewerQueries(): Promise<void> {
    const filters = {queryKey: viewerKeys.all};
    queryClient.removeQueries({
      ...filters,
      predicate: ({queryKey}) => queryKey[1] !== null,
    });
    await Promise.all(
      Object.values(persisters).map(persister =>
        persister.removeQueries(filters),
      ),
    );
  }

  return {queryClient, persisters, removeViewerQueries};
}

export type QueryCache = ReturnType<typeof createQueryCache>;
