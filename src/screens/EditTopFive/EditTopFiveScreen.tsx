import type {Card} from '@bambalina/core/catalogue/production';
import {useTranslation} from 'react-i18next';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useDiary} from '../../hooks/useDiary';
import {useProfile} from '../../hooks/useProfile';
import {useUserId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {TopFiveEditor} from './TopFiveEditor';

export function EditTopFiveScreen({navigation}: ScreenProps<'EditTopFive'>) {
  const {t} = useTranslation();
  const profileQuery = useProfile(useUserId());
  const diary = useDiary();
  // A null entry is a removal that is still in the queue.
  const isStillSeen = ({id}: Card) => diary.get(id)?.entry !== null;
  return (
    <Screen header={<StackHeader title={t('topFive.title')} />}>
      <QueryBoundary query={profileQuery}>
        {({topFive}) => (
          <TopFiveEditor
            storedProductions={topFive.filter(isStillSeen)}
            onSaved={() => navigation.goBack()}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
