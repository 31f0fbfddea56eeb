import type {Market} from '../catalogue/markets';
import type {Card} from '../catalogue/production';
import {getYear} from '../time/localDate';
import {getMonth} from '../time/month';
import type {Visit} from './entry';
import {compareSeenDates} from './visits';

interface VisitedEntry {
  production: Card;
  visits: Visit[];
}

/** Null matches everything. */
export interface SeenFilter {
  year: string | null;
  market: Market | null;
}

export const EMPTY_SEEN_FILTER: SeenFilter = {year: null, market: null};

export interface SeenVisit<Entry> {
  entry: Entry;
  visit: Visit;
}

export interface MonthHeading {
  /** `YYYY-MM`, or null for undated visits. */
  month: string | null;
  visitCount: number;
}

function matchesYear({seenOn}: Visit, year: string | null): boolean {
  return year === null || (seenOn !== null && getYear(seenOn) === year);
}

/** Returns each year that has a visit, latest first. */
export function listSeenYears(entries: {visits: Visit[]}[]): string[] {
  const dates = entries
    .flatMap(({visits}) => visits)
    .flatMap(({seenOn}) => seenOn ?? []);
  return [...new Set(dates.map(getYear))].sort().reverse();
}

/** An entry matches a year if any of its visits does. */
export function filterSeenEntries<Entry extends VisitedEntry>(
  entries: Entry[],
  {year, market}: SeenFilter,
): Entry[] {
  return entries.filter(
    ({production, visits}) =>
      (market === null || production.venue.market === market) &&
      visits.some(visit => matchesYear(visit, year)),
  );
}

/** Returns one item per matching visit: latest first, undated last. */
export function listSeenVisits<Entry extends VisitedEntry>(
  entries: Entry[],
  filter: SeenFilter,
): SeenVisit<Entry>[] {
  return filterSeenEntries(entries, filter)
    .flatMap(entry => entry.visits.map(visit => ({entry, visit})))
    .filter(({visit}) => matchesYear(visit, filter.year))
    .sort(
      (left, right) =>
        compareSeenDates(left.visit.seenOn, right.visit.seenOn) ||
        (left.visit.id < right.visit.id ? -1 : 1),
    );
}

/** Inserts a heading before the first visit of each month. */
export function groupVisitsByMonth<Entry>(
  sortedVisits: SeenVisit<Entry>[],
): (MonthHeading | SeenVisit<Entry>)[] {
  const items: (MonthHeading | SeenVisit<Entry>)[] = [];
  let heading: MonthHeading | undefined;
  for (const item of sortedVisits) {
    const month = item.visit.seenOn && getMonth(item.visit.seenOn);
    if (heading?.month !== month) {
      heading = {month, visitCount: 0};
      items.push(heading);
    }
    heading.visitCount += 1;
    items.push(item);
  }
  return items;
}
