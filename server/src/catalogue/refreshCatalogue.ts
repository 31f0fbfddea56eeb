import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {and, eq, ne} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {getMarketDates} from './marketDates';
import {SYNC_BATCH_SIZE, syncPerformances} from './syncPerformances';
import {productions, venues} from './tables';

/** The hourly job: advances stored statuses and tops up weekly repeats. */
export async function refreshCatalogue({
  db,
  clock,
}: ServerContext): Promise<void> {
  const marketDates = getMarketDates(clock.now());
  const openProductions = await db
    .select({
      id: productions.id,
      revision: productions.revision,
      status: productions.status,
      openingDate: productions.openingDate,
      closingDate: productions.closingDate,
      market: venues.market,
    })
    .from(productions)
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(ne(productions.status, 'closed'));

  for (const production of openProductions) {
    const status = getProductionStatus(
      production,
      marketDates[production.market],
    );
    if (status !== production.status) {
      // An edit since the read above has stored its own status and a new revision.
      await db
        .update(productions)
        .set({status})
        .where(
          and(
            eq(productions.id, production.id),
            eq(productions.revision, production.revision),
          ),
        );
    }
  }

  // One transaction per batch, so that ratings never wait long for a row lock.
  const productionIds = openProductions.map(({id}) => id);
  for (const batch of splitIntoBatches(productionIds, SYNC_BATCH_SIZE)) {
    await runTransaction(db, tx => syncPerformances(tx, batch, clock.now()));
  }
}
