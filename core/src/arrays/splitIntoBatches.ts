export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({length: batchCount}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
