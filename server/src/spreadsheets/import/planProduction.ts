import {getYear} from '@bambalina/core/time/localDate';
import {randomUUID} from 'node:crypto';
import {formatCreditsCell} from '../catalogueFile/creditsCell';
import {faultMessages, type ReportFault} from '../catalogueFile/faults';
import type {ProductionRow} from '../catalogueFile/rowSchema';
import {formatScheduleCell} from '../catalogueFile/scheduleCell';
import type {ProductionValues} from '../storedCatalogue';
import type {RowAtVenue} from './matchProductions';
import {toPlannedRecord, type PlannedProduction} from './plan';

interface MatchedRow extends RowAtVenue {
  stored: ProductionValues | undefined;
  workId: string;
}

/** An empty cell keeps the stored value. Defaults apply only to a new production. */
function mergeRow({row, venue, stored, workId}: MatchedRow): ProductionValues {
  return {
    id: stored?.id ?? row.id ?? randomUUID(),
    revision: stored?.revision ?? 0,
    venueId: venue.id,
    market: venue.market,
    workId,
    title: stored && stored.id !== row.id ? stored.title : row.title,
    versionLabel:
      row.versionLabel ?? stored?.versionLabel ?? getYear(row.openingDate),
    openingDate: row.openingDate,
    closingDate: row.closingDate ?? stored?.closingDate ?? null,
    synopsis: row.synopsis ?? stored?.synopsis ?? null,
    runtimeMin: row.runtimeMin ?? stored?.runtimeMin ?? null,
    ticketUrl: row.ticketUrl ?? stored?.ticketUrl ?? null,
    credits: row.credits ?? stored?.credits ?? [],
    schedule: row.schedule ?? stored?.schedule ?? [],
  };
}

function reportInvalidDates(
  row: ProductionRow,
  {openingDate, closingDate}: ProductionValues,
  reportFault: ReportFault,
): void {
  if (closingDate && closingDate < openingDate) {
    reportFault(
      row,
      row.closingDate ? 'closingDate' : 'openingDate',
      faultMessages.closesBeforeOpening(openingDate, closingDate),
    );
  }
  if (
    row.schedule?.some(
      ({startsOn, endsOn}) => endsOn && endsOn < (startsOn ?? openingDate),
    )
  ) {
    reportFault(row, 'schedule', faultMessages.scheduleEndsBeforeStart);
  }
}

export function planProduction(
  matchedRow: MatchedRow,
  reportFault: ReportFault,
): PlannedProduction {
  const {row, stored} = matchedRow;
  const values = mergeRow(matchedRow);
  reportInvalidDates(row, values, reportFault);
  return toPlannedRecord(
    {rowNumber: row.rowNumber, stored, values},
    production => ({
      venue: production.venueId,
      title: production.title,
      work: production.workId,
      versionLabel: production.versionLabel,
      openingDate: production.openingDate,
      closingDate: production.closingDate,
      schedule: formatScheduleCell(production.schedule, values.openingDate),
      credits: formatCreditsCell(production.credits),
      synopsis: production.synopsis,
      runtimeMin: production.runtimeMin,
      ticketUrl: production.ticketUrl,
    }),
  );
}
