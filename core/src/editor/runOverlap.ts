import type {RunDates} from '../catalogue/status';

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
