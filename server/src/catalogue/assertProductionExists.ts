import {eq} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {catalogueErrors} from './errors';
import {productions} from './tables';

/** Tells a production's empty list from an unknown production. */
export async function assertProductionExists(
  db: Database,
  productionId: string,
): Promise<void> {
  if ((await db.$count(productions, eq(productions.id, productionId))) === 0) {
    throw catalogueErrors.productionNotFound();
  }
}
