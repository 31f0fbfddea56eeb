import {sql} from 'drizzle-orm';
import {defineBatchedQuery} from '../database/batchedQuery';
import type {Database} from '../database/connection';
import {cachePerDatabase, definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow, SINGLE_ROW} from '../database/rows';
import {catalogueEditCounts} from './tables';

const BUSY_BATCH_SIZE = 6;
const BUSY_REUSE_MS = 100;

/** Rises with every committed catalogue edit, but not with a rating. */
export const catalogueVersion = sql<number>`(
  select coalesce(sum(${catalogueEditCounts.editCount}), 0)::float from ${catalogueEditCounts}
)`;

const versionQuery = definePreparedQuery(db =>
  db
    .select({version: catalogueVersion})
    .from(SINGLE_ROW)
    .prepare('get_catalogue_version'),
);

const getLastRead = cachePerDatabase(() => ({version: 0, reusableUntil: 0}));

const loadVersion = defineBatchedQuery(async (db, calls) => {
  const lastRead = getLastRead(db);
  const startedAt = performance.now();
  if (startedAt < lastRead.reusableUntil) {
    return calls.map(() => lastRead.version);
  }
  const {version} = getOnlyRow(await versionQuery(db).execute());
  if (calls.length >= BUSY_BATCH_SIZE) {
    lastRead.version = version;
    lastRead.reusableUntil = startedAt + BUSY_REUSE_MS;
  }
  return calls.map(() => version);
});

/** Current as of the call, or up to `BUSY_REUSE_MS` older in a busy process. */
export function getCatalogueVersion(db: Database): Promise<number> {
  return loadVersion(db, 'catalogue');
}
