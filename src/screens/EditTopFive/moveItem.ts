export function moveItem<Item>(
  items: Item[],
  item: Item,
  toIndex: number,
): Item[] {
  'worklet';
  const otherItems = items.filter(other => other !== item);
  return [...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)];
}
