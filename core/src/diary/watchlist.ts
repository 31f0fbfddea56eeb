import {hasDetail, type Card} from '../catalogue/production';
import {getProductionStatus, type ProductionStatus} from '../catalogue/status';
import {countDaysBetween, formatLocalDate} from '../time/localDate';
import {getMarketDate} from '../time/marketTime';

const LAST_CHANCE_DAY_COUNT = 14;

export interface RunSummary {
  status: ProductionStatus;
  isLastChance: boolean;
  nextStartTime: string | null;
}

/** Derived from `now`, because a stored production may be days old. */
export function summarizeRun(production: Card, now: number): RunSummary {
  const detail = hasDetail(production) ? production : undefined;
  const today = detail
    ? getMarketDate(now, detail.utcOffsets)
    : formatLocalDate(now);
  const status = getProductionStatus(production, today);
  if (status === 'closed') {
    return {status, isLastChance: false, nextStartTime: null};
  }
  const {closingDate} = production;
  return {
    status,
    isLastChance:
      closingDate !== null &&
      countDaysBetween(today, closingDate) <= LAST_CHANCE_DAY_COUNT,
    nextStartTime:
      detail?.upcomingStartTimes.find(time => Date.parse(time) >= now) ?? null,
  };
}

/** Latest added first, with closed productions last. */
export function sortWatchlist<
  Item extends {status: ProductionStatus; addedAt: number},
>(items: Item[]): Item[] {
  return [...items].sort(
    (left, right) =>
      Number(left.status === 'closed') - Number(right.status === 'closed') ||
      right.addedAt - left.addedAt,
  );
}
