import type {WorkEdit, WorkFields} from '@bambalina/core/editor/fields';
import type {WorkRecord} from '@bambalina/core/editor/records';
import {foldText} from '@bambalina/core/text/foldText';
import {and, eq, sql} from 'drizzle-orm';
import {productions, works} from '../catalogue/tables';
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

/** A production with a title of its own, such as a translation, keeps it. */
async function renameProductions(
  tx: Database,
  work: {id: string; title: string},
  title: string,
): Promise<void> {
  await tx
    .update(productions)
    .set({
      title,
      foldedTitle: foldText(title),
      revision: sql`${productions.revision} + 1`,
    })
    .where(
      and(eq(productions.workId, work.id), eq(productions.title, work.title)),
    );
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
    if (edit.title && edit.title !== work.title) {
      await renameProductions(tx, work, edit.title);
    }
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
