import {computeAverageRating} from '@bambalina/core/catalogue/averageRating';
import type {Card} from '@bambalina/core/catalogue/production';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {selectImagePath} from '../images/imagePath';
import type {MarketDates} from './marketDates';
import {productions, venues, works} from './tables';

export const venueSummaryJson = selectJsonObject({
  id: venues.id,
  name: venues.name,
  area: venues.area,
  market: venues.market,
});

/** For a query that joins `productions`, `works` and `venues`. */
export const cardJson = selectJsonObject({
  id: productions.id,
  title: productions.title,
  versionLabel: productions.versionLabel,
  posterUrl: selectImagePath(productions.posterImageId),
  genres: works.genres,
  openingDate: productions.openingDate,
  closingDate: productions.closingDate,
  runtimeMin: productions.runtimeMin,
  ratingSum: productions.ratingSum,
  ratingCount: productions.ratingCount,
  venue: venueSummaryJson,
});

export type CardRow = SelectedValue<typeof cardJson>;

/** For any other query: a subquery that selects the card of `productionId`. */
export function selectCard(productionId: SQLWrapper): SQL<CardRow> {
  // The nested fragment keeps Drizzle from dropping the table qualifiers when
  // the outer query has a single table.
  return sql`(${sql`
    select ${cardJson} from ${productions}
    join ${works} on ${works.id} = ${productions.workId}
    join ${venues} on ${venues.id} = ${productions.venueId}
    where ${productions.id} = ${productionId}`})`;
}

export function toCard(row: CardRow, marketDates: MarketDates): Card {
  return {
    id: row.id,
    title: row.title,
    versionLabel: row.versionLabel,
    posterUrl: row.posterUrl,
    genres: row.genres,
    status: getProductionStatus(row, marketDates[row.venue.market]),
    openingDate: row.openingDate,
    closingDate: row.closingDate,
    runtimeMin: row.runtimeMin,
    averageRating: computeAverageRating(row.ratingSum, row.ratingCount),
    ratingCount: row.ratingCount,
    venue: row.venue,
  };
}
