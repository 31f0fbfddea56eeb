import {useTranslation} from 'react-i18next';
import {EmptyScreen} from '../../components/EmptyScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useProfile} from '../../hooks/useProfile';
import {useCurrentUser} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {isNotFoundError} from '../../services/apiErrors';
import {BlockButton} from './BlockButton';
import {BlockedProfile} from './BlockedProfile';
import {OtherProfile} from './OtherProfile';
import {OwnProfile} from './OwnProfile';

export function UserScreen({route}: ScreenProps<'User'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const viewer = useCurrentUser();
  return viewer?.id === userId ? (
    <Screen header={<StackHeader title={t('common.tabs.Profile')} />}>
      <OwnProfile user={viewer} />
    </Screen>
  ) : (
    <OtherUserScreen userId={userId} />
  );
}

function OtherUserScreen({userId}: {userId: string}) {
  const {t} = useTranslation();
  const query = useProfile(userId);
  if (isNotFoundError(query.error)) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyScreen
          art="seat"
          ghost={t('friends.nobodyGhost')}
          message={t('profile.gone')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader
          title={t('common.tabs.Profile')}
          action={
            query.data?.blocked === false && <BlockButton user={query.data} />
          }
        />
      }>
      <QueryBoundary query={query}>
        {profile =>
          profile.blocked ? (
            <BlockedProfile profile={profile} />
          ) : (
            <OtherProfile profile={profile} refetchProfile={query.refetch} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
