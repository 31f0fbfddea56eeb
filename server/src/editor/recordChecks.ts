import {editorErrors} from './errors';

/** Returns the row that a query by id found, or refuses with 404. */
export function requireRecord<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw editorErrors.recordNotFound();
  }
  return row;
}

/** Refuses with 409 when `readRevision` is stale. `record` must be locked. */
export function getNextRevision(
  record: {revision: number},
  readRevision: number | undefined,
): number {
  if (readRevision !== undefined && readRevision !== record.revision) {
    throw editorErrors.editConflict();
  }
  return record.revision + 1;
}
