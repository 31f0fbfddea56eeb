import {foldText} from '@bambalina/core/text/foldText';
import {randomUUID} from 'node:crypto';
import {loadAreaResolver} from '../../catalogue/editing/areas';
import {venues} from '../../catalogue/tables';
import type {Database} from '../../database/connection';
import {faultMessages, type ReportFault} from '../catalogueFile/faults';
import type {CatalogueRow} from '../catalogueFile/rowSchema';
import type {VenueValues} from '../storedCatalogue';
import {toPlannedRecords, type Draft} from './plan';

const DETAIL_COLUMNS = ['area', 'address', 'lat', 'lng'] as const;
const NEW_VENUE_DEFAULTS = {
  revision: 0,
  area: null,
  address: null,
  lat: null,
  lng: null,
};

type DetailColumn = (typeof DETAIL_COLUMNS)[number];

interface VenueDraft extends Draft<VenueValues> {
  /** The number of the row that set each detail. */
  sourceRowNumbers: Partial<Record<DetailColumn, number>>;
}

function getVenueKey({
  market,
  foldedName,
}: Pick<VenueValues, 'market' | 'foldedName'>): string {
  return `${market} ${foldedName}`;
}

function foldDetail(value: string | number | null) {
  return typeof value === 'string' ? foldText(value) : value;
}

export async function createVenuePlanner(
  db: Database,
  reportFault: ReportFault,
) {
  const resolveArea = await loadAreaResolver(db);
  const storedVenues = await db.select().from(venues);
  const storedById = new Map(storedVenues.map(venue => [venue.id, venue]));
  const storedByKey = new Map(
    storedVenues.map(venue => [getVenueKey(venue), venue]),
  );
  const draftsByKey = new Map<string, VenueDraft>();
  const rowNumbersById = new Map<string, number>();

  /** Call it for every venue row before `planVenue`, so that new names are known. */
  function planRename(row: CatalogueRow): void {
    const stored = storedById.get(row.id ?? '');
    if (!stored) {
      return;
    }
    const {rowNumber} = row;
    const values = {
      ...stored,
      name: row.venue,
      foldedName: foldText(row.venue),
    };
    const key = getVenueKey(values);
    const nameOwner = draftsByKey.get(key)?.stored ?? storedByKey.get(key);
    const earlierRowNumber = rowNumbersById.get(stored.id);
    if (earlierRowNumber) {
      reportFault(row, 'id', faultMessages.repeatedId(earlierRowNumber));
    } else if (stored.market !== row.market) {
      reportFault(row, 'market', faultMessages.venueMarketChanged);
    } else if (nameOwner && nameOwner !== stored) {
      reportFault(row, 'venue', faultMessages.venueNameTaken);
    } else {
      rowNumbersById.set(stored.id, rowNumber);
      draftsByKey.set(key, {rowNumber, stored, values, sourceRowNumbers: {}});
    }
  }

  function getDraft(row: CatalogueRow): VenueDraft {
    const {rowNumber, market, venue: name} = row;
    const foldedName = foldText(name);
    const key = getVenueKey({market, foldedName});
    const existingDraft = draftsByKey.get(key);
    if (existingDraft) {
      return existingDraft;
    }
    const stored = storedByKey.get(key);
    const values = stored
      ? {...stored}
      : {...NEW_VENUE_DEFAULTS, id: randomUUID(), market, name, foldedName};
    const draft = {rowNumber, stored, values, sourceRowNumbers: {}};
    const renamingRowNumber = rowNumbersById.get(values.id);
    if (renamingRowNumber) {
      reportFault(row, 'venue', faultMessages.venueRenamed(renamingRowNumber));
    } else {
      draftsByKey.set(key, draft);
    }
    return draft;
  }

  /** Returns the venue of `row`, with the row's details applied. */
  function planVenue(row: CatalogueRow): VenueValues {
    const {values, sourceRowNumbers} = getDraft(row);
    const details = {
      ...row,
      area: row.area && resolveArea(row.market, row.area),
    };
    for (const column of DETAIL_COLUMNS) {
      const value = details[column];
      const sourceRowNumber = sourceRowNumbers[column];
      if (value === undefined) {
        continue;
      }
      if (!sourceRowNumber) {
        Object.assign(values, {[column]: value});
        sourceRowNumbers[column] = row.rowNumber;
      } else if (foldDetail(value) !== foldDetail(values[column])) {
        reportFault(
          row,
          column,
          faultMessages.conflictingVenueValue(sourceRowNumber),
        );
      }
    }
    return values;
  }

  function listPlannedVenues() {
    return toPlannedRecords(
      draftsByKey.values(),
      ({name, area, address, lat, lng}: VenueValues) => ({
        venue: name,
        area,
        address,
        lat,
        lng,
      }),
    );
  }

  return {planRename, planVenue, listPlannedVenues};
}
