import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {useYearFigures, useYearSummary} from '../../hooks/useYearSummary';
import {useAppNavigation} from '../../navigation/routes';
import {colors} from '../../styles/theme';
import {BarList} from './BarList';
import {BestOfYear} from './BestOfYear';
import {ColumnChart} from './ColumnChart';
import {YearOverview} from './YearOverview';

export function YearReport({year}: {year: string}) {
  const {t} = useTranslation();
  const {language} = useServices();
  const {formatAverage} = useFormatter();
  const navigation = useAppNavigation();
  const summary = useYearSummary(year);
  const {totals, months} = useYearFigures(summary);
  return (
    <>
      <YearOverview summary={summary} totals={totals} />
      <ColumnChart
        title={t('year.months')}
        color={colors.rose}
        columns={months.map(({name, initial, count}) => ({
          count,
          label: initial,
          description: t('year.visitCount', {name, count}),
        }))}
      />
      {summary.averageScore !== null && (
        <>
          <BestOfYear visits={summary.topRated} />
          <ColumnChart
            title={t('year.scores')}
            note={t('year.average', {
              average: formatAverage(summary.averageScore),
            })}
            color={colors.amber}
            columns={summary.scoreCounts.map((count, index) => ({
              count,
              label: String(index + 1),
              description: t('year.scoreCount', {score: index + 1, count}),
            }))}
          />
        </>
      )}
      <BarList
        title={t('year.genres')}
        color={colors.violet}
        bars={summary.topGenres.map(({value, visitCount}) => ({
          name: GENRE_LABELS[value][language],
          visitCount,
        }))}
      />
      <BarList
        title={t('year.venues')}
        color={colors.mint}
        bars={summary.topVenues.map(({value, visitCount}) => ({
          name: value.name,
          visitCount,
          onPress: () => navigation.push('Venue', {venueId: value.id}),
        }))}
      />
    </>
  );
}
