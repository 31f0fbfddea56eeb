import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {FindPeopleButton} from '../../components/people/FindPeopleButton';
import {FollowButton} from '../../components/people/FollowButton';
import {PersonRow} from '../../components/people/PersonRow';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {StackHeader} from '../../components/StackHeader';
import {useLayout} from '../../hooks/useLayout';
import {useFollowList} from '../../hooks/usePeople';
import {useProfile} from '../../hooks/useProfile';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../styles/theme';

const LISTS = ['followers', 'following'] as const;

export function FollowsScreen({route, navigation}: ScreenProps<'Follows'>) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const {userId, list} = route.params;
  const {data: profile} = useProfile(userId);
  const query = useFollowList(userId, list);
  return (
    <Screen
      header={
        <StackHeader
          title={profile?.displayName}
          action={<FindPeopleButton />}
        />
      }>
      <View
        style={{paddingHorizontal: columnPadding, paddingVertical: spacing.sm}}>
        <SegmentedControl
          label={t('friends.lists')}
          options={LISTS.map(value => ({value, label: t(`profile.${value}`)}))}
          value={list}
          onChange={value => navigation.setParams({list: value})}
        />
      </View>
      <PagedList
        key={list}
        query={query}
        renderItem={person => (
          <PersonRow user={person} action={<FollowButton person={person} />} />
        )}
        emptyState={
          <EmptyState
            art="seat"
            ghost={t('friends.nobodyGhost')}
            message={t(`friends.empty.${list}`)}
          />
        }
      />
    </Screen>
  );
}
