import type {Page} from '@bambalina/core/api/pagination';
import type {WorkEdit, WorkFields} from '@bambalina/core/editor/fields';
import type {WorkQuery} from '@bambalina/core/editor/queries';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {foldText} from '@bambalina/core/text/foldText';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {productions, works} from '../catalogue/tables';
import type {Database, PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {buildPage} from '../http/cursor';
import {editorErrors} from './errors';
import {containsWords, isAfterNameCursor, isSimilarName} from './nameFilters';
import {getNextRevision, requireRecord} from './recordChecks';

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

export async function createWork(
  db: Database,
  {title, genres = []}: WorkFields,
): Promise<WorkRecord> {
  const rows = await db
    .insert(works)
    .values({title, foldedTitle: foldText(title), genres})
    .returning();
  return {...getOnlyRow(rows), productionCount: 0};
}

export function updateWork(
  db: PooledDatabase,
  workId: string,
  edit: WorkEdit,
): Promise<WorkRecord> {
  return runTransaction(db, async tx => {
    const isWork = eq(works.id, workId);
    const work = requireRecord(
      await tx.select().from(works).where(isWork).for('no key update'),
    );
    await tx
      .update(works)
      .set({
        ...edit,
        foldedTitle: foldText(edit.title ?? work.title),
        revision: getNextRevision(work, edit.revision),
      })
      .where(isWork);
    return getWork(tx, workId);
  });
}

export async function deleteWork(db: Database, workId: string): Promise<void> {
  const deletedRows = await db
    .delete(works)
    .where(eq(works.id, workId))
    .returning({id: works.id})
    .catch(
      mapConstraintErrors({
        productions_work_id_works_id_fk: editorErrors.hasProductions,
      }),
    );
  requireRecord(deletedRows);
}
