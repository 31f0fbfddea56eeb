import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {FindPeopleButton} from '../../components/people/FindPeopleButton';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabHeader} from '../../components/TabHeader';
import {useFeed} from '../../hooks/useEntries';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useUserId} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/routes';
import {FeedCard} from './FeedCard';

export function FriendsScreen() {
  const {t} = useTranslation();
  const userId = useUserId();
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Friends')}
          action={<FindPeopleButton />}
        />
      }>
      {userId ? (
        <Feed />
      ) : (
        <SignInPrompt
          art="mask"
          ghost={t('friends.ghost')}
          message={t('friends.emptyFeed')}
        />
      )}
    </Screen>
  );
}

function Feed() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useFeed();
  useRefetchOnFocus(query.refetch);
  return (
    <PagedList
      query={query}
      renderItem={entry => <FeedCard entry={entry} />}
      emptyState={
        <EmptyState
          art="mask"
          ghost={t('friends.ghost')}
          message={t('friends.emptyFeed')}
          action={{
            label: t('friends.search.action'),
            onPress: () => navigation.navigate('FindPeople'),
          }}
        />
      }
    />
  );
}
