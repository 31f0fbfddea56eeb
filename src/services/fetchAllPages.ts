import {MAX_BULK_PAGE_SIZE, type Page} from '@bambalina/core/api/pagination';

/** Returns the last page, holding the items of every page. */
export async function fetchAllPages<Result extends Page<unknown>>(
  fetchPage: (query: {cursor?: string; limit: number}) => Promise<Result>,
): Promise<Result> {
  const limit = MAX_BULK_PAGE_SIZE;
  let result = await fetchPage({limit});
  while (result.nextCursor) {
    const page = await fetchPage({cursor: result.nextCursor, limit});
    result = {...page, items: [...result.items, ...page.items]};
  }
  return result;
}
