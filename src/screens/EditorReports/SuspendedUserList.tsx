import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {useSuspendedUsers} from '../../hooks/useModeration';
import {layout} from '../../styles/layout';
import {AuthorRow} from './AuthorRow';

export function SuspendedUserList() {
  const {t} = useTranslation();
  const query = useSuspendedUsers();
  return (
    <PagedList
      query={query}
      renderItem={user => (
        <View style={layout.card}>
          <AuthorRow key={user.id} user={user} isSuspended />
        </View>
      )}
      emptyState={
        <EmptyState
          art="seat"
          ghost={t('moderation.queue.ghost')}
          message={t('moderation.queue.empty.suspended')}
        />
      }
    />
  );
}
