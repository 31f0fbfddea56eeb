import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {getMinuteStart} from '@bambalina/core/time/durations';
import {sql, type Placeholder, type SQL} from 'drizzle-orm';
import {getZonedDate} from '../time/zonedTime';
import {productions, venues} from './tables';

/** Today's date in each market. */
export type MarketDates = Readonly<Record<Market, string>>;

let lastResult: {minuteStart: number; dates: MarketDates} | undefined;

export function getMarketDates(now: number): MarketDates {
  const minuteStart = getMinuteStart(now);
  if (lastResult?.minuteStart !== minuteStart) {
    const dates = {
      BUE: getZonedDate(now, MARKET_TIMEZONES.BUE),
      BWY: getZonedDate(now, MARKET_TIMEZONES.BWY),
      WE: getZonedDate(now, MARKET_TIMEZONES.WE),
    };
    lastResult = {minuteStart, dates};
  }
  return lastResult.dates;
}

/** For a query on `venues`. `marketDates` is a value or a placeholder for one. */
export function selectVenueDate(marketDates: MarketDates | Placeholder): SQL {
  return sql`(${marketDates}::jsonb ->> ${venues.market}::text)::date`;
}

/** For a query that joins `productions` and `venues`. True unless the run has closed. */
export function isCurrentProduction(
  marketDates: MarketDates | Placeholder,
): SQL<boolean> {
  // No market's date is behind Broadway's, and that comparison can use an index.
  return sql`(${productions.closingDate} is null or (
    ${productions.closingDate} >= (${marketDates}::jsonb ->> 'BWY')::date
    and ${productions.closingDate} >= ${selectVenueDate(marketDates)}
  ))`;
}
