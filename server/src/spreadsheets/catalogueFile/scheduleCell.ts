import type {ScheduleSlot} from '@bambalina/core/catalogue/scheduleSlot';
import {localDateSchema} from '@bambalina/core/validation/scalars';
import {formatSlots, parseSlots} from './slots';

const MAX_PERIOD_COUNT = 200;
const PERIOD_PATTERN =
  /^(.*?)(?: (?:from|desde) (\S+))?(?: (?:until|hasta) (\S+))?$/is;

export interface SchedulePeriod {
  slots: ScheduleSlot[];
  /** Null means the production's opening date. */
  startsOn: string | null;
  endsOn: string | null;
}

function parsePeriod(text: string): SchedulePeriod | undefined {
  const [, slotsText = '', startsOn = null, endsOn = null] =
    PERIOD_PATTERN.exec(text.trim()) ?? [];
  const slots = parseSlots(slotsText);
  const hasValidDates = [startsOn, endsOn].every(
    date => date === null || localDateSchema.safeParse(date).success,
  );
  return slots && hasValidDates ? {slots, startsOn, endsOn} : undefined;
}

/** Parses `Sat 19:30 until 2027-02-28 | Sun 15:00 from 2027-03-01`. Undefined if invalid. */
export function parseScheduleCell(text: string): SchedulePeriod[] | undefined {
  const periods = text.split('|').map(parsePeriod);
  return periods.length <= MAX_PERIOD_COUNT &&
    periods.every(period => period !== undefined)
    ? periods
    : undefined;
}

/** Equal schedules give equal text, whatever the order of `periods`. */
export function formatScheduleCell(
  periods: SchedulePeriod[],
  openingDate: string,
): string {
  return periods
    .map(period => {
      const startsOn = period.startsOn ?? openingDate;
      const from = startsOn === openingDate ? '' : ` from ${startsOn}`;
      const until = period.endsOn === null ? '' : ` until ${period.endsOn}`;
      return {startsOn, text: formatSlots(period.slots) + from + until};
    })
    .sort(
      (first, second) =>
        first.startsOn.localeCompare(second.startsOn) ||
        first.text.localeCompare(second.text),
    )
    .map(({text}) => text)
    .join(' | ');
}
