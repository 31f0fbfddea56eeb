import {getDefaultYear} from '@bambalina/core/statistics/yearSummary';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useDiaryQuery} from '../../hooks/useDiary';
import {useNow} from '../../hooks/useNow';
import {useVisitYears} from '../../hooks/useYearSummary';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {washes} from '../../styles/theme';
import {YearReport} from './YearReport';
import {YearSwitcher} from './YearSwitcher';

export function YearInReviewScreen() {
  const {t} = useTranslation();
  const query = useDiaryQuery();
  const {years, undatedVisitCount} = useVisitYears();
  const today = formatLocalDate(useNow());
  const [chosenYear, setChosenYear] = useState<string>();
  const year =
    years.find(value => value === chosenYear) ?? getDefaultYear(years, today);
  return (
    <Screen
      header={<StackHeader title={t('year.title')} />}
      wash={washes.violet}>
      <QueryBoundary query={query}>
        {() => (
          <ScrollContent contentContainerStyle={!year && layout.centered}>
            {year ? (
              <>
                <YearSwitcher
                  years={years}
                  value={year}
                  onChange={setChosenYear}
                />
                <YearReport year={year} />
              </>
            ) : (
              <EmptyYear />
            )}
            {undatedVisitCount > 0 && (
              <AppText variant="caption" color="muted" centered>
                {t('year.undated', {count: undatedVisitCount})}
              </AppText>
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function EmptyYear() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      art="ticket"
      ghost={t('year.empty.ghost')}
      message={t('year.empty.message')}
      action={{
        label: t('year.empty.action'),
        onPress: () => navigation.popTo('Tabs', {screen: 'Listings'}),
      }}
    />
  );
}
