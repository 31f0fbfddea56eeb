import type {EntryValues} from '@bambalina/core/diary/change';
import {compareSeenDates, listShownVisits} from '@bambalina/core/diary/visits';
import type {RowMatch} from './matchRow';

/** Every later write to an entry loads and merges all of its visits. */
const MAX_VISIT_COUNT = 1000;

/**
 * Settles the status of one production's rows, and returns them latest first.
 * Each stored visit accounts for one row of its date, or else for one undated
 * row, so a second import adds nothing and two rows on one day are two visits.
 */
export function compareWithEntry(
  productionId: string,
  matches: RowMatch[],
  entry: EntryValues | null,
): RowMatch[] {
  const storedVisits = entry ? listShownVisits(productionId, entry.visits) : [];
  const unclaimedDates = storedVisits.map(({seenOn}) => seenOn);
  let visitCount = storedVisits.length;

  function claimVisit(seenOn: string | null): boolean {
    const index = seenOn === null ? 0 : unclaimedDates.indexOf(seenOn);
    return index >= 0 && unclaimedDates.splice(index, 1).length > 0;
  }

  return matches
    .toSorted(
      ({row: left}, {row: right}) =>
        compareSeenDates(left.seenOn, right.seenOn) ||
        right.source.rowNumber - left.source.rowNumber,
    )
    .map(match => {
      if (claimVisit(match.row.seenOn)) {
        return {...match, status: 'alreadyLogged'};
      }
      if (++visitCount > MAX_VISIT_COUNT) {
        return {...match, status: 'tooManyVisits', productionId: null};
      }
      return {...match, status: entry ? 'newVisit' : 'newEntry'};
    });
}
