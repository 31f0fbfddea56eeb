import type {ProductionDetail} from '@bambalina/core/catalogue/production';
import {addDaysToDate} from '@bambalina/core/time/localDate';
import {
  getLocalDate,
  getLocalDateTime,
  isLateNight,
} from '@bambalina/core/time/startTime';
import {html, type Markup} from '../html';
import type {Locale} from '../locale';

const MAX_DAY_COUNT = 5;

const STRINGS = {
  en: {
    heading: 'Next performances',
    empty: 'No dates have been announced.',
    opensOn: (date: string) => `Opens ${date}`,
    runsUntil: (date: string) => `Running until ${date}`,
    closedOn: (date: string) => `Closed on ${date}`,
    lateNight: (time: string, weekday: string) => `${time} (${weekday} night)`,
  },
  es: {
    heading: 'Próximas funciones',
    empty: 'No hay fechas anunciadas.',
    opensOn: (date: string) => `Estrena el ${date}`,
    runsUntil: (date: string) => `En cartel hasta el ${date}`,
    closedOn: (date: string) => `Estuvo en cartel hasta el ${date}`,
    lateNight: (time: string, weekday: string) =>
      `${time} (trasnoche del ${weekday})`,
  },
};

// Dates and times are already the venue's, so they are parsed and formatted as UTC.
function formatDate(
  localDate: string,
  {tag}: Locale,
  options: Intl.DateTimeFormatOptions = {dateStyle: 'long'},
): string {
  return new Date(localDate).toLocaleDateString(tag, {
    ...options,
    timeZone: 'UTC',
  });
}

function formatStartTime(startTime: string, locale: Locale): string {
  // CLDR gives es-AR a 12-hour clock, but Argentine listings use 24 hours.
  const hourCycle = locale.tag === 'es-AR' ? 'h23' : undefined;
  const time = new Date(`${getLocalDateTime(startTime)}Z`).toLocaleTimeString(
    locale.tag,
    {timeStyle: 'short', timeZone: 'UTC', hourCycle},
  );
  if (!isLateNight(startTime)) {
    return time;
  }
  const previousDate = addDaysToDate(getLocalDate(startTime), -1);
  const weekday = formatDate(previousDate, locale, {weekday: 'long'});
  return STRINGS[locale.language].lateNight(time, weekday);
}

/** Returns null for an open-ended run that has started. */
export function describeRun(
  {status, openingDate, closingDate}: ProductionDetail,
  locale: Locale,
): string | null {
  const {opensOn, runsUntil, closedOn} = STRINGS[locale.language];
  if (status === 'upcoming') {
    return opensOn(formatDate(openingDate, locale));
  }
  if (closingDate === null) {
    return null;
  }
  const date = formatDate(closingDate, locale);
  return status === 'closed' ? closedOn(date) : runsUntil(date);
}

function renderDay(date: string, startTimes: string[], locale: Locale): Markup {
  const label = formatDate(date, locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  const times = startTimes
    .filter(startTime => getLocalDate(startTime) === date)
    .map(startTime => {
      const text = formatStartTime(startTime, locale);
      return html`<time datetime="${startTime}">${text}</time>`;
    });
  return html`<li><strong>${label}</strong> ${times}</li>`;
}

export function renderPerformanceSection(
  startTimes: string[],
  locale: Locale,
): Markup {
  const {heading, empty} = STRINGS[locale.language];
  const days = [...new Set(startTimes.map(getLocalDate))]
    .slice(0, MAX_DAY_COUNT)
    .map(date => renderDay(date, startTimes, locale));
  return html`
    <section>
      <h2>${heading}</h2>
      ${
        days.length > 0
          ? html`<ul class="card performances">
              ${days}
            </ul>`
          : html`<p class="card">${empty}</p>`
      }
    </section>
  `;
}
