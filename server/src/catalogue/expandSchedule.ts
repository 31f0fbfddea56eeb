import {MARKET_TIMEZONES, type Market} from '@bambalina/core/catalogue/markets';
import {
  HORIZON_DAY_COUNT,
  type ScheduleSlot,
} from '@bambalina/core/catalogue/scheduleSlot';
import type {RunDates} from '@bambalina/core/catalogue/status';
import {addDaysToDate, getWeekday} from '@bambalina/core/time/localDate';
import {getZonedDate, resolveLocalTime} from '../time/zonedTime';

interface ScheduleInRun extends RunDates {
  market: Market;
  slots: ScheduleSlot[];
  startsOn: string;
  endsOn: string | null;
}

/** Returns the start instants of a weekly repeat from `now` to 26 weeks ahead. */
export function expandSchedule(schedule: ScheduleInRun, now: number): number[] {
  const timezone = MARKET_TIMEZONES[schedule.market];
  const today = getZonedDate(now, timezone);
  const horizonDate = addDaysToDate(today, HORIZON_DAY_COUNT);
  const endDates = [horizonDate, schedule.endsOn, schedule.closingDate];
  const isInRange = (date: string) =>
    endDates.every(endDate => endDate === null || date <= endDate);
  const firstDate = [schedule.startsOn, schedule.openingDate].reduce(
    (latestDate, date) => (date > latestDate ? date : latestDate),
    today,
  );

  const instants: number[] = [];
  for (let date = firstDate; isInRange(date); date = addDaysToDate(date, 1)) {
    const weekday = getWeekday(date);
    for (const slot of schedule.slots) {
      const instant =
        slot.weekday === weekday
          ? resolveLocalTime(date, slot.time, timezone)
          : null;
      if (instant !== null && instant >= now) {
        instants.push(instant);
      }
    }
  }
  return instants;
}
