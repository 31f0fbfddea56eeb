import {count, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';
import {creditsJson} from '../catalogue/productionDetail';
import {productions, schedules, venues, works} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {selectJsonObject, type SelectedValue} from '../database/json';
import type {SchedulePeriod} from './catalogueFile/scheduleCell';

const periodJson = selectJsonObject({
  slots: schedules.slots,
  startsOn: sql`nullif(${schedules.startsOn}, ${productions.openingDate})`,
  endsOn: schedules.endsOn,
});

const workJson = selectJsonObject(getTableColumns(works));

const productionJson = selectJsonObject({
  id: productions.id,
  revision: productions.revision,
  venueId: productions.venueId,
  market: venues.market,
  workId: productions.workId,
  title: productions.title,
  versionLabel: productions.versionLabel,
  openingDate: productions.openingDate,
  closingDate: productions.closingDate,
  synopsis: productions.synopsis,
  runtimeMin: productions.runtimeMin,
  ticketUrl: productions.ticketUrl,
  credits: creditsJson,
  schedule: sql<SchedulePeriod[]>`array(
    select ${periodJson} from ${schedules}
    where ${schedules.productionId} = ${productions.id})`,
});

export type VenueValues = typeof venues.$inferSelect;
export type WorkValues = typeof works.$inferSelect;
export type ProductionValues = SelectedValue<typeof productionJson>;

export function loadWorks(
  db: Database,
): Promise<{work: WorkValues; productionCount: number}[]> {
  return db
    .select({work: workJson, productionCount: count(productions.id)})
    .from(works)
    .leftJoin(productions, eq(productions.workId, works.id))
    .groupBy(works.id)
    .orderBy(works.id);
}

/** `condition` can refer to `productions` and `venues`. */
export function loadProductions(db: Database, condition: SQL) {
  return db
    .select({
      production: productionJson,
      work: workJson,
      venueName: venues.name,
    })
    .from(productions)
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .innerJoin(works, eq(works.id, productions.workId))
    .where(condition)
    .orderBy(
      venues.foldedName,
      productions.openingDate,
      productions.foldedTitle,
      productions.id,
    );
}
