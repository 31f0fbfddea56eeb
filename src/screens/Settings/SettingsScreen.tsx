import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useCurrentUser} from '../../hooks/useSession';
import {AboutGroup} from './AboutGroup';
import {AccountGroup} from './AccountGroup';
import {DataGroup} from './DataGroup';
import {DeleteAccountGroup} from './DeleteAccountGroup';
import {GuestCard} from './GuestCard';
import {NotificationsGroup} from './NotificationsGroup';
import {ProfileCard} from './ProfileCard';
import {SignOutGroup} from './SignOutGroup';

export function SettingsScreen() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      {user ? (
        <ScrollContent key={user.id}>
          <ProfileCard user={user} />
          <AccountGroup user={user} />
          <NotificationsGroup user={user} />
          <DataGroup />
          <AboutGroup />
          <SignOutGroup userId={user.id} />
          <DeleteAccountGroup userId={user.id} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <GuestCard />
          <AboutGroup />
        </ScrollContent>
      )}
    </Screen>
  );
}
