import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordList} from '../../components/editor/RecordList';
import {WorkRecordRow} from '../../components/editor/WorkRecordRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useWorkRecords} from '../../hooks/editor/useEditorRecords';
import type {ScreenProps} from '../../navigation/routes';

export function EditorWorksScreen({navigation}: ScreenProps<'EditorWorks'>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useWorkRecords({q: useDebouncedValue(searchText)});
  return (
    <RecordList
      title={t('editor.works.title')}
      addAction={{
        label: t('editor.works.new'),
        onPress: () => navigation.push('EditorWork'),
      }}
      search={{
        label: t('editor.works.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      query={query}
      renderItem={work => (
        <WorkRecordRow
          work={work}
          onPress={() => navigation.push('EditorWork', {workId: work.id})}
        />
      )}
    />
  );
}
