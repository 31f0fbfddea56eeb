import type {Card} from '../catalogue/production';
import {countDaysBetween} from '../time/localDate';

const LAST_CHANCE_DAY_COUNT = 14;

export function isLastChance(
  {status, closingDate}: Card,
  today: string,
): boolean {
  return (
    status !== 'closed' &&
    closingDate !== null &&
    countDaysBetween(today, closingDate) <= LAST_CHANCE_DAY_COUNT
  );
}

/** Latest added first, with closed productions last. */
export function sortWatchlist<Item extends {production: Card; addedAt: number}>(
  items: Item[],
): Item[] {
  const isClosed = (item: Item) => item.production.status === 'closed';
  return [...items].sort(
    (left, right) =>
      Number(isClosed(left)) - Number(isClosed(right)) ||
      right.addedAt - left.addedAt,
  );
}
