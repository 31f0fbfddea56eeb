import type {Page} from '@bambalina/core/api/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** For a search: shows the last key's items until the new key's arrive. */
  keepsPreviousItems?: boolean;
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
}: PagedQueryOptions<Item>) {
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
  });
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;
