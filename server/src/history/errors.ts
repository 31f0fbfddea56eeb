import {defineError, HttpError} from '../http/errors';

export const historyErrors = {
  missingTitleColumn: defineError(400, 'missing_title_column', {
    en: 'Choose the column that holds the titles.',
    es: 'Elegí la columna que tiene los títulos.',
  }),
  invalidChoice: (rowNumber: number) =>
    new HttpError(400, 'invalid_choice', {
      en: `The production chosen for row ${rowNumber} isn’t a version of that show. Choose again.`,
      es: `La producción elegida para la fila ${rowNumber} no es una versión de esa obra. Elegí de nuevo.`,
    }),
};
