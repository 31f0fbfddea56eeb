import type {Page} from '@bambalina/core/api/pagination';
import type {WorkQuery} from '@bambalina/core/editor/queries';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {productions, works} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {buildPage} from '../http/cursor';
import {containsWords, isAfterNameCursor, isSimilarName} from './nameFilters';
import {requireRecord} from './recordChecks';

function selectWorks(db: Database) {
  return db
    .select({
      ...getTableColumns(works),
      productionCount: db.$count(productions, eq(productions.workId, works.id)),
    })
    .from(works);
}

export async function listWorks(
  db: Database,
  {q, similarTo, cursor, limit}: WorkQuery,
): Promise<Page<WorkRecord>> {
  const rows = await selectWorks(db)
    .where(
      and(
        containsWords(works.foldedTitle, q),
        isSimilarName(works.foldedTitle, similarTo),
        isAfterNameCursor(works.foldedTitle, works.id, cursor),
      ),
    )
    .orderBy(works.foldedTitle, works.id)
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: work => [work.foldedTitle, work.id],
    toItem: work => work,
  });
}

export async function getWork(
  db: Database,
  workId: string,
): Promise<WorkRecord> {
  return requireRecord(await selectWorks(db).where(eq(works.id, workId)));
}
