import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {getZonedDate} from '../time/zonedTime';

/** Today's date in each market. */
export type MarketDates = Record<Market, string>;

export function getMarketDates(now: number): MarketDates {
  return {
    BUE: getZonedDate(now, MARKET_TIMEZONES.BUE),
    BWY: getZonedDate(now, MARKET_TIMEZONES.BWY),
    WE: getZonedDate(now, MARKET_TIMEZONES.WE),
  };
}
