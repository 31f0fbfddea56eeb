import type {Profile} from '@bambalina/core/social/profile';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {FollowButton} from '../../components/people/FollowButton';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeader} from '../../components/SectionHeader';
import {useUserEntries} from '../../hooks/useEntries';
import {useAgreement} from '../../hooks/useProfile';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useFollow} from '../../hooks/useToggle';
import {useAppNavigation} from '../../navigation/routes';
import {AgreementCard} from './AgreementCard';
import {CountTiles} from './CountTiles';
import {ProfileIdentity} from './ProfileIdentity';
import {RecentlySeen} from './RecentlySeen';
import {TopFiveRail} from './TopFiveRail';

interface OtherProfileProps {
  profile: Profile;
  refetchProfile: () => Promise<{error: unknown}>;
}

export function OtherProfile({profile, refetchProfile}: OtherProfileProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const entriesQuery = useUserEntries(profile.id);
  const {data: agreement} = useAgreement(profile.id);
  const {count: followerCount} = useFollow(profile);
  const refreshProps = usePullToRefresh(() => {
    void entriesQuery.refetch();
    return refetchProfile();
  });
  const openLog = () => navigation.push('UserLog', {userId: profile.id});
  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      <ProfileIdentity user={profile} />
      <CountTiles user={{...profile, followerCount}} onPressSeen={openLog} />
      <FollowButton person={profile} isPrimary />
      {agreement && <AgreementCard {...agreement} />}
      {profile.topFive.length > 0 && (
        <>
          <SectionHeader title={t('profile.topFive')} />
          <TopFiveRail productions={profile.topFive} />
        </>
      )}
      <RecentlySeen
        query={entriesQuery}
        emptyMessage={t('profile.noEntries')}
        onSeeAll={openLog}
      />
    </ScrollContent>
  );
}
