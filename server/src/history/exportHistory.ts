import {
  compareSeenDates,
  listShownVisits,
  sortVisits,
} from '@bambalina/core/diary/visits';
import {
  HISTORY_FIELDS,
  type HistoryField,
} from '@bambalina/core/history/options';
import type {Language, LocalizedText} from '@bambalina/core/text/language';
import {eq} from 'drizzle-orm';
import {selectCard} from '../catalogue/card';
import type {Database} from '../database/connection';
import {visitsJson} from '../diary/entry';
import {logEntries} from '../diary/tables';
import {writeCsv, type CsvValue} from '../spreadsheets/table/writeCsv';
import {getExportHeaders} from './file/columns';

const YES: LocalizedText = {en: 'yes', es: 'sí'};

/** Writes a row per visit, latest first. An entry's review is on its latest visit. */
export async function exportHistory(
  db: Database,
  userId: string,
  language: Language,
): Promise<string> {
  const entries = await db
    .select({
      card: selectCard(logEntries.productionId),
      score: logEntries.score,
      reviewText: logEntries.reviewText,
      hasSpoilers: logEntries.hasSpoilers,
      visits: visitsJson,
    })
    .from(logEntries)
    .where(eq(logEntries.userId, userId))
    .orderBy(logEntries.productionId);

  const rows = entries
    .flatMap(({card, score, reviewText, hasSpoilers, visits}) =>
      listShownVisits(card.id, sortVisits(visits)).map((visit, index) => ({
        title: card.title,
        version: card.versionLabel,
        venue: card.venue.name,
        date: visit.seenOn,
        score,
        review: index === 0 ? reviewText : null,
        spoilers: index === 0 && hasSpoilers ? YES[language] : null,
        note: visit.note,
        productionId: card.id,
      })),
    )
    .sort((left, right) => compareSeenDates(left.date, right.date));

  return writeCsv(
    [getExportHeaders(language, 10), ...rows].map(
      (row: Record<HistoryField, CsvValue>) =>
        HISTORY_FIELDS.map(field => row[field]),
    ),
  );
}
