import type {RouteResponse} from '@bambalina/core/api/routes';
import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {DAY_MS} from '@bambalina/core/time/durations';
import {eq, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {definePreparedQuery} from '../database/preparedQuery';
import {formatZonedTime} from '../time/zonedTime';
import {catalogueErrors} from './errors';
import {performancesInRangeJson} from './performancesInRange';
import {productions, venues} from './tables';

const performancesQuery = definePreparedQuery(db =>
  db
    .select({
      market: venues.market,
      performances: performancesInRangeJson,
    })
    .from(productions)
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(eq(productions.id, sql.placeholder('productionId')))
    .prepare('list_month_performances'),
);

export async function listMonthPerformances(
  db: Database,
  productionId: string,
  month: string,
): Promise<RouteResponse<'listMonthPerformances'>> {
  // The query covers the month in every zone, since the venue's is not yet known.
  const utcMonthStart = Date.parse(`${month}-01`);
  const [row] = await performancesQuery(db).execute({
    productionId,
    start: new Date(utcMonthStart - DAY_MS),
    end: new Date(utcMonthStart + 32 * DAY_MS),
  });
  if (!row) {
    throw catalogueErrors.productionNotFound();
  }
  const timezone = MARKET_TIMEZONES[row.market];
  const items = row.performances
    .filter(({isCancelled}) => !isCancelled)
    .map(({id, instant}) => ({
      id,
      startsAt: formatZonedTime(instant, timezone),
      timezone,
    }))
    .filter(({startsAt}) => startsAt.startsWith(month));
  return {items};
}
