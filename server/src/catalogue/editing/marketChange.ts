import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {getLocalDate, getLocalTime} from '@bambalina/core/time/startTime';
import {eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {formatZonedTime, resolveLocalTime} from '../../time/zonedTime';
import {getMarketDates} from '../marketDates';
import {syncPerformances} from '../syncPerformances';
import {performances, productions} from '../tables';

const INSERT_BATCH_SIZE = 1000;

interface MarketChange {
  oldMarket: Market;
  newMarket: Market;
}

/** Keeps each performance's local time, and drops a time that the new zone skips. */
export async function rezonePerformances(
  tx: Database,
  productionId: string,
  {oldMarket, newMarket}: MarketChange,
): Promise<void> {
  // An UPDATE could break the unique start halfway: London's 19:30 is New York's 14:30.
  const oldRows = await tx
    .delete(performances)
    .where(eq(performances.productionId, productionId))
    .returning();
  const newRows = oldRows.flatMap(row => {
    const startTime = formatZonedTime(
      row.startsAt.getTime(),
      MARKET_TIMEZONES[oldMarket],
    );
    const instant = resolveLocalTime(
      getLocalDate(startTime),
      getLocalTime(startTime),
      MARKET_TIMEZONES[newMarket],
    );
    return instant === null ? [] : {...row, startsAt: new Date(instant)};
  });
  for (const batch of splitIntoBatches(newRows, INSERT_BATCH_SIZE)) {
    await tx.insert(performances).values(batch).onConflictDoNothing();
  }
}

/** Brings the productions of a venue in step with its new, already stored, market. */
export async function applyMarketChange(
  tx: Database,
  venueId: string,
  change: MarketChange,
  now: number,
): Promise<void> {
  const today = getMarketDates(now)[change.newMarket];
  const venueProductions = await tx
    .select()
    .from(productions)
    .where(eq(productions.venueId, venueId))
    .orderBy(productions.id)
    .for('no key update');
  for (const production of venueProductions) {
    await tx
      .update(productions)
      .set({status: getProductionStatus(production, today)})
      .where(eq(productions.id, production.id));
    await rezonePerformances(tx, production.id, change);
  }
  const productionIds = venueProductions.map(({id}) => id);
  await syncPerformances(tx, productionIds, now);
}
