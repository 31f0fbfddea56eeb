import type {RouteResponse} from '@bambalina/core/api/routes';
import {eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../database/connection';
import {selectJsonObject} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {cardJson, toCard, type CardRow} from './card';
import {catalogueErrors} from './errors';
import {getMarketDates} from './marketDates';
import {productions, venues, works} from './tables';

const MAX_VERSION_COUNT = 50;

const requested = alias(productions, 'requested');

const versionsJson = selectJsonObject({
  cards: sql<CardRow[]>`array(
    select ${cardJson} from ${productions}
    join ${works} on ${works.id} = ${productions.workId}
    join ${venues} on ${venues.id} = ${productions.venueId}
    where ${productions.workId} = ${requested.workId} and ${productions.id} <> ${requested.id}
    order by ${productions.openingDate} desc, ${productions.id}
    limit ${MAX_VERSION_COUNT}
  )`,
});

const versionsQuery = definePreparedQuery(db =>
  db
    .select({versions: versionsJson})
    .from(requested)
    .where(eq(requested.id, sql.placeholder('productionId')))
    .prepare('list_other_versions'),
);

export async function listOtherVersions(
  db: Database,
  productionId: string,
  now: number,
): Promise<RouteResponse<'listOtherVersions'>> {
  const [row] = await versionsQuery(db).execute({productionId});
  if (!row) {
    throw catalogueErrors.productionNotFound();
  }
  const marketDates = getMarketDates(now);
  return {items: row.versions.cards.map(card => toCard(card, marketDates))};
}
