import type {ListingResult} from '@bambalina/core/catalogue/listingSort';
import {RELATIVE_DAYS} from '@bambalina/core/catalogue/dayFilter';
import {countDaysBetween} from '@bambalina/core/time/localDate';
import {
  getLocalDate,
  getLocalTime,
  isLateNight,
} from '@bambalina/core/time/startTime';
import {useTranslation} from 'react-i18next';
import {useFormatter} from './useFormatter';

/** Returns a function that gives "Today 19:30", "Sat 19:30" or "Opens 3 Feb". */
export function useDescribeNextPerformance() {
  const {t} = useTranslation();
  const {formatDate, formatStartTime, formatTime} = useFormatter();

  function describeWithinWeek(startTime: string, today: string): string | null {
    const dayCount = countDaysBetween(today, getLocalDate(startTime));
    const relativeDay = RELATIVE_DAYS[dayCount];
    if (relativeDay && !isLateNight(startTime)) {
      return `${t(`listings.days.${relativeDay}`)} ${formatTime(getLocalTime(startTime))}`;
    }
    return dayCount < 7 ? formatStartTime(startTime, 'weekdayShort') : null;
  }

  return (
    {production, nextStartTime}: ListingResult,
    today: string,
  ): string => {
    const description =
      nextStartTime && describeWithinWeek(nextStartTime, today);
    if (description) {
      return description;
    }
    if (production.openingDate > today) {
      return t('listings.opens', {
        date: formatDate(production.openingDate, 'dayMonth'),
      });
    }
    return nextStartTime
      ? formatStartTime(nextStartTime, 'weekdayDayMonth')
      : t('listings.noDates');
  };
}
