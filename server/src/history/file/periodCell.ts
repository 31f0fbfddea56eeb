import {
  parseDateCell,
  type DateFormat,
} from '../../spreadsheets/table/dateCell';

function parseMonth(text: string, format: DateFormat): string | undefined {
  const firstDay = /^\d{4}/.test(text) ? `${text} 1` : `1 ${text}`;
  return parseDateCell(firstDay, {...format, order: 'day-first'})?.slice(0, 7);
}

/** Returns `YYYY-MM-DD`, `YYYY-MM` or `YYYY`, as precise as `text` is. Undefined if invalid. */
export function parsePeriodCell(
  text: string,
  format: DateFormat,
): string | undefined {
  if (/^(19|20)\d\d$/.test(text)) {
    return text;
  }
  const hasFullYear = /\b(19|20)\d\d\b/.test(text);
  return (
    parseDateCell(text, format) ??
    (hasFullYear ? parseMonth(text, format) : undefined)
  );
}

export function isFullDate(period: string): boolean {
  return period.length === 'YYYY-MM-DD'.length;
}
