import {computeAverageRating} from '@bambalina/core/catalogue/averageRating';
import type {Card} from '@bambalina/core/catalogue/production';
import {sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {selectJsonObject, type SelectedValue} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {getOnlyRow, SINGLE_ROW} from '../database/rows';
import {productions} from './tables';

// A checkpoint is the id of the oldest running transaction. A row that is
// committed later has that id, or a newer one, in PostgreSQL's column `xmin`.

export type RatingsById = Map<
  string,
  Pick<Card, 'averageRating' | 'ratingCount'>
>;

const ratingsJson = selectJsonObject({
  id: productions.id,
  ratingSum: productions.ratingSum,
  ratingCount: productions.ratingCount,
});

const changesQuery = definePreparedQuery(db =>
  db
    .select({
      checkpoint: sql<string>`pg_snapshot_xmin(pg_current_snapshot())::xid`,
      rows: sql<SelectedValue<typeof ratingsJson>[]>`to_json(array(
        select ${ratingsJson} from ${productions}
        where (${productions.closingDate} is null
            or ${productions.closingDate} >= ${sql.placeholder('today')})
          and age(xmin) <= age(${sql.placeholder('lastCheckpoint')}::xid)
      ))`,
    })
    .from(SINGLE_ROW)
    .prepare('load_rating_changes'),
);

/**
 * Returns a new checkpoint, and the ratings of the current productions written
 * since `lastCheckpoint`. With none, it returns no ratings.
 */
export async function loadRatingChanges(
  db: Database,
  today: string,
  lastCheckpoint: string | null,
): Promise<{checkpoint: string; ratingsById: RatingsById}> {
  const {checkpoint, rows} = getOnlyRow(
    await changesQuery(db).execute({today, lastCheckpoint}),
  );
  const ratingsById = new Map(
    rows.map(({id, ratingSum, ratingCount}) => [
      id,
      {
        averageRating: computeAverageRating(ratingSum, ratingCount),
        ratingCount,
      },
    ]),
  );
  return {checkpoint, ratingsById};
}
