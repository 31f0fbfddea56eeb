import type {Market} from '@bambalina/core/catalogue/markets';
import {eq} from 'drizzle-orm';
import {venues} from '../catalogue/tables';
import type {Database} from '../database/connection';
import {
  COLUMN_KEYS,
  getDefaultHeader,
  type ColumnKey,
} from './catalogueFile/columns';
import {formatCreditsCell} from './catalogueFile/creditsCell';
import {formatScheduleCell} from './catalogueFile/scheduleCell';
import {loadProductions} from './storedCatalogue';
import {writeCsv, type CsvValue} from './table/writeCsv';

function toCsvRow(values: Partial<Record<ColumnKey, CsvValue>>): CsvValue[] {
  return COLUMN_KEYS.map(key => values[key]);
}

/**
 * Writes a row per venue, then a row per production. Only venue rows hold venue
 * details, so that moving a production cannot overwrite another venue's address.
 */
export async function exportCatalogue(
  db: Database,
  market: Market,
): Promise<string> {
  const isInMarket = eq(venues.market, market);
  const [venueRows, productionRows] = await Promise.all([
    db.select().from(venues).where(isInMarket).orderBy(venues.foldedName),
    loadProductions(db, isInMarket),
  ]);

  function* generateRows(): Generator<CsvValue[]> {
    yield COLUMN_KEYS.map(getDefaultHeader);
    for (const venue of venueRows) {
      yield toCsvRow({...venue, venue: venue.name});
    }
    for (const {production, work, venueName} of productionRows) {
      yield toCsvRow({
        ...production,
        venue: venueName,
        work: work.title,
        genres: work.genres.join(', '),
        schedule: formatScheduleCell(
          production.schedule,
          production.openingDate,
        ),
        credits: formatCreditsCell(production.credits),
      });
    }
  }

  return writeCsv(generateRows());
}
