import type {
  AmbiguousDate,
  DateOrder,
} from '@bambalina/core/spreadsheets/dateOrder';
import {parseDateCell} from './dateCell';
import {iterateInSlices} from './iterateInSlices';

/**
 * Returns the order shown by the cells that are a date in one order only, such
 * as 14/06/2008. If they disagree, the majority wins and the others fail to parse.
 * If there are none and the order matters, returns a cell to ask the user about.
 */
export async function detectDateOrder(
  dateCells: Iterable<string>,
  latestYear: number,
): Promise<DateOrder | AmbiguousDate> {
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let ambiguousDate: AmbiguousDate | undefined;

  for await (const text of iterateInSlices(new Set(dateCells))) {
    const dayFirst = parseDateCell(text, {order: 'day-first', latestYear});
    const monthFirst = parseDateCell(text, {order: 'month-first', latestYear});
    if (dayFirst === monthFirst) {
      continue;
    }
    if (!monthFirst) {
      dayFirstCount++;
    } else if (!dayFirst) {
      monthFirstCount++;
    } else {
      ambiguousDate ??= {
        text,
        dates: {'day-first': dayFirst, 'month-first': monthFirst},
      };
    }
  }

  if (ambiguousDate && dayFirstCount + monthFirstCount === 0) {
    return ambiguousDate;
  }
  return monthFirstCount > dayFirstCount ? 'month-first' : 'day-first';
}
