import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabHeader} from '../../components/TabHeader';
import {useUserId} from '../../hooks/useSession';
import {ListSegments} from './ListSegments';

export function MyListsScreen() {
  const {t} = useTranslation();
  const userId = useUserId();
  return (
    <Screen header={<TabHeader title={t('common.tabs.MyLists')} />}>
      {userId ? (
        <ListSegments key={userId} />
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
