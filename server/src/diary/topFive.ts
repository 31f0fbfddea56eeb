import type {Card} from '@bambalina/core/catalogue/production';
import {eq, sql} from 'drizzle-orm';
import {lockUsers} from '../accounts/lockUsers';
import {selectCard, toCard} from '../catalogue/card';
import {getMarketDates} from '../catalogue/marketDates';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {definePreparedQuery} from '../database/preparedQuery';
import {runTransaction} from '../database/transaction';
import {diaryErrors} from './errors';
import {topFiveItems} from './tables';

const topFiveQuery = definePreparedQuery(db =>
  db
    .select({card: selectCard(topFiveItems.productionId)})
    .from(topFiveItems)
    .where(eq(topFiveItems.userId, sql.placeholder('userId')))
    .orderBy(topFiveItems.position)
    .prepare('list_top_five'),
);

async function listTopFive(
  db: Database,
  userId: string,
  now: number,
): Promise<Card[]> {
  const rows = await topFiveQuery(db).execute({userId});
  const marketDates = getMarketDates(now);
  return rows.map(({card}) => toCard(card, marketDates));
}

export function replaceTopFive(
  {db, clock}: ServerContext,
  userId: string,
  productionIds: string[],
): Promise<Card[]> {
  return runTransaction(db, async tx => {
    await lockUsers(tx, userId);
    await storeTopFive(tx, userId, productionIds).catch(
      mapConstraintErrors({top_five_items_entry_fk: diaryErrors.notSeen}),
    );
    return listTopFive(tx, userId, clock.now());
  });
}

/** Closes the gap that deleting a log entry leaves in the positions. */
export async function renumberTopFive(
  tx: Database,
  userId: string,
): Promise<void> {
  const rows = await topFiveQuery(tx).execute({userId});
  await storeTopFive(
    tx,
    userId,
    rows.map(({card}) => card.id),
  );
}

async function storeTopFive(
  tx: Database,
  userId: string,
  productionIds: string[],
): Promise<void> {
  await tx.delete(topFiveItems).where(eq(topFiveItems.userId, userId));
  if (productionIds.length > 0) {
    await tx.insert(topFiveItems).values(
      productionIds.map((productionId, index) => ({
        userId,
        productionId,
        position: index + 1,
      })),
    );
  }
}
