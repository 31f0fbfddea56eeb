import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyScreen} from '../../components/EmptyScreen';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {TabHeader} from '../../components/TabHeader';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';
import {SearchResultList} from './SearchResultList';

export function SearchScreen() {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());
  return (
    <Screen header={<TabHeader title={t('common.tabs.Search')} />}>
      <View
        style={{paddingHorizontal: columnPadding, paddingBottom: spacing.sm}}>
        <SearchField
          label={t('search.field')}
          value={text}
          onChangeText={setText}
        />
      </View>
      {queryText === '' ? (
        <EmptyScreen
          art="mask"
          ghost={t('search.promptGhost')}
          message={t('search.prompt')}
        />
      ) : (
        <SearchResultList queryText={queryText} />
      )}
    </Screen>
  );
}
