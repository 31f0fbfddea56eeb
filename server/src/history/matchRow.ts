import type {Market} from '@bambalina/core/catalogue/markets';
import type {RowStatus} from '@bambalina/core/history/preview';
import {foldText} from '@bambalina/core/text/foldText';
import type {CardRow} from '../catalogue/card';
import {historyErrors} from './errors';
import type {HistoryRow} from './file/parseRow';
import type {Candidates} from './loadCandidates';

const GENERIC_VENUE_WORDS = new Set(
  'the theatre theater teatro sala st saint el la'.split(' '),
);
const CITY_SUFFIX_PATTERNS: Record<Market, RegExp> = {
  BUE: / (buenos aires|caba)$/,
  BWY: / (new york|nyc?|broadway)$/,
  WE: / (london|londres|west end)$/,
};

export interface RowMatch {
  row: HistoryRow;
  status: RowStatus;
  /** Null unless the row is in the `matched` group. */
  productionId: string | null;
  /** Likeliest first. */
  candidates: CardRow[];
}

function listVenueWords(foldedName: string): string[] {
  const words = foldedName.split(' ');
  const distinctiveWords = words.filter(word => !GENERIC_VENUE_WORDS.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

/** "Jacobs" names the Bernard B. Jacobs Theatre. "Palace, Manchester" is not the Palace. */
function isAtVenue({venue}: CardRow, {foldedVenue}: HistoryRow): boolean {
  if (foldedVenue === null) {
    return true;
  }
  const venueWords = foldText(venue.name).split(' ');
  return listVenueWords(
    foldedVenue.replace(CITY_SUFFIX_PATTERNS[venue.market], ''),
  ).every(word => venueWords.includes(word));
}

function isInRun(
  {openingDate, closingDate}: CardRow,
  {period}: HistoryRow,
): boolean {
  return (
    period === null ||
    (openingDate.slice(0, period.length) <= period &&
      (closingDate === null || period <= closingDate))
  );
}

function rankVersions(versions: CardRow[], row: HistoryRow) {
  return versions
    .map(version => ({
      version,
      fitsDate: isInRun(version, row),
      fitsVenue: isAtVenue(version, row),
    }))
    .sort(
      (left, right) =>
        Number(right.fitsDate) - Number(left.fitsDate) ||
        Number(right.fitsVenue) - Number(left.fitsVenue) ||
        (left.version.openingDate > right.version.openingDate ? -1 : 1),
    );
}

function narrowByLabel(versions: CardRow[], {cells}: HistoryRow): CardRow[] {
  const label = foldText(cells.version);
  return label && versions.length > 1
    ? versions.filter(({versionLabel}) => foldText(versionLabel) === label)
    : versions;
}

/** Matches only when exactly one version agrees with everything that the row says. */
export function matchRow(
  row: HistoryRow,
  {versions, foundBy}: Candidates,
): RowMatch {
  if (row.fault || versions.length === 0) {
    const status = row.fault ?? 'notFound';
    return {row, status, productionId: null, candidates: []};
  }
  const ranking = rankVersions(versions, row);
  const candidates = ranking.map(({version}) => version);
  const toMatch = (status: RowStatus, productionId: string | null = null) => ({
    row,
    status,
    productionId,
    candidates,
  });
  if (foundBy === 'similarTitle') {
    return toMatch('similarTitle');
  }
  // An exported id needs no evidence: a diary can hold a date outside the run.
  const fittingVersions = ranking
    .filter(rank => foundBy === 'id' || (rank.fitsDate && rank.fitsVenue))
    .map(({version}) => version);
  if (fittingVersions.length === 0) {
    return toMatch(ranking[0]?.fitsDate ? 'otherVenue' : 'outsideRun');
  }
  const [version, ...otherVersions] = narrowByLabel(fittingVersions, row);
  return version && otherVersions.length === 0
    ? toMatch('newEntry', version.id)
    : toMatch('severalVersions');
}

/** `choice` is a production id, null to skip the row, or undefined for no choice. */
export function applyChoice(
  match: RowMatch,
  choice: string | null | undefined,
): RowMatch {
  if (choice === undefined || match.row.fault) {
    return match;
  }
  if (choice !== null && !match.candidates.some(({id}) => id === choice)) {
    throw historyErrors.invalidChoice(match.row.source.rowNumber);
  }
  return {
    ...match,
    status: choice === null ? 'skipped' : 'newEntry',
    productionId: choice,
  };
}
