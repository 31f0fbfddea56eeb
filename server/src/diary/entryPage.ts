import type {Page} from '@bambalina/core/api/pagination';
import type {Card} from '@bambalina/core/catalogue/production';
import {loadCards, type CardReference} from '../catalogue/cardCache';
import type {ServerContext} from '../context';
import {buildPage} from '../http/cursor';

interface EntryPageOptions<Row, Item> {
  limit: number;
  getSortKey: (row: Row) => unknown;
  toItem: (row: Row, production: Card) => Item;
}

/** `buildPage` for rows that refer to their production's card. */
export async function buildEntryPage<
  Row extends {entry: {production: CardReference}},
  Item,
>(
  {db, clock}: ServerContext,
  rows: Row[],
  {limit, getSortKey, toItem}: EntryPageOptions<Row, Item>,
): Promise<Page<Item>> {
  const references = rows.map(({entry}) => entry.production);
  const cards = await loadCards(db, references, clock.now());
  const {items, nextCursor} = buildPage(rows, {
    limit,
    getSortKey,
    toItem(row) {
      const [productionId] = row.entry.production;
      const card = cards.get(productionId);
      return card && toItem(row, card);
    },
  });
  return {items: items.filter(item => item !== undefined), nextCursor};
}
