import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PersonRow} from '../../components/people/PersonRow';
import {UnblockButton} from '../../components/people/UnblockButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useBlockedUsers} from '../../hooks/useBlocks';

export function BlockedPeopleScreen() {
  const {t} = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen header={<StackHeader title={t('profile.blockedPeople.title')} />}>
      <PagedList
        query={query}
        renderItem={user => (
          <PersonRow
            user={user}
            action={<UnblockButton key={user.id} user={user} />}
          />
        )}
        emptyState={
          <EmptyState
            art="seat"
            ghost={t('friends.nobodyGhost')}
            message={t('profile.blockedPeople.empty')}
          />
        }
      />
    </Screen>
  );
}
