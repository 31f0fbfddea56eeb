const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;

/** Accepts a decimal point or comma, and no thousands separator. Undefined if invalid. */
export function parseNumberCell(text: string): number | undefined {
  const number = text.normalize('NFKC').replace('−', '-').replace(',', '.');
  return NUMBER_PATTERN.test(number) ? Number(number) : undefined;
}
