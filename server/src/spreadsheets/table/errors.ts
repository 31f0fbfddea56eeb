import {defineError, HttpError} from '../../http/errors';

export const tableErrors = {
  tooManyRows: defineError(413, 'too_many_rows', {
    en: 'The file has more than 50,000 rows. Split it into smaller files.',
    es: 'El archivo tiene más de 50.000 filas. Dividilo en archivos más chicos.',
  }),
  workbookTooLarge: defineError(413, 'workbook_too_large', {
    en: 'The workbook is too large once unpacked. Save the table as “CSV UTF-8”.',
    es: 'El libro es demasiado grande al descomprimirlo. Guardá la tabla como “CSV UTF-8”.',
  }),
  notUtf8: defineError(400, 'not_utf8', {
    en: 'The file is neither UTF-8 text nor an .xlsx workbook. In your spreadsheet program, choose Save As, then “CSV UTF-8” or “.xlsx”.',
    es: 'El archivo no es texto UTF-8 ni un libro .xlsx. En tu programa de planillas, elegí Guardar como y después “CSV UTF-8” o “.xlsx”.',
  }),
  unreadableWorkbook: defineError(400, 'unreadable_workbook', {
    en: 'The file can’t be read as an .xlsx workbook. Save it again as “.xlsx” or “CSV UTF-8”.',
    es: 'El archivo no se puede leer como libro .xlsx. Volvé a guardarlo como “.xlsx” o “CSV UTF-8”.',
  }),
  emptyFile: defineError(400, 'empty_file', {
    en: 'The file is empty.',
    es: 'El archivo está vacío.',
  }),
  rowTooLarge: (rowNumber: number) =>
    new HttpError(400, 'row_too_large', {
      en: `Row ${rowNumber} has more than 1,024 columns, or a cell of more than 65,535 characters.`,
      es: `La fila ${rowNumber} tiene más de 1.024 columnas o una celda de más de 65.535 caracteres.`,
    }),
  unbalancedQuotes: (rowNumber: number) =>
    new HttpError(400, 'unbalanced_quotes', {
      en: `Row ${rowNumber} has a cell that starts with a quotation mark (") and doesn’t end with one.`,
      es: `La fila ${rowNumber} tiene una celda que empieza con comillas (") y no termina con ellas.`,
    }),
  severalSheets: (sheetNames: string[]) =>
    new HttpError(400, 'several_sheets', {
      en: `Several sheets hold a table (${sheetNames.join(', ')}). Put the rows on one sheet, or save each sheet as its own file.`,
      es: `Hay varias hojas con una tabla (${sheetNames.join(', ')}). Juntá las filas en una hoja o guardá cada hoja en su propio archivo.`,
    }),
};
