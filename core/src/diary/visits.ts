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

/** An entry whose visits were all removed still shows as one undated visit. */
export function listShownVisits(
  productionId: string,
  visits: Visit[],
): Visit[] {
  return visits.length > 0
    ? visits
    : [{id: getInitialVisitId(productionId), seenOn: null, note: null}];
}

/**
 * Returns a version 4 UUID. Hermes has no `crypto`, and `Math.random` suffices:
 * the id is no secret and must be unique only among one user's visits.
 */
export function createVisitId(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
