import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabHeader} from '../../components/TabHeader';
import {useCurrentUser} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/routes';
import {OwnProfile} from './OwnProfile';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Profile')}
          action={
            <IconButton
              icon="cog-outline"
              label={t('profile.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }>
      {user ? (
        <OwnProfile user={user} />
      ) : (
        <SignInPrompt
          art="seat"
          ghost={t('profile.guestGhost')}
          message={t('profile.guestPrompt')}
        />
      )}
    </Screen>
  );
}
