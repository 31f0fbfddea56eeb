import type {Interval} from './interval';

/** A step count, not a timeout, so that a slow phone gets the same plan. */
const MAX_STEP_COUNT = 15_000;

/** The Park-Miller generator, with a fixed seed so that a trip has one plan. */
function createRandom(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns the index of the first of `selection` that ends after `instant`. */
function findInsertionIndex(selection: Interval[], instant: number): number {
  let low = 0;
  let high = selection.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((selection[middle]?.end ?? Infinity) > instant) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Starts from the earliest-end greedy selection, then tries random intervals.
 * A swap keeps the size of the selection, and may open room for an addition.
 * `candidates` are sorted by end.
 */
export function searchLocally<Item extends Interval>(
  candidates: Item[],
  productionCount: number,
): Item[] {
  const getRandom = createRandom();
  const selection: Item[] = [];
  const selectedByProduction = new Map<string, Item>();

  /** Lists at most two overlaps, which are enough to rule out a swap. */
  function listConflicts(candidate: Item): Item[] {
    const index = findInsertionIndex(selection, candidate.start);
    const conflicts = selection
      .slice(index, index + 2)
      .filter(({start}) => start < candidate.end);
    const sameProduction = selectedByProduction.get(candidate.productionId);
    if (sameProduction && !conflicts.includes(sameProduction)) {
      conflicts.push(sameProduction);
    }
    return conflicts;
  }

  function addInterval(interval: Item): void {
    selection.splice(
      findInsertionIndex(selection, interval.start),
      0,
      interval,
    );
    selectedByProduction.set(interval.productionId, interval);
  }

  function removeInterval(interval: Item): void {
    selection.splice(selection.indexOf(interval), 1);
    selectedByProduction.delete(interval.productionId);
  }

  function fillGaps(): void {
    for (const candidate of candidates) {
      if (listConflicts(candidate).length === 0) {
        addInterval(candidate);
      }
    }
  }

  function tryCandidate(candidate: Item): void {
    const conflicts = listConflicts(candidate);
    const conflict = conflicts[0];
    if (!conflict) {
      addInterval(candidate);
    } else if (conflicts.length === 1) {
      removeInterval(conflict);
      addInterval(candidate);
    }
  }

  fillGaps();
  for (
    let step = 0;
    step < MAX_STEP_COUNT && selection.length < productionCount;
    step++
  ) {
    const candidate = candidates[Math.floor(getRandom() * candidates.length)];
    if (candidate) {
      tryCandidate(candidate);
    }
  }
  fillGaps();
  return selection;
}
