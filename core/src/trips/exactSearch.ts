import type {Interval} from './interval';

interface Selection<Item> {
  intervals: Item[];
  end: number;
}

/**
 * Returns a largest selection, by dynamic programming over subsets of
 * productions. Of all the ways to see one subset, only the one that ends first
 * can matter. Each of `groups` holds one production's intervals, sorted by end.
 */
export function searchExactly<Item extends Interval>(groups: Item[][]): Item[] {
  // The index is a bit mask of groups, so a subset precedes its supersets.
  const selections: Selection<Item>[] = [{intervals: [], end: -Infinity}];
  let largest: Item[] = [];
  for (let subset = 0; subset < 2 ** groups.length; subset++) {
    const selection = selections[subset];
    if (!selection) {
      continue;
    }
    if (selection.intervals.length > largest.length) {
      largest = selection.intervals;
    }
    groups.forEach((group, groupIndex) => {
      const superset = subset | (1 << groupIndex);
      if (superset === subset) {
        return;
      }
      const next = group.find(({start}) => start >= selection.end);
      if (next && next.end < (selections[superset]?.end ?? Infinity)) {
        selections[superset] = {
          intervals: [...selection.intervals, next],
          end: next.end,
        };
      }
    });
  }
  return largest;
}
