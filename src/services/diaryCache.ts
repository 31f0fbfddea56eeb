import {
  cardSchema,
  type Card,
  type ProductionDetail,
} from '@bambalina/core/catalogue/production';
import type {
  DiaryWriteResult,
  OwnEntry,
  WatchlistItem,
} from '@bambalina/core/diary/entry';
import {queryOptions} from '@tanstack/react-query';
import type {ApiClient} from './apiClient';
import {fetchAllPages} from './fetchAllPages';
import type {QueryCache} from './queryCache';
import {catalogueKeys, viewerKeys} from './queryKeys';
import type {Session} from './session';

/** The user's lists as the server last reported them. */
export interface ServerDiary {
  entries: OwnEntry[];
  watchlist: WatchlistItem[];
}

function applyWriteResult(
  diary: ServerDiary,
  {entry, watchlistAddedAt, production}: DiaryWriteResult,
): ServerDiary {
  const isOtherProduction = (item: {production: Card}) =>
    item.production.id !== production.id;
  const entries = diary.entries.filter(isOtherProduction);
  const watchlist = diary.watchlist.filter(isOtherProduction);
  return {
    entries: entry ? [entry, ...entries] : entries,
    watchlist: watchlistAddedAt
      ? [{production, addedAt: watchlistAddedAt}, ...watchlist]
      : watchlist,
  };
}

export function createDiaryCache(
  api: ApiClient,
  session: Session,
  {queryClient, persisters}: QueryCache,
) {
  async function fetchDiary(userId: string | null): Promise<ServerDiary> {
    const token = session.getToken();
    if (!token || session.getUserId() !== userId) {
      throw new Error(
        `Cannot fetch the diary of user ${userId}, who is not signed in.`,
      );
    }
    const [entries, watchlist] = await Promise.all([
      fetchAllPages(query => api.call('listOwnEntries', {query, token})),
      fetchAllPages(query => api.call('listWatchlist', {query, token})),
    ]);
    return {entries: entries.items, watchlist: watchlist.items};
  }

  function getQueryOptions(userId: string | null) {
    return queryOptions<ServerDiary>({
      queryKey: viewerKeys.diary(userId),
      queryFn: () => fetchDiary(userId),
      enabled: userId !== null,
      persister: persisters.permanent.persisterFn,
      gcTime: Infinity,
      // Write results keep it current; it refetches on foreground and reconnect.
      refetchOnMount: false,
      structuralSharing: false,
    });
  }

  async function storeProduction(production: ProductionDetail): Promise<void> {
    const detailKey = catalogueKeys.production(production.id);
    const listingKey = catalogueKeys.listing(production.venue.market);
    const card = cardSchema.parse(production);
    await queryClient.cancelQueries({queryKey: detailKey, exact: true});
    queryClient.setQueryData(detailKey, production);
    const listing = queryClient.setQueryData<{items: Card[]}>(
      listingKey,
      cached =>
        cached && {
          ...cached,
          items: cached.items.map(item =>
            item.id === card.id ? {...item, ...card} : item,
          ),
        },
    );
    void queryClient.invalidateQueries({
      queryKey: catalogueKeys.venue(production.venue.id),
    });
    void queryClient.invalidateQueries({queryKey: catalogueKeys.allVersions});
    await persisters.recent.persistQueryByKey(detailKey, queryClient);
    if (listing) {
      await persisters.permanent.persistQueryByKey(listingKey, queryClient);
    }
  }

  /** Resolves once the result is on disk, so that its write can leave the queue. */
  async function storeWriteResult(
    userId: string,
    result: DiaryWriteResult,
  ): Promise<void> {
    // After sign-out, loading the diary would put private data back on disk.
    if (session.getUserId() !== userId) {
      return;
    }
    const options = getQueryOptions(userId);
    const {queryKey} = options;
    const wasLoaded = queryClient.getQueryData(queryKey) !== undefined;
    await queryClient.ensureQueryData(options);
    // A fetch that started before the write would overwrite its result.
    const wasFetching = queryClient.isFetching({queryKey}) > 0;
    await queryClient.cancelQueries({queryKey});
    queryClient.setQueryData(
      queryKey,
      diary => diary && applyWriteResult(diary, result),
    );
    await Promise.all([
      persisters.permanent.persistQueryByKey(queryKey, queryClient),
      storeProduction(result.production),
    ]);
    if (wasFetching || !wasLoaded) {
      void queryClient.invalidateQueries({queryKey});
    }
    void queryClient.invalidateQueries({queryKey: viewerKeys.social(userId)});
  }

  return {getQueryOptions, storeWriteResult};
}

export type DiaryCache = ReturnType<typeof createDiaryCache>;
