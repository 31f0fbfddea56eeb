import type {WorkEdit, WorkFields} from '@bambalina/core/editor/fields';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {foldText} from '@bambalina/core/text/foldText';
import {eq} from 'drizzle-orm';
import {works} from '../catalogue/tables';
import type {Database, PooledDatabase} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {editorErrors} from './errors';
import {getWork} from './readWorks';
import {getNextRevision, requireRecord} from './recordChecks';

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
