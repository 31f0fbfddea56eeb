import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import {getSeenOn} from '@bambalina/core/diary/visits';
import type {ImportedRecord} from '@bambalina/core/history/mergeImport';
import {sql, type SQL} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {diaryClocks, logEntries, visits, watchlistItems} from '../diary/tables';
import {selectIsReviewHidden} from '../moderation/hiddenReviews';
import {importErrors} from '../spreadsheets/errors';

const BATCH_SIZE = 1000;

export interface KeyedRecord extends ImportedRecord {
  productionId: string;
}

const rethrowAsConflict = mapConstraintErrors({
  diary_clocks_production_id_productions_id_fk: importErrors.catalogueChanged,
});

/** The bulk counterpart of `storeRecord`, for records that only gain an entry or visits. */
export async function storeRecords(
  tx: Database,
  userId: string,
  records: KeyedRecord[],
  changedAt: Date,
): Promise<void> {
  /** One JSON parameter costs the event loop far less than a parameter per value. */
  async function executeInBatches(
    items: object[],
    buildStatement: (json: string) => SQL,
  ): Promise<void> {
    for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
      await tx.execute(buildStatement(JSON.stringify(batch)));
    }
  }

  await executeInBatches(
    records.map(({productionId, clocks}) => ({id: productionId, clocks})),
    json => sql`
      insert into ${diaryClocks} (user_id, production_id, clocks)
      select ${userId}, id, clocks
      from json_to_recordset(${json}) as imported(id uuid, clocks jsonb)
      on conflict (user_id, production_id) do update set clocks = excluded.clocks`,
  ).catch(rethrowAsConflict);

  await executeInBatches(
    records
      .filter(({state}) => state.watchlistAddedAt === null)
      .map(({productionId}) => ({id: productionId})),
    json => sql`
      delete from ${watchlistItems}
      using json_to_recordset(${json}) as imported(id uuid)
      where user_id = ${userId} and production_id = imported.id`,
  );

  await executeInBatches(
    records.map(({productionId, state}) => ({
      id: productionId,
      seenOn: getSeenOn(state.entry.visits),
    })),
    json => sql`
      insert into ${logEntries}
        (user_id, production_id, seen_on, hidden, in_feed, activity_at, created_at, updated_at)
      select ${userId}, id, "seenOn", ${selectIsReviewHidden(userId, sql`imported.id`)},
        false, ${changedAt}, ${changedAt}, ${changedAt}
      from json_to_recordset(${json}) as imported(id uuid, "seenOn" date)
      on conflict (user_id, production_id) do update
        set seen_on = excluded.seen_on, updated_at = excluded.updated_at`,
  );

  await executeInBatches(
    records.flatMap(({productionId, state}) =>
      state.entry.visits.map(visit => ({productionId, ...visit})),
    ),
    json => sql`
      insert into ${visits} (user_id, production_id, id, seen_on, note)
      select ${userId}, "productionId", id, "seenOn", note
      from json_to_recordset(${json})
        as imported("productionId" uuid, id uuid, "seenOn" date, note text)
      on conflict do nothing`,
  );

  // Last, because its trigger locks each production against other users' ratings.
  await executeInBatches(
    records.map(({productionId, state: {entry}}) => ({
      id: productionId,
      score: entry.score,
      text: entry.reviewText,
      spoilers: entry.hasSpoilers,
    })),
    json => sql`
      update ${logEntries} as entry set
        score = imported.score,
        review_text = imported.text,
        has_spoilers = imported.spoilers,
        first_scored_at = case when imported.score is not null then created_at end,
        first_reviewed_at = case when imported.text is not null then created_at end
      from json_to_recordset(${json})
        as imported(id uuid, score smallint, text text, spoilers boolean)
      where user_id = ${userId} and production_id = imported.id
        and (entry.score, review_text) is distinct from (imported.score, imported.text)`,
  );
}
