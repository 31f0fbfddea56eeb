import {formatMarketTime} from '@bambalina/core/time/marketTime';
import {getMonth} from '@bambalina/core/time/month';
import {getLocalDate} from '@bambalina/core/time/startTime';
import {useState} from 'react';
import {useNow} from '../../hooks/useNow';
import {useMonthStartTimes} from '../../hooks/useProduction';
import type {UpcomingPerformances} from '../../services/cachedCards';

/** Until the user chooses, the month and the date are the next performance's. */
export function useCalendar(
  productionId: string,
  upcoming: UpcomingPerformances,
) {
  const [selection, setSelection] = useState<{month?: string; date?: string}>(
    {},
  );
  const marketTime = formatMarketTime(useNow(), upcoming.utcOffsets);
  const findNextDate = (startTimes: string[]) =>
    startTimes
      .filter(startTime => startTime >= marketTime)
      .map(getLocalDate)[0];

  const month =
    selection.month ??
    getMonth(findNextDate(upcoming.startTimes) ?? marketTime);
  const query = useMonthStartTimes(productionId, month);
  const startTimes =
    query.data ??
    upcoming.startTimes.filter(startTime => getMonth(startTime) === month);
  return {
    query,
    marketTime,
    month,
    startTimes,
    selectedDate: selection.date ?? findNextDate(startTimes),
    selectMonth: (newMonth: string) => setSelection({month: newMonth}),
    selectDate: (date: string) => setSelection({month, date}),
  };
}
