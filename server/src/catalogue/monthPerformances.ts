import type {RouteResponse} from '@bambalina/core/api/routes';
import {MARKET_TIMEZONES} from '@bambalina/core/catalogue/markets';
import {DAY_MS} from '@bambalina/core/time/durations';
import {eq, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {
  selectEpochMs,
  selectJsonObject,
  type SelectedValue,
} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {formatZonedTime} from '../time/zonedTime';
import {catalogueErrors} from './errors';
import {performances, productions, venues} from './tables';

const performanceJson = selectJsonObject({
  id: performances.id,
  instant: selectEpochMs(performances.startsAt),
});

const performancesQuery = definePreparedQuery(db =>
  db
    .select({
      market: venues.market,
      performances: sql<SelectedValue<typeof performanceJson>[]>`to_json(array(
        select ${performanceJson} from ${performances}
        where ${performances.productionId} = ${productions.id}
          and ${performances.startsAt} between ${sql.placeholder('start')} and ${sql.placeholder('end')}
          and not ${performances.cancelled}
        order by ${performances.startsAt}
      ))`,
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
    .map(({id, instant}) => ({
      id,
      startsAt: formatZonedTime(instant, timezone),
      timezone,
    }))
    .filter(({startsAt}) => startsAt.startsWith(month));
  return {items};
}
