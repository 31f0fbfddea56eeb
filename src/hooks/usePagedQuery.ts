import type {Page} from '@bambalina/core/api/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryPersister,
} from '@tanstack/react-query';
import {useServices} from './useServices';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the last key's items until the new key's arrive. */
  keepsPreviousItems?: boolean;
  /** Stores the first page on the phone, so that it reads offline. */
  isStored?: boolean;
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** A cursor-paged list. `data` holds the items of every page loaded so far. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousItems,
  isStored,
}: PagedQueryOptions<Item>) {
  const {persisters} = useServices();
  // The persister supports infinite queries, but its types lack the page parameter.
  const persister = persisters.recent.persisterFn as QueryPersister<
    Page<Item>,
    QueryKey,
    string | undefined
  >;
  return useInfiniteQuery<
    Page<Item>,
    Error,
    Item[],
    QueryKey,
    string | undefined
  >({
    queryKey,
    enabled,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    staleTime: 0,
    persister: isStored ? persister : undefined,
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
