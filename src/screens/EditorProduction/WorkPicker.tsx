import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {WorkRecordRow} from '../../components/editor/WorkRecordRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {
  useWorkRecord,
  useWorkRecords,
} from '../../hooks/editor/useEditorRecords';
import {useAppNavigation} from '../../navigation/routes';
import {PickerField} from './PickerField';
import {PickerSheet} from './PickerSheet';

export function WorkPicker({workId, error}: {workId: string; error?: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const workQuery = useWorkRecord(workId);
  const searchQuery = useWorkRecords(isOpen ? {q: debouncedText} : null);

  function pickWork(id: string) {
    setIsOpen(false);
    navigation.setParams({workId: id});
  }

  return (
    <>
      <PickerField
        icon="book-open-outline"
        label={t('editor.fields.workId')}
        valueLabel={workQuery.data?.title}
        isLoading={workQuery.isLoading}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('editor.fields.workId')}
          search={{
            label: t('editor.works.search'),
            value: searchText,
            onChangeText: setSearchText,
          }}
          query={searchQuery}
          renderItem={work => (
            <WorkRecordRow work={work} onPress={() => pickWork(work.id)} />
          )}
          createLabel={t('editor.works.new')}
          onCreate={() =>
            navigation.push('EditorWork', {pickerText: searchText})
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
