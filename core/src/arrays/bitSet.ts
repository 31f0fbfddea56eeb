const WORD_SIZE = 32;

/** A set of indexes of one array, with a bit for each. Operands share that array. */
export type BitSet = number[];

export function createBitSet<Item>(
  items: Item[],
  isMember: (item: Item) => boolean,
): BitSet {
  const words: BitSet = [];
  items.forEach((item, index) => {
    const wordIndex = Math.floor(index / WORD_SIZE);
    const bit = Number(isMember(item)) << (index % WORD_SIZE);
    words[wordIndex] = (words[wordIndex] ?? 0) | bit;
  });
  return words;
}

export function uniteBitSets(first: BitSet, second: BitSet): BitSet {
  return first.map((word, wordIndex) => word | (second[wordIndex] ?? 0));
}

export function intersectBitSets(first: BitSet, second: BitSet): BitSet {
  return first.map((word, wordIndex) => word & (second[wordIndex] ?? 0));
}

/** Returns up to `maxCount` of the `items` that are in the set, in order, from `startIndex`. */
export function selectMembers<Item>(
  items: Item[],
  bitSet: BitSet,
  {startIndex = 0, maxCount = Infinity} = {},
): Item[] {
  const members: Item[] = [];
  bitSet.forEach((word, wordIndex) => {
    let remainingBits = word;
    while (remainingBits !== 0 && members.length < maxCount) {
      const lowestBit = remainingBits & -remainingBits;
      const index = (wordIndex + 1) * WORD_SIZE - 1 - Math.clz32(lowestBit);
      const item = items[index];
      if (index >= startIndex && item !== undefined) {
        members.push(item);
      }
      remainingBits ^= lowestBit;
    }
  });
  return members;
}
