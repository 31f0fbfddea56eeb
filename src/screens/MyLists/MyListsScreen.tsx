import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabHeader} from '../../components/TabHeader';
import {useUserId} from '../../hooks/useSession';
import type {TabParams} from '../../navigation/routes';
import {ListSegments} from './ListSegments';

export function MyListsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'MyLists'>) {
  const {t} = useTranslation();
  const userId = useUserId();
  return (
    <Screen header={<TabHeader title={t('common.tabs.MyLists')} />}>
      {userId ? (
        <ListSegments
          key={userId}
          segment={route.params?.segment ?? 'watchlist'}
          onChange={segment => navigation.setParams({segment})}
        />
      ) : (
        <SignInPrompt
          art="ticket"
          ghost={t('lists.guestGhost')}
          message={t('lists.guest')}
        />
      )}
    </Screen>
  );
}
