import {z} from 'zod';

export const MARKETS = ['BUE', 'BWY', 'WE'] as const;

export type Market = (typeof MARKETS)[number];

export const marketSchema = z.enum(MARKETS);

/** Proper names, identical in both languages. */
export const MARKET_NAMES: Record<Market, string> = {
  BUE: 'Buenos Aires',
  BWY: 'Broadway',
  WE: 'West End',
};

export const MARKET_TIMEZONES: Record<Market, string> = {
  BUE: 'America/Argentina/Buenos_Aires',
  BWY: 'America/New_York',
  WE: 'Europe/London',
};

const BUENOS_AIRES_COUNTRIES = ['AR', 'BO', 'BR', 'CL', 'CO', 'PE', 'PY', 'UY'];
const BROADWAY_COUNTRIES = ['CA', 'MX', 'PR', 'US'];

/** Returns the market nearest to the ISO 3166 `countryCode`. */
export function guessMarket(countryCode: string): Market {
  if (BUENOS_AIRES_COUNTRIES.includes(countryCode)) {
    return 'BUE';
  }
  return BROADWAY_COUNTRIES.includes(countryCode) ? 'BWY' : 'WE';
}
