import type {Page} from '@bambalina/core/api/pagination';
import type {PerformanceQuery} from '@bambalina/core/editor/queries';
import type {ScheduleRecord} from '@bambalina/core/editor/records';
import {idSchema, localDateSchema} from '@bambalina/core/validation/scalars';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {z} from 'zod';
import {productions, schedules} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {buildPage, decodeCursor} from '../http/cursor';
import {containsWords} from './nameFilters';
import {requireRecord} from './recordChecks';

const sortKeySchema = z.tuple([localDateSchema, idSchema]);

export async function listSchedules(
  db: Database,
  {q, productionId, cursor, limit}: PerformanceQuery,
): Promise<Page<ScheduleRecord>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await db
    .select(getTableColumns(schedules))
    .from(schedules)
    .innerJoin(productions, eq(productions.id, schedules.productionId))
    .where(
      and(
        productionId ? eq(productions.id, productionId) : undefined,
        containsWords(productions.foldedTitle, q),
        sortKey && sql`(${schedules.startsOn}, ${schedules.id}) > ${sortKey}`,
      ),
    )
    .orderBy(schedules.startsOn, schedules.id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: schedule => [schedule.startsOn, schedule.id],
    toItem: schedule => schedule,
  });
}

export async function getSchedule(
  db: Database,
  scheduleId: string,
): Promise<ScheduleRecord> {
  return requireRecord(
    await db.select().from(schedules).where(eq(schedules.id, scheduleId)),
  );
}
