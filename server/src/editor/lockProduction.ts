import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {eq} from 'drizzle-orm';
import {productions, venues} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {editorErrors} from './errors';
import {requireRecord} from './recordChecks';

/** Returns a venue's market, which cannot change until the transaction ends. */
export async function lockVenueMarket(
  tx: Database,
  venueId: string,
): Promise<Market> {
  const [venue] = await tx
    .select({market: venues.market})
    .from(venues)
    .where(eq(venues.id, venueId))
    .for('share');
  if (!venue) {
    throw editorErrors.unknownVenue();
  }
  return venue.market;
}

/** Serializes the edits of a production, its weekly repeats and its performances. */
export async function lockProduction(tx: Database, productionId: string) {
  const production = requireRecord(
    await tx
      .select()
      .from(productions)
      .where(eq(productions.id, productionId))
      .for('no key update'),
  );
  const market = await lockVenueMarket(tx, production.venueId);
  return {...production, market, timezone: MARKET_TIMEZONES[market]};
}

export type LockedProduction = Awaited<ReturnType<typeof lockProduction>>;
