import type {Page} from '@bambalina/core/api/pagination';
import type {ProductionQuery} from '@bambalina/core/editor/queries';
import {
  ATTENTION_REASONS,
  type ProductionRecord,
} from '@bambalina/core/editor/records';
import {idSchema} from '@bambalina/core/validation/scalars';
import {and, eq, not, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import {cardJson, toCard} from '../catalogue/card';
import {getMarketDates, isCurrentProduction} from '../catalogue/marketDates';
import {creditsJson} from '../catalogue/productionDetail';
import {productions, venues, works} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {selectJsonObject} from '../database/json';
import {buildPage, decodeCursor} from '../http/cursor';
import {buildAttentionConditions} from './attention';
import {containsWords, foldedTextSchema, isSimilarName} from './nameFilters';
import {requireRecord} from './recordChecks';

const sortKeySchema = z.tuple([z.boolean(), foldedTextSchema, idSchema]);
const titleOrder = sql`${productions.foldedTitle}, ${productions.id}`;
const searchedText = sql`concat_ws(' ', ${productions.foldedTitle}, ${works.foldedTitle}, ${venues.foldedName})`;

function selectProductions(db: Database, now: number) {
  return db
    .select({
      card: cardJson,
      isCurrent: isCurrentProduction(getMarketDates(now)),
      foldedTitle: productions.foldedTitle,
      workId: productions.workId,
      venueId: productions.venueId,
      synopsis: productions.synopsis,
      ticketUrl: productions.ticketUrl,
      revision: productions.revision,
      credits: creditsJson,
      attention: selectJsonObject(buildAttentionConditions(now)),
    })
    .from(productions)
    .innerJoin(works, eq(works.id, productions.workId))
    .innerJoin(venues, eq(venues.id, productions.venueId));
}

type ProductionRow = Awaited<ReturnType<typeof selectProductions>>[number];

function toProductionRecord(
  {card, attention, ...fields}: ProductionRow,
  now: number,
): ProductionRecord {
  const marketDates = getMarketDates(now);
  return {
    ...toCard(card, marketDates),
    ...fields,
    attentionReasons: ATTENTION_REASONS.filter(reason => attention[reason]),
    venueToday: marketDates[card.venue.market],
  };
}

function isAfterCursor(
  isClosed: boolean,
  sortKey?: z.output<typeof sortKeySchema>,
): SQL | undefined {
  if (!sortKey) {
    return undefined;
  }
  const [isCursorClosed, foldedTitle, id] = sortKey;
  if (isClosed === isCursorClosed) {
    return sql`(${titleOrder}) > (${foldedTitle}, ${id})`;
  }
  return isClosed ? undefined : sql`false`;
}

/** Current productions, then closed ones, which are read only if the page has room. */
function selectPageIds(db: Database, query: ProductionQuery, now: number): SQL {
  const {market, workId, venueId, attention} = query;
  const rowLimit = query.limit + 1;
  const isCurrent = isCurrentProduction(getMarketDates(now));
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const matchesQuery = and(
    market && eq(venues.market, market),
    workId ? eq(productions.workId, workId) : undefined,
    venueId ? eq(productions.venueId, venueId) : undefined,
    attention && buildAttentionConditions(now)[attention],
    containsWords(searchedText, query.q),
    isSimilarName(productions.foldedTitle, query.similarTo),
  );
  const selectBranch = (isClosed: boolean) =>
    db
      .select({id: productions.id})
      .from(productions)
      .innerJoin(venues, eq(venues.id, productions.venueId))
      // A left join, which PostgreSQL skips when no condition reads `works`.
      .leftJoin(works, eq(works.id, productions.workId))
      .where(
        and(
          isClosed ? not(isCurrent) : isCurrent,
          isAfterCursor(isClosed, sortKey),
          matchesQuery,
        ),
      )
      .orderBy(titleOrder)
      .limit(rowLimit);
  return sql`${selectBranch(false)} union all ${selectBranch(true)} limit ${rowLimit}`;
}

export async function listProductions(
  db: Database,
  query: ProductionQuery,
  now: number,
): Promise<Page<ProductionRecord>> {
  const rows = await selectProductions(db, now)
    .where(
      sql`${productions.id} = any(array(${selectPageIds(db, query, now)}))`,
    )
    .orderBy(({isCurrent}) => [not(isCurrent), titleOrder]);
  return buildPage(rows, {
    limit: query.limit,
    getSortKey: row => [!row.isCurrent, row.foldedTitle, row.card.id],
    toItem: row => toProductionRecord(row, now),
  });
}

export async function getProduction(
  db: Database,
  productionId: string,
  now: number,
): Promise<ProductionRecord> {
  const rows = await selectProductions(db, now).where(
    eq(productions.id, productionId),
  );
  return toProductionRecord(requireRecord(rows), now);
}
