import type {Visit} from './entry';

/** Orders dates latest first, with unknown dates last. */
export function compareSeenDates(
  left: string | null,
  right: string | null,
): number {
  if (left === right) {
    return 0;
  }
  return (left ?? '') > (right ?? '') ? -1 : 1;
}

export function sortVisits(visits: Visit[]): Visit[] {
  return [...visits].sort(
    (left, right) =>
      compareSeenDates(left.seenOn, right.seenOn) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** An entry's `seenOn` is the date of its latest visit. */
export function getSeenOn(sortedVisits: Visit[]): string | null {
  return sortedVisits[0]?.seenOn ?? null;
}

/**
 * The visit that marking a production as seen creates has the production's id,
 * so every phone and the server agree on it without a round trip.
 */
export function getInitialVisitId(productionId: string): string {
  return productionId;
}
