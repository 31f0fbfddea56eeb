import type {Genre} from '@bambalina/core/catalogue/genres';
import {foldText} from '@bambalina/core/text/foldText';
import {randomUUID} from 'node:crypto';
import type {Database} from '../../database/connection';
import type {ProductionRow} from '../catalogueFile/rowSchema';
import {loadWorks, type WorkValues} from '../storedCatalogue';
import {iterateInSlices} from '../table/iterateInSlices';
import {getTitleKey, toPlannedRecords, type Draft} from './plan';

interface WorkState extends Omit<Draft<WorkValues>, 'rowNumber'> {
  productionCount: number;
  /** Every genre that the file's rows give the work, in order. */
  fileGenres: Genre[];
}

type WorkIdentity = Pick<WorkValues, 'title' | 'genres'>;

function getWorkKey({title, genres}: WorkIdentity): string {
  return `${genres[0] ?? ''}:${getTitleKey(title)}`;
}

/** True when `identity` corrects `work` and misdescribes none of its other productions. */
function canCorrectWork(
  {values, productionCount}: WorkState,
  identity: WorkIdentity,
): boolean {
  const gainsFirstGenre =
    values.genres.length === 0 &&
    getTitleKey(values.title) === getTitleKey(identity.title);
  return productionCount === 1 || gainsFirstGenre;
}

export async function createWorkPlanner(db: Database) {
  const worksById = new Map<string, WorkState>();
  const worksByKey = new Map<string, WorkState>();
  const draftsById = new Map<string, Draft<WorkValues>>();

  for await (const {work, productionCount} of iterateInSlices(
    await loadWorks(db),
  )) {
    const state = {
      stored: work,
      values: {...work},
      productionCount,
      fileGenres: [],
    };
    worksById.set(work.id, state);
    worksByKey.set(getWorkKey(work), state);
  }

  function resolveWork(
    identity: WorkIdentity,
    current: WorkState | undefined,
  ): WorkState {
    const key = getWorkKey(identity);
    const match =
      current && getWorkKey(current.values) === key
        ? current
        : worksByKey.get(key);
    if (match) {
      return match;
    }
    const fields = {...identity, foldedTitle: foldText(identity.title)};
    if (current && canCorrectWork(current, identity)) {
      worksByKey.delete(getWorkKey(current.values));
      worksByKey.set(key, current);
      Object.assign(current.values, fields);
      return current;
    }
    const values = {id: randomUUID(), revision: 0, ...fields};
    const work = {
      stored: undefined,
      values,
      productionCount: 0,
      fileGenres: [],
    };
    worksByKey.set(key, work);
    return work;
  }

  /** Returns the id of the row's work. `currentWorkId` is undefined for a new production. */
  function planWork(
    row: ProductionRow,
    currentWorkId: string | undefined,
  ): string {
    const current = worksById.get(currentWorkId ?? '');
    const work = resolveWork(
      {
        title: row.work ?? current?.values.title ?? row.title,
        genres: row.genres ?? current?.values.genres ?? [],
      },
      current,
    );
    const {stored, values} = work;
    work.productionCount++;
    if (current) {
      current.productionCount--;
    }
    if (row.genres) {
      work.fileGenres = [...new Set([...work.fileGenres, ...row.genres])];
      values.genres = work.fileGenres;
    }
    if (!draftsById.has(values.id)) {
      draftsById.set(values.id, {rowNumber: row.rowNumber, stored, values});
      // As with titles and venue names, only a row with an id changes a spelling.
      if (row.id && row.work) {
        values.title = row.work;
      }
    }
    return values.id;
  }

  function listPlannedWorks() {
    return toPlannedRecords(draftsById.values(), ({title, genres}) => ({
      work: title,
      genres: genres.join(),
    }));
  }

  return {planWork, listPlannedWorks};
}
