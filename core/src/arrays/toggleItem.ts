/** Removes `item`, or else appends it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(otherItem => otherItem !== item)
    : [...items, item];
}
