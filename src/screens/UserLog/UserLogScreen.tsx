import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {SeenEntryCard} from '../../components/review/SeenEntryCard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useUserEntries} from '../../hooks/useEntries';
import {useProfile} from '../../hooks/useProfile';
import type {ScreenProps} from '../../navigation/routes';

export function UserLogScreen({route}: ScreenProps<'UserLog'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const {data: profile} = useProfile(userId);
  const query = useUserEntries(userId);
  const title = profile
    ? t('profile.seenBy', {name: profile.displayName})
    : t('profile.seen');
  return (
    <Screen header={<StackHeader title={title} />}>
      <PagedList
        query={query}
        renderItem={entry => <SeenEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            art="ticket"
            ghost={t('profile.seen')}
            message={t('profile.noEntries')}
          />
        }
      />
    </Screen>
  );
}
