import type {Market} from '@bambalina/core/catalogue/markets';
import {getProductionStatus} from '@bambalina/core/catalogue/status';
import type {
  ProductionEdit,
  ProductionFields,
} from '@bambalina/core/editor/fields';
import type {DryRunQuery, Removals} from '@bambalina/core/editor/queries';
import type {ProductionRecord} from '@bambalina/core/editor/records';
import {IMAGE_PATH_PREFIX} from '@bambalina/core/images/imageUrl';
import {foldText} from '@bambalina/core/text/foldText';
import {getYear} from '@bambalina/core/time/localDate';
import {eq} from 'drizzle-orm';
import {rezonePerformances} from '../catalogue/editing/marketChange';
import {replaceCredits} from '../catalogue/editing/replaceCredits';
import {applyRunDates, moveScheduleStarts} from '../catalogue/editing/runDates';
import {getMarketDates} from '../catalogue/marketDates';
import {productions, works} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {editorErrors} from './errors';
import {lockProduction, lockVenueMarket} from './lockProduction';
import {getProduction} from './readProductions';
import {getNextRevision, requireRecord} from './recordChecks';
import {trackRemovals} from './trackRemovals';

const rethrowInvalidColumns = mapConstraintErrors({
  productions_run_order: editorErrors.closesBeforeOpening,
  productions_work_id_works_id_fk: editorErrors.unknownWork,
  productions_poster_image_id_images_id_fk: editorErrors.unknownPoster,
});

async function getWorkTitle(tx: Database, workId: string): Promise<string> {
  const [work] = await tx.select().from(works).where(eq(works.id, workId));
  if (!work) {
    throw editorErrors.unknownWork();
  }
  return work.title;
}

/** An undefined column keeps its stored value. */
async function buildColumns(
  tx: Database,
  fields: ProductionFields,
  market: Market,
  now: number,
) {
  const {workId, venueId, openingDate, closingDate = null, posterUrl} = fields;
  const title = fields.title ?? (await getWorkTitle(tx, workId));
  const today = getMarketDates(now)[market];
  return {
    workId,
    venueId,
    title,
    foldedTitle: foldText(title),
    versionLabel: fields.versionLabel ?? getYear(openingDate),
    openingDate,
    closingDate,
    status: getProductionStatus({openingDate, closingDate}, today),
    synopsis: fields.synopsis,
    runtimeMin: fields.runtimeMin,
    ticketUrl: fields.ticketUrl,
    posterImageId: posterUrl && posterUrl.slice(IMAGE_PATH_PREFIX.length),
  };
}

export function createProduction(
  {db, clock}: ServerContext,
  fields: ProductionFields,
): Promise<ProductionRecord> {
  return runTransaction(db, async tx => {
    const market = await lockVenueMarket(tx, fields.venueId);
    const rows = await tx
      .insert(productions)
      .values(await buildColumns(tx, fields, market, clock.now()))
      .returning({id: productions.id})
      .catch(rethrowInvalidColumns);
    const productionId = getOnlyRow(rows).id;
    await replaceCredits(tx, [{productionId, credits: fields.credits ?? []}]);
    return getProduction(tx, productionId, clock.now());
  });
}

export function updateProduction(
  {db, clock}: ServerContext,
  productionId: string,
  edit: ProductionEdit,
  options: DryRunQuery,
): Promise<ProductionRecord & Removals> {
  return runTransaction(db, async tx => {
    const now = clock.now();
    const production = await lockProduction(tx, productionId);
    const revision = getNextRevision(production, edit.revision);
    const fields = {...production, ...edit};
    const oldMarket = production.market;
    const newMarket = await lockVenueMarket(tx, fields.venueId);
    const columns = await buildColumns(tx, fields, newMarket, now);

    return trackRemovals(tx, production, options, async () => {
      await tx
        .update(productions)
        .set({...columns, revision})
        .where(eq(productions.id, productionId))
        .catch(rethrowInvalidColumns);
      if (edit.credits) {
        await replaceCredits(tx, [{productionId, credits: edit.credits}]);
      }
      if (newMarket !== oldMarket) {
        await rezonePerformances(tx, productionId, {oldMarket, newMarket});
      }
      await moveScheduleStarts(tx, productionId, {
        oldDate: production.openingDate,
        newDate: fields.openingDate,
      });
      await applyRunDates(tx, [productionId], now);
      return getProduction(tx, productionId, now);
    });
  });
}

export async function deleteProduction(
  db: Database,
  productionId: string,
): Promise<void> {
  const deletedRows = await db
    .delete(productions)
    .where(eq(productions.id, productionId))
    .returning({id: productions.id})
    .catch(
      mapConstraintErrors({
        log_entries_production_id_productions_id_fk:
          editorErrors.productionInUse,
        watchlist_items_production_id_productions_id_fk:
          editorErrors.productionInUse,
      }),
    );
  requireRecord(deletedRows);
}
