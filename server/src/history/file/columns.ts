import {
  SCORE_SCALES,
  type ColumnMapping,
  type HistoryField,
  type ScoreScale,
} from '@bambalina/core/history/options';
import type {Language} from '@bambalina/core/text/language';
import {
  createHeaderMatcher,
  type ColumnHeaders,
} from '../../spreadsheets/table/header';
import type {Table} from '../../spreadsheets/table/readTable';

function splitNames(...nameLists: string[]): string[] {
  return nameLists.flatMap(names => names.split(', '));
}

const SCORE_NAMES = splitNames(
  'score, my score, rating, my rating, your rating, stars, star rating, mark, marks',
  'puntaje, mi puntaje, puntuación, puntos, calificación, valoración, estrellas',
);

/** As in "Score /10", "Rating (1-5)" and "Puntaje sobre 100". */
const SCALE_SUFFIXES = SCORE_SCALES.flatMap(scale =>
  ['', '0', '1', '1 to', '1 a', '1 al', 'out of', 'sobre', 'de'].map(
    words => `${words} ${scale}`,
  ),
);

export const COLUMN_HEADERS: ColumnHeaders<HistoryField> = {
  title: splitNames(
    'title, show, shows, show name, show title, play, production',
    'título, obra, obras, nombre de la obra, espectáculo, producción',
  ),
  version: ['version'],
  venue: splitNames(
    'venue, venue name, theatre, theatre name, theater, theater name',
    'teatro, sala',
  ),
  date: splitNames(
    'date, date seen, seen on, date attended, date watched, watched date, performance date',
    'fecha, fecha de función, fecha de la función, fecha vista, vista el',
  ),
  score: SCORE_NAMES.flatMap(name => [
    name,
    ...SCALE_SUFFIXES.map(suffix => `${name} ${suffix}`),
  ]),
  review: splitNames(
    'review, reviews, my review, review text',
    'reseña, reseñas, mi reseña, crítica',
  ),
  spoilers: splitNames('spoilers, spoiler, has spoilers, contains spoilers'),
  note: splitNames(
    'notes, note, my notes, private note, private notes, comment, comments, thoughts, remarks',
    'notas, nota privada, notas privadas, comentario, comentarios, observaciones, opinión',
  ),
  productionId: ['bambalina id'],
};

/** These name a field only in a file that has no better column for it. */
const matchFallbackHeader = createHeaderMatcher({
  title: splitNames('name, musical, event, nombre'),
  venue: splitNames('where, location, place, dónde, lugar'),
  date: splitNames('when, seen, year, cuándo, año'),
  score: ['nota'],
});

export function detectMapping({columns}: Table<HistoryField>): ColumnMapping {
  const mapping: ColumnMapping = {};
  const fallbackColumns = columns.map(({index, header}) => ({
    index,
    key: matchFallbackHeader(header),
  }));
  for (const {index, key} of [...columns, ...fallbackColumns]) {
    if (key) {
      mapping[key] ??= index;
    }
  }
  return mapping;
}

/** The score's header names its scale, or low scores would read back as stars. */
export function getExportHeaders(
  language: Language,
  scale: ScoreScale,
): Record<HistoryField, string> {
  const sharedHeaders = {spoilers: 'Spoilers', productionId: 'Bambalina ID'};
  return {
    en: {
      ...sharedHeaders,
      title: 'Title',
      version: 'Version',
      venue: 'Venue',
      date: 'Date',
      score: `Score out of ${scale}`,
      review: 'Review',
      note: 'Private note',
    },
    es: {
      ...sharedHeaders,
      title: 'Título',
      version: 'Versión',
      venue: 'Teatro',
      date: 'Fecha',
      score: `Puntaje sobre ${scale}`,
      review: 'Reseña',
      note: 'Nota privada',
    },
  }[language];
}
