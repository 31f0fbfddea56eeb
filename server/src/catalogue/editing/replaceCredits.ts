import {splitIntoBatches} from '@bambalina/core/arrays/splitIntoBatches';
import type {Credit} from '@bambalina/core/catalogue/production';
import {foldText} from '@bambalina/core/text/foldText';
import {inArray} from 'drizzle-orm';
import {buildBulkInsert} from '../../database/bulkInsert';
import type {Database} from '../../database/connection';
import {credits} from '../tables';

/** Keeps a statement small enough that building it stalls no request. */
const BATCH_SIZE = 4000;

interface ProductionCredits {
  productionId: string;
  credits: Credit[];
}

export async function replaceCredits(
  tx: Database,
  replacements: ProductionCredits[],
): Promise<void> {
  const productionIds = replacements.map(({productionId}) => productionId);
  for (const batch of splitIntoBatches(productionIds, BATCH_SIZE)) {
    await tx.delete(credits).where(inArray(credits.productionId, batch));
  }

  const rows = replacements.flatMap(replacement =>
    replacement.credits.map(({role, name}, position) => ({
      productionId: replacement.productionId,
      position,
      role,
      name,
      foldedName: foldText(name),
    })),
  );
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    await tx.execute(buildBulkInsert(credits, batch));
  }
}
