import type {Page} from '@bambalina/core/api/pagination';
import {
  notifyManager,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

interface Item {
  id: string;
}

type CachedData = Item | InfiniteData<Page<Item>>;

function applyChanges(data: CachedData, changes: Item): CachedData {
  const updateItem = (item: Item) =>
    item.id === changes.id ? {...item, ...changes} : item;
  if (!('pages' in data)) {
    return updateItem(data);
  }
  return {
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.map(updateItem),
    })),
  };
}

/**
 * Merges `changes` into the item with its id in every query under `queryKey`.
 * Resolves once the components that show it have been notified.
 */
export async function updateCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  changes: Item,
): Promise<void> {
  // A fetch that started before the change would overwrite it.
  const wasFetching = queryClient.isFetching({queryKey}) > 0;
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueriesData<CachedData>(
    {queryKey},
    data => data && applyChanges(data, changes),
  );
  // Setting data marks a query as fresh, whatever the age of its other fields.
  void queryClient.invalidateQueries({
    queryKey,
    refetchType: wasFetching ? 'active' : 'none',
  });
  await new Promise<void>(resolve => notifyManager.schedule(resolve));
}
