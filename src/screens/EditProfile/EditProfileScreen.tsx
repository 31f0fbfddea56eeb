import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useCurrentUser} from '../../hooks/useSession';
import {AvatarEditor} from './AvatarEditor';
import {ProfileForm} from './ProfileForm';

export function EditProfileScreen() {
  const {t} = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen header={<StackHeader title={t('settings.profile.edit')} />}>
      {user && (
        <ScrollContent>
          <AvatarEditor user={user} />
          <ProfileForm user={user} />
        </ScrollContent>
      )}
    </Screen>
  );
}
