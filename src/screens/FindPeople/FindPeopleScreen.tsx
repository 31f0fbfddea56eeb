import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyScreen} from '../../components/EmptyScreen';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {FollowButton} from '../../components/people/FollowButton';
import {PersonRow} from '../../components/people/PersonRow';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {StackHeader} from '../../components/StackHeader';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayout} from '../../hooks/useLayout';
import {usePeopleSearch} from '../../hooks/usePeople';
import {spacing} from '../../styles/theme';

export function FindPeopleScreen() {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen header={<StackHeader title={t('friends.search.title')} />}>
      <View
        style={{paddingHorizontal: columnPadding, paddingVertical: spacing.sm}}>
        <SearchField
          autoFocus
          label={t('friends.search.label')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {searchText === '' ? (
        <EmptyScreen
          art="mask"
          ghost={t('friends.ghost')}
          message={t('friends.search.prompt')}
        />
      ) : (
        <SearchResults searchText={searchText} />
      )}
    </Screen>
  );
}

function SearchResults({searchText}: {searchText: string}) {
  const {t} = useTranslation();
  return (
    <PagedList
      query={usePeopleSearch(searchText)}
      renderItem={person => (
        <PersonRow user={person} action={<FollowButton person={person} />} />
      )}
      emptyState={
        <EmptyState
          art="seat"
          ghost={t('friends.nobodyGhost')}
          message={t('friends.search.empty')}
        />
      }
    />
  );
}
