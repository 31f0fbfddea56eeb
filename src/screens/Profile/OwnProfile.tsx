import type {PublicUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {CardRow} from '../../components/CardRow';
import {Deferred} from '../../components/Deferred';
import {ScrollContent} from '../../components/ScrollContent';
import {useLayout} from '../../hooks/useLayout';
import {useProfile} from '../../hooks/useProfile';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppNavigation} from '../../navigation/routes';
import {CountTiles} from './CountTiles';
import {OwnTopFive} from './OwnTopFive';
import {ProfileIdentity} from './ProfileIdentity';
import {RecentlySeen} from './RecentlySeen';
import {useOwnEntries} from './useOwnEntries';

export function OwnProfile({user}: {user: PublicUser}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {tabBottomPadding} = useLayout();
  const {data: profile = user, refetch: refetchProfile} = useProfile(user.id);
  const entriesQuery = useOwnEntries(user);
  useRefetchOnFocus(refetchProfile);
  const refreshProps = usePullToRefresh(() => {
    void entriesQuery.refetch();
    return refetchProfile();
  });
  const seenCount = entriesQuery.data?.length ?? profile.seenCount;
  const openSeenList = () =>
    navigation.popTo('Tabs', {screen: 'MyLists', params: {segment: 'seen'}});
  return (
    <ScrollContent
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{paddingBottom: tabBottomPadding}}>
      <ProfileIdentity user={user} />
      <CountTiles user={{...profile, seenCount}} onPressSeen={openSeenList} />
      <Deferred>
        <OwnTopFive />
        <CardRow
          icon="chart-box-outline"
          label={t('year.title')}
          onPress={() => navigation.navigate('YearInReview')}
        />
        <RecentlySeen
          query={entriesQuery}
          emptyMessage={t('profile.noOwnEntries')}
          onSeeAll={openSeenList}
        />
      </Deferred>
    </ScrollContent>
  );
}
