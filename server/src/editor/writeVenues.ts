import type {VenueEdit, VenueFields} from '@bambalina/core/editor/fields';
import type {VenueRecord} from '@bambalina/core/editor/records';
import {foldText} from '@bambalina/core/text/foldText';
import {eq} from 'drizzle-orm';
import {loadAreaResolver} from '../catalogue/editing/areas';
import {applyMarketChange} from '../catalogue/editing/marketChange';
import {venues} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {mapConstraintErrors} from '../database/errors';
import {getOnlyRow} from '../database/rows';
import {runTransaction} from '../database/transaction';
import {editorErrors} from './errors';
import {getVenue} from './readVenues';
import {getNextRevision, requireRecord} from './recordChecks';

const rethrowDuplicateName = mapConstraintErrors({
  venues_market_name_unique: editorErrors.duplicateVenue,
});

async function deriveColumns(
  db: Database,
  {id, name, market, area}: VenueFields & {id?: string},
) {
  const resolveArea = await loadAreaResolver(db, id);
  return {
    foldedName: foldText(name),
    area: area ? resolveArea(market, area) : null,
  };
}

export async function createVenue(
  db: Database,
  fields: VenueFields,
): Promise<VenueRecord> {
  const rows = await db
    .insert(venues)
    .values({...fields, ...(await deriveColumns(db, fields))})
    .returning()
    .catch(rethrowDuplicateName);
  return {...getOnlyRow(rows), productionCount: 0};
}

export function updateVenue(
  {db, clock}: ServerContext,
  venueId: string,
  edit: VenueEdit,
): Promise<VenueRecord> {
  return runTransaction(db, async tx => {
    const isVenue = eq(venues.id, venueId);
    const venue = requireRecord(
      await tx.select().from(venues).where(isVenue).for('update'),
    );
    await tx
      .update(venues)
      .set({
        ...edit,
        ...(await deriveColumns(tx, {...venue, ...edit})),
        revision: getNextRevision(venue, edit.revision),
      })
      .where(isVenue)
      .catch(rethrowDuplicateName);
    if (edit.market && edit.market !== venue.market) {
      const change = {oldMarket: venue.market, newMarket: edit.market};
      await applyMarketChange(tx, venueId, change, clock.now());
    }
    return getVenue(tx, venueId);
  });
}

export async function deleteVenue(
  db: Database,
  venueId: string,
): Promise<void> {
  const deletedRows = await db
    .delete(venues)
    .where(eq(venues.id, venueId))
    .returning({id: venues.id})
    .catch(
      mapConstraintErrors({
        productions_venue_id_venues_id_fk: editorErrors.hasProductions,
      }),
    );
  requireRecord(deletedRows);
}
