import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PersonLink} from '../../components/people/PersonLink';
import {UnblockButton} from '../../components/people/UnblockButton';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useBlockedUsers} from '../../hooks/useBlocks';
import {layout} from '../../styles/layout';

export function BlockedPeopleScreen() {
  const {t} = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen header={<StackHeader title={t('profile.blockedPeople.title')} />}>
      <PagedList
        query={query}
        renderItem={user => (
          <View style={[layout.listCard, layout.row]}>
            <PersonLink user={user} />
            <UnblockButton key={user.id} user={user} />
          </View>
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
