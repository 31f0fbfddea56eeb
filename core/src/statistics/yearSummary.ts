import {computeAverageRating} from '../catalogue/averageRating';
import type {Genre} from '../catalogue/genres';
import type {Card, VenueSummary} from '../catalogue/production';
import type {EntryValues} from '../diary/change';
import {SCORES} from '../diary/fields';
import {rankEntries} from '../diary/ranking';
import {listSeenYears} from '../diary/seenList';
import {getYear} from '../time/localDate';

const MONTH_COUNT = 12;
const TOP_LIST_LENGTH = 5;

export interface ProductionEntry {
  production: Card;
  entry: Pick<EntryValues, 'score' | 'visits'> | null;
}

export interface DatedVisit {
  production: Card;
  score: number | null;
  seenOn: string;
}

interface Frequency<Value> {
  value: Value;
  visitCount: number;
}

/** Time, months, genres and venues count visits; scores count productions. */
export interface YearSummary {
  /** `YYYY`. */
  year: string;
  /** Each production once: the scored ones by rank, then the rest. */
  productions: Card[];
  visitCount: number;
  /** The sum of the known running times. Unknown ones are never estimated. */
  knownRuntimeMin: number;
  unknownRuntimeVisitCount: number;
  /** January first. */
  monthlyVisitCounts: number[];
  /** From score 1 to score 10. */
  scoreCounts: number[];
  averageScore: number | null;
  topGenres: Frequency<Genre>[];
  topVenues: Frequency<VenueSummary>[];
  /** The year's latest visit to each of the highest-ranked productions. */
  topRated: DatedVisit[];
}

function getMonthIndex(localDate: string): number {
  return Number(localDate.slice(5, 7)) - 1;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Latest first. */
function listDatedVisits({production, entry}: ProductionEntry): DatedVisit[] {
  return (
    entry?.visits.flatMap(({seenOn}) =>
      seenOn === null ? [] : {production, score: entry.score, seenOn},
    ) ?? []
  );
}

/** Values with equal keys count as one, and the key breaks a tie. */
function findMostFrequent<Value>(
  values: Value[],
  getKey: (value: Value) => string,
): Frequency<Value>[] {
  const frequencies = new Map<string, Frequency<Value>>();
  for (const value of values) {
    const visitCount = (frequencies.get(getKey(value))?.visitCount ?? 0) + 1;
    frequencies.set(getKey(value), {value, visitCount});
  }
  return [...frequencies.values()]
    .sort(
      (left, right) =>
        right.visitCount - left.visitCount ||
        (getKey(left.value) < getKey(right.value) ? -1 : 1),
    )
    .slice(0, TOP_LIST_LENGTH);
}

export function listVisitYears(records: ProductionEntry[]): string[] {
  return listSeenYears(records.flatMap(({entry}) => entry ?? []));
}

/** The latest of `years`, except that January looks back on the year just ended. */
export function getDefaultYear(
  years: string[],
  today: string,
): string | undefined {
  const previousYear = String(Number(getYear(today)) - 1);
  const isJanuary = getMonthIndex(today) === 0;
  return isJanuary && years.includes(previousYear) ? previousYear : years[0];
}

/** Undated visits belong to no year. */
export function countUndatedVisits(records: ProductionEntry[]): number {
  return records
    .flatMap(({entry}) => entry?.visits ?? [])
    .filter(({seenOn}) => seenOn === null).length;
}

export function summarizeYear(
  records: ProductionEntry[],
  year: string,
): YearSummary {
  const visitsByProduction = records.map(record =>
    listDatedVisits(record).filter(({seenOn}) => getYear(seenOn) === year),
  );
  const visits = visitsByProduction.flat();
  const latestVisits = visitsByProduction.flatMap(([latest]) => latest ?? []);
  const ranked = rankEntries(latestVisits);
  const unscored = latestVisits.filter(({score}) => score === null);
  const scores = ranked.flatMap(({score}) => score ?? []);
  const runtimes = visits.flatMap(
    ({production}) => production.runtimeMin ?? [],
  );
  return {
    year,
    productions: [...ranked, ...unscored].map(({production}) => production),
    visitCount: visits.length,
    knownRuntimeMin: sumValues(runtimes),
    unknownRuntimeVisitCount: visits.length - runtimes.length,
    monthlyVisitCounts: Array.from(
      {length: MONTH_COUNT},
      (_, index) =>
        visits.filter(({seenOn}) => getMonthIndex(seenOn) === index).length,
    ),
    scoreCounts: SCORES.map(
      score => scores.filter(value => value === score).length,
    ),
    averageScore: computeAverageRating(sumValues(scores), scores.length),
    topGenres: findMostFrequent(
      visits.flatMap(({production}) => production.genres),
      genre => genre,
    ),
    topVenues: findMostFrequent(
      visits.map(({production}) => production.venue),
      venue => `${venue.name} ${venue.id}`,
    ),
    topRated: ranked.slice(0, TOP_LIST_LENGTH),
  };
}

/** Rounds down, to a tenth below ten hours. Null when no running time is known. */
export function getKnownHours({knownRuntimeMin}: YearSummary): number | null {
  if (knownRuntimeMin === 0) {
    return null;
  }
  const hours = Math.floor(knownRuntimeMin / 6) / 10;
  return hours < 10 ? hours : Math.floor(hours);
}
