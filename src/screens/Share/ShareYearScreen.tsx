import {useTranslation} from 'react-i18next';
import {EmptyScreen} from '../../components/EmptyScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useDiaryQuery} from '../../hooks/useDiary';
import {useCurrentUser} from '../../hooks/useSession';
import {useYearSummary} from '../../hooks/useYearSummary';
import type {ScreenProps} from '../../navigation/routes';
import {washes} from '../../styles/theme';
import {YearStory} from './YearStory';

export function ShareYearScreen({route}: ScreenProps<'ShareYear'>) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const query = useDiaryQuery();
  const summary = useYearSummary(route.params.year);
  return (
    <Screen
      header={<StackHeader title={t('share.title')} />}
      wash={washes.violet}>
      <QueryBoundary query={query} skeleton="card">
        {() =>
          user && summary.visitCount > 0 ? (
            <YearStory user={user} summary={summary} />
          ) : (
            <EmptyScreen
              art="ticket"
              ghost={t('year.empty.ghost')}
              message={t('share.year.empty')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
