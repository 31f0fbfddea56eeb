import {searchExactly} from './exactSearch';
import {groupByProduction, hasConflict, type Interval} from './interval';
import {searchLocally} from './localSearch';

/** The exact search doubles its work with each production. */
const MAX_EXACT_PRODUCTION_COUNT = 12;

/** Returns `selection`, plus as many `candidates` as fit with no conflict. */
export function extendSelection<Item extends Interval>(
  selection: Item[],
  candidates: Item[],
): Item[] {
  const compatible = candidates
    .filter(candidate => !selection.some(item => hasConflict(item, candidate)))
    .sort((left, right) => left.end - right.end);
  const groups = [...groupByProduction(compatible).values()];
  const additions =
    groups.length <= MAX_EXACT_PRODUCTION_COUNT
      ? searchExactly(groups)
      : searchLocally(compatible, groups.length);
  return [...selection, ...additions];
}
