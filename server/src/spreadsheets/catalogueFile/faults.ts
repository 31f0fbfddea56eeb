import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import type {Language, LocalizedText} from '@bambalina/core/text/language';
import type {ColumnKey} from './columns';

export interface Fault {
  rowNumber: number;
  /** A known column's key, or any column's index. */
  column: ColumnKey | number;
  message: LocalizedText;
}

export type ReportFault = (
  row: {rowNumber: number},
  column: ColumnKey,
  message: LocalizedText,
) => void;

function listGenres(language: Language): string {
  return Object.values(GENRE_LABELS)
    .map(labels => labels[language])
    .join(', ');
}

export const faultMessages = {
  missingColumn: {
    en: 'The header row lacks this required column.',
    es: 'Falta esta columna obligatoria en el encabezado.',
  },
  repeatedColumn: {
    en: 'An earlier column holds the same thing. Remove or rename one of them.',
    es: 'Una columna anterior contiene lo mismo. Quitá una o cambiale el nombre.',
  },
  extraCell: {
    en: 'The row has more cells than the header. Put quotation marks around text that contains the separator.',
    es: 'La fila tiene más celdas que el encabezado. Poné entre comillas el texto que contenga el separador.',
  },
  required: {en: 'This can’t be blank.', es: 'No puede quedar en blanco.'},
  requiredForProduction: {
    en: 'A production needs a title and an opening date.',
    es: 'Una producción necesita título y fecha de estreno.',
  },
  formulaError: {
    en: 'A formula failed in this cell.',
    es: 'Falló una fórmula en esta celda.',
  },
  invalidMarket: {
    en: 'Use BUE, BWY, WE, Buenos Aires, Broadway or West End.',
    es: 'Usá BUE, BWY, WE, Buenos Aires, Broadway o West End.',
  },
  invalidGenres: {
    en: `Use these genres, separated by commas: ${listGenres('en')}.`,
    es: `Usá estos géneros, separados por comas: ${listGenres('es')}.`,
  },
  invalidNumber: {en: 'Enter only a number.', es: 'Ingresá solo un número.'},
  invalidDate: {
    en: 'Enter a real date, as in 2027-03-14.',
    es: 'Ingresá una fecha que exista, como 2027-03-14.',
  },
  mixedDateOrder: {
    en: 'Day and month are in the opposite order to the one used for this file.',
    es: 'El día y el mes están en el orden contrario al que se usa para este archivo.',
  },
  invalidSchedule: {
    en: 'Write weekdays, then times as 19:30, 09:30 or 7:30pm: “Tue-Sat 19:30; Wed, Sat 14:30”.',
    es: 'Escribí los días y después los horarios, como 20:30 o 09:30: “jue-sáb 20:30; dom 19:00”.',
  },
  invalidCredits: {
    en: 'Write each role with its names: “Director: A. Name; Cast: B. Name, C. Name”.',
    es: 'Escribí cada rol con sus nombres: “Dirección: A. Nombre; Elenco: B. Nombre, C. Nombre”.',
  },
  invalidId: {
    en: 'Keep the id as the export wrote it, or leave it blank.',
    es: 'Dejá el id como lo escribió la exportación, o dejalo en blanco.',
  },
  tooManyItems: {
    en: 'The cell lists too many items.',
    es: 'La celda tiene demasiados elementos.',
  },
  scheduleEndsBeforeStart: {
    en: 'The weekly repeat ends before it starts.',
    es: 'La repetición semanal termina antes de empezar.',
  },
  venueNameTaken: {
    en: 'Another venue in this market has this name.',
    es: 'Otro teatro de este circuito tiene ese nombre.',
  },
  venueMarketChanged: {
    en: 'The venue with this id is in another market. Change that in its form, or clear the id to add a new venue.',
    es: 'El teatro con este id está en otro circuito. Cambialo en su formulario, o borrá el id para agregar un teatro nuevo.',
  },
  severalStoredRuns: {
    en: 'These dates fit several stored runs of this title at this venue. Add the id from an export.',
    es: 'Estas fechas coinciden con varias temporadas guardadas de este título en este teatro. Agregá el id de una exportación.',
  },
  closesBeforeOpening: (openingDate: string, closingDate: string) => ({
    en: `The run would close (${closingDate}) before it opens (${openingDate}).`,
    es: `La temporada cerraría (${closingDate}) antes del estreno (${openingDate}).`,
  }),
  repeatedId: (rowNumber: number) => ({
    en: `Row ${rowNumber} has the same id. Clear the id of a copied row.`,
    es: `La fila ${rowNumber} tiene el mismo id. Borrá el id de la fila copiada.`,
  }),
  repeatedProduction: (rowNumber: number) => ({
    en: `Row ${rowNumber} has the same venue, title and opening date.`,
    es: `La fila ${rowNumber} tiene el mismo teatro, título y fecha de estreno.`,
  }),
  conflictingVenueValue: (rowNumber: number) => ({
    en: `Row ${rowNumber} gives this venue a different value.`,
    es: `La fila ${rowNumber} le da otro valor a este teatro.`,
  }),
  venueRenamed: (rowNumber: number) => ({
    en: `Row ${rowNumber} renames this venue. Use its new name here too.`,
    es: `La fila ${rowNumber} le cambia el nombre a este teatro. Usá el nombre nuevo acá también.`,
  }),
};
