import {useTranslation} from 'react-i18next';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useOwnProfile} from '../../hooks/useProfile';
import type {ScreenProps} from '../../navigation/routes';
import {TopFiveEditor} from './TopFiveEditor';

export function EditTopFiveScreen({navigation}: ScreenProps<'EditTopFive'>) {
  const {t} = useTranslation();
  const profileQuery = useOwnProfile();
  return (
    <Screen header={<StackHeader title={t('topFive.title')} />}>
      <QueryBoundary query={profileQuery}>
        {({topFive}) => (
          <TopFiveEditor
            storedProductions={topFive}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
