// An apostrophe makes a spreadsheet program treat a cell as text. Text that
// already has one before a formula character gets another, so it reads back whole.
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@\t\r])/;
const FORMULA_ERROR_PATTERN =
  /^(#N\/[AD]|Err:5\d\d|#[¡¿]?(REF|VALUE|VALOR|NAME|NOMBRE|NUM|DIV\/0|NULL|NULO|SPILL|DESBORDAMIENTO|CALC|ERROR)[!?])$/;

/** True for the text that a failed formula leaves in its cell, such as #REF!. */
export function isFormulaError(text: string): boolean {
  return FORMULA_ERROR_PATTERN.test(text);
}

export function unescapeFormula(text: string): string {
  return text.replace(FORMULA_ESCAPE_PATTERN, '');
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Removes the differences that are invisible in a spreadsheet. */
export function normalizeCellText(text: string): string {
  return normalizeLineEndings(text)
    .replace(/[\u00a0\u202f]/g, ' ')
    .normalize('NFC')
    .trim();
}

/** Shortens a cell for a message or a preview, without splitting a code point. */
export function truncateCellText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '')}…`
    : text;
}
