import {useTranslation} from 'react-i18next';
import {RecordScreen} from '../../components/editor/RecordScreen';
import {useWorkRecord} from '../../hooks/editor/useEditorRecords';
import {useLeaveSavedForm} from '../../hooks/editor/useLeaveSavedForm';
import type {ScreenProps} from '../../navigation/routes';
import {WorkForm} from './WorkForm';

export function EditorWorkScreen({
  route,
  navigation,
}: ScreenProps<'EditorWork'>) {
  const {t} = useTranslation();
  const {workId, pickerText} = route.params ?? {};
  const query = useWorkRecord(workId);
  const leaveSavedForm = useLeaveSavedForm();
  const isPicking = pickerText !== undefined;
  const pickWork = (id: string) =>
    navigation.popTo('EditorProduction', {workId: id}, {merge: true});
  const openWork = (id: string) => navigation.push('EditorWork', {workId: id});
  return (
    <RecordScreen
      title={t(workId ? 'editor.works.edit' : 'editor.works.new')}
      query={workId ? query : null}>
      {work => (
        <WorkForm
          work={work}
          initialTitle={pickerText}
          onSaved={isPicking ? pickWork : leaveSavedForm}
          onSelectDuplicate={isPicking ? pickWork : openWork}
        />
      )}
    </RecordScreen>
  );
}
