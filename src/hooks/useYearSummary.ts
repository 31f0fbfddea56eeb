import {
  countUndatedVisits,
  getKnownHours,
  listVisitYears,
  summarizeYear,
  type YearSummary,
} from '@bambalina/core/statistics/yearSummary';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiary} from './useDiary';
import {useFormatter} from './useFormatter';

export function useVisitYears() {
  const diary = useDiary();
  return useMemo(() => {
    const records = [...diary.values()];
    return {
      years: listVisitYears(records),
      undatedVisitCount: countUndatedVisits(records),
    };
  }, [diary]);
}

export function useYearSummary(year: string): YearSummary {
  const diary = useDiary();
  return useMemo(() => summarizeYear([...diary.values()], year), [diary, year]);
}

/** The figures that the screen and the story card both show, formatted. */
export function useYearFigures(summary: YearSummary) {
  const {t} = useTranslation();
  const {formatNumber, formatDate} = useFormatter();
  const {year, productions, visitCount, monthlyVisitCounts} = summary;
  const hours = getKnownHours(summary);
  const hoursSuffix = summary.unknownRuntimeVisitCount > 0 ? '+' : '';
  return {
    totals: [
      {
        value: formatNumber(productions.length),
        label: t('year.shows', {count: productions.length}),
      },
      {
        value: formatNumber(visitCount),
        label: t('year.visits', {count: visitCount}),
      },
      {
        value: hours === null ? '—' : formatNumber(hours) + hoursSuffix,
        label: t('year.hours', {count: hours ?? 0}),
      },
    ],
    months: monthlyVisitCounts.map((count, index) => {
      const firstDay = `${year}-${String(index + 1).padStart(2, '0')}-01`;
      return {
        count,
        name: formatDate(firstDay, 'monthYear'),
        initial: formatDate(firstDay, 'monthNarrow'),
      };
    }),
  };
}
