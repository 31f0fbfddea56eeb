import {
  normalizeSlots,
  scheduleSlotsSchema,
  type ScheduleSlot,
} from '@bambalina/core/catalogue/scheduleSlot';
import {
  flattenWeeklyTimes,
  groupSlotsByTime,
  type WeeklyTime,
} from '@bambalina/core/catalogue/weeklyTimes';
import {foldText} from '@bambalina/core/text/foldText';
import {WEEKDAYS_BY_NAME} from '../table/calendarNames';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const FILLER_WORDS = new Set(['', 'and', 'at', 'y', 'de']);
const TIME_PATTERN = /^(\d{1,2})(?:[:.]([0-5]\d))?(am|pm|hs?)?\.?$/;

function splitTokens(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replaceAll(' a las ', ' ')
    .replace(/ ?[-–—] ?| (to|a) /g, '-')
    .replace(/ (am|pm|hs?)\b/g, '$1')
    .split(/[ ,;&/]/)
    .filter(token => !FILLER_WORDS.has(token));
}

function parseTime(token: string): string | undefined {
  const [, digits = '', minutes, suffix] = TIME_PATTERN.exec(token) ?? [];
  let hour = Number(digits);
  if (suffix === 'am' || suffix === 'pm') {
    if (hour < 1 || hour > 12) {
      return undefined;
    }
    hour = (hour % 12) + (suffix === 'pm' ? 12 : 0);
  }
  // A bare "7:30" is as likely to mean the evening as the morning.
  const isAmbiguous = !suffix && (!minutes || /^[1-9]$/.test(digits));
  return isAmbiguous || hour > 23
    ? undefined
    : `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
}

/** Parses one weekday, or a range, which can wrap as in `fri-mon`. */
function parseWeekdays(token: string): number[] | undefined {
  const bounds = token
    .split('-')
    .map(name => WEEKDAYS_BY_NAME.get(foldText(name)));
  const first = bounds[0];
  const last = bounds.at(-1);
  if (!first || !last || bounds.length > 2) {
    return undefined;
  }
  const length = ((last - first + 7) % 7) + 1;
  return Array.from({length}, (_, offset) => ((first - 1 + offset) % 7) + 1);
}

/** Parses `Tue-Sat 19:30; Wed, Sat 14:30`. Undefined if any part is unreadable. */
export function parseSlots(text: string): ScheduleSlot[] | undefined {
  const weeklyTimes: WeeklyTime[] = [];
  let weekdays: number[] = [];
  let isAfterTime = false;
  for (const token of splitTokens(text)) {
    const time = parseTime(token);
    const moreWeekdays = parseWeekdays(token);
    if (time && weekdays.length > 0) {
      weeklyTimes.push({time, weekdays});
    } else if (moreWeekdays) {
      weekdays = isAfterTime
        ? moreWeekdays
        : [...new Set([...weekdays, ...moreWeekdays])];
    } else {
      return undefined;
    }
    isAfterTime = time !== undefined;
  }
  const slots = flattenWeeklyTimes(weeklyTimes);
  return isAfterTime ? scheduleSlotsSchema.safeParse(slots).data : undefined;
}

/** `weekdays` is ascending. Three or more consecutive days become a range. */
function formatWeekdays(weekdays: number[]): string {
  const ranges: string[] = [];
  for (const first of weekdays) {
    if (!weekdays.includes(first - 1)) {
      let last = first;
      while (weekdays.includes(last + 1)) {
        last++;
      }
      const labels = WEEKDAY_LABELS.slice(first - 1, last);
      ranges.push(
        labels.length > 2 ? `${labels[0]}-${labels.at(-1)}` : labels.join(', '),
      );
    }
  }
  return ranges.join(', ');
}

/** Equal sets of slots give equal text. */
export function formatSlots(slots: ScheduleSlot[]): string {
  return groupSlotsByTime(normalizeSlots(slots))
    .map(({time, weekdays}) => `${formatWeekdays(weekdays)} ${time}`)
    .join('; ');
}
