import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {Language, LocalizedText} from '@bambalina/core/text/language';
import {getRuntimeMs} from '@bambalina/core/trips/interval';
import {and, eq, inArray, not} from 'drizzle-orm';
import createCalendar from 'ical-generator';
import {performances, productions, venues} from '../catalogue/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {tripErrors} from './errors';

const TICKETS_LABEL: LocalizedText = {en: 'Tickets', es: 'Entradas'};

const UNKNOWN_RUNTIME_NOTE: LocalizedText = {
  en: 'Running time unknown: 3 hours assumed.',
  es: 'Duración desconocida: calculamos 3 horas.',
};

function listEventRows(db: Database, performanceIds: string[]) {
  return db
    .select({
      id: performances.id,
      startsAt: performances.startsAt,
      productionId: productions.id,
      title: productions.title,
      versionLabel: productions.versionLabel,
      runtimeMin: productions.runtimeMin,
      ticketUrl: productions.ticketUrl,
      venueName: venues.name,
      address: venues.address,
    })
    .from(performances)
    .innerJoin(productions, eq(productions.id, performances.productionId))
    .innerJoin(venues, eq(venues.id, productions.venueId))
    .where(
      and(
        inArray(performances.id, performanceIds),
        not(performances.cancelled),
      ),
    )
    .orderBy(performances.startsAt, performances.id);
}

type EventRow = Awaited<ReturnType<typeof listEventRows>>[number];

function describeEvent(row: EventRow, language: Language): string {
  return [
    row.versionLabel,
    row.runtimeMin === null && UNKNOWN_RUNTIME_NOTE[language],
    row.ticketUrl && `${TICKETS_LABEL[language]}: ${row.ticketUrl}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Times are written in UTC, which no clock change makes ambiguous. */
export async function buildCalendarFile(
  {db, clock, settings}: ServerContext,
  performanceIds: string[],
  language: Language,
): Promise<string> {
  const rows = await listEventRows(db, performanceIds);
  if (rows.length < new Set(performanceIds).size) {
    throw tripErrors.performanceUnavailable();
  }
  const calendar = createCalendar({
    prodId: {company: 'Bambalina', product: 'Bambalina', language},
    events: rows.map(row => ({
      id: row.id,
      stamp: new Date(clock.now()),
      start: row.startsAt,
      end: new Date(row.startsAt.getTime() + getRuntimeMs(row.runtimeMin)),
      summary: row.title,
      location: [row.venueName, row.address].filter(Boolean).join(', '),
      description: describeEvent(row, language),
      url: settings.PUBLIC_URL + buildLinkPath('production', row.productionId),
    })),
  });
  // RFC 5545 ends every line with CRLF, and the library omits the last one.
  return `${calendar.toString()}\r\n`;
}
