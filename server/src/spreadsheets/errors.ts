import type {AmbiguousDate} from '@bambalina/core/spreadsheets/dateOrder';
import type {
  ImportFault,
  ImportReport,
} from '@bambalina/core/spreadsheets/importReport';
import type {Language} from '@bambalina/core/text/language';
import {defineError, HttpError} from '../http/errors';

function describeFault(
  {row, column, message}: ImportFault,
  language: Language,
): string {
  const location = {
    en: `Row ${row}, column ${column}`,
    es: `Fila ${row}, columna ${column}`,
  };
  return `${location[language]}: ${message}`;
}

export const importErrors = {
  catalogueChanged: defineError(409, 'catalogue_changed', {
    en: 'Someone edited the catalogue during the import, so nothing was imported. Try again.',
    es: 'Alguien editó el catálogo durante la importación, así que no se importó nada. Probá de nuevo.',
  }),
  ambiguousDates: ({text, dates}: AmbiguousDate) =>
    new HttpError(400, 'ambiguous_dates', {
      en: `“${text}” can be ${dates['day-first']} or ${dates['month-first']}. Set dateOrder to day-first or month-first.`,
      es: `“${text}” puede ser ${dates['day-first']} o ${dates['month-first']}. Indicá day-first o month-first en dateOrder.`,
    }),
  invalidRows({faults, faultCount}: ImportReport) {
    const listFaults = (language: Language) =>
      faults.map(fault => describeFault(fault, language)).join('\n');
    return new HttpError(400, 'invalid_rows', {
      en: `Nothing was imported. Faults: ${faultCount}.\n${listFaults('en')}`,
      es: `No se importó nada. Errores: ${faultCount}.\n${listFaults('es')}`,
    });
  },
};
