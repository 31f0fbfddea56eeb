import type {Card} from '@bambalina/core/catalogue/production';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {FifoMap} from 'toad-cache';
import {selectKeys} from '../database/batchedQuery';
import type {Database} from '../database/connection';
import {cachePerDatabase, definePreparedQuery} from '../database/preparedQuery';
import {selectCard, toCard, type CardRow} from './card';
import {catalogueVersion} from './catalogueVersion';
import {getMarketDates} from './marketDates';
import {productions} from './tables';

// A list of many productions selects a reference in place of each card. The
// reference holds all that can have changed, so a cached card is never stale.

const CACHED_CARD_COUNT = 20_000;

export type CardReference = [
  productionId: string,
  catalogueVersion: number,
  ratingSum: number,
  ratingCount: number,
];

interface CachedCard {
  row: CardRow;
  version: number;
}

/** For a query on `productions`. */
export const cardReferenceJson = sql<CardReference>`json_build_array(
  ${productions.id}, ${catalogueVersion}, ${productions.ratingSum}, ${productions.ratingCount}
)`;

export function selectCardReference(
  productionId: SQLWrapper,
): SQL<CardReference> {
  return sql`(${sql`
    select ${cardReferenceJson} from ${productions} where ${productions.id} = ${productionId}`})`;
}

const getCardCache = cachePerDatabase(
  () => new FifoMap<CachedCard>(CACHED_CARD_COUNT),
);

const cardsQuery = definePreparedQuery(db =>
  db
    .select({row: selectCard(sql`key`) as SQL<CardRow | null>})
    .from(selectKeys('uuid'))
    .prepare('load_cards'),
);

/** Returns the cards by production id. One deleted since its reference is absent. */
export async function loadCards(
  db: Database,
  references: CardReference[],
  now: number,
): Promise<Map<string, Card>> {
  const cache = getCardCache(db);
  const marketDates = getMarketDates(now);
  const cards = new Map<string, Card>();

  function addCard(
    row: CardRow,
    [id, , ratingSum, ratingCount]: CardReference,
  ) {
    cards.set(id, toCard({...row, ratingSum, ratingCount}, marketDates));
  }

  const misses: CardReference[] = [];
  for (const reference of references) {
    const [id, version] = reference;
    const cached = cache.get(id);
    if (cached?.version === version) {
      addCard(cached.row, reference);
    } else {
      misses.push(reference);
    }
  }
  if (misses.length === 0) {
    return cards;
  }

  const results = await cardsQuery(db).execute({
    keys: misses.map(([id]) => id),
  });
  for (const [index, reference] of misses.entries()) {
    const [id, version] = reference;
    const row = results[index]?.row;
    if (row) {
      cache.set(id, {row, version});
      addCard(row, reference);
    }
  }
  return cards;
}
