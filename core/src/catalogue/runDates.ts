import type {RunDates} from './status';

/** Both dates are inclusive, and a null `lastDate` is open-ended. */
export function overlapsRun(
  {openingDate, closingDate}: RunDates,
  firstDate: string,
  lastDate: string | null,
): boolean {
  return (
    (closingDate === null || firstDate <= closingDate) &&
    (lastDate === null || lastDate >= openingDate)
  );
}

/** Returns the date of the run that is nearest to `date`. */
export function clampToRun(
  {openingDate, closingDate}: RunDates,
  date: string,
): string {
  if (date < openingDate) {
    return openingDate;
  }
  return closingDate !== null && date > closingDate ? closingDate : date;
}
