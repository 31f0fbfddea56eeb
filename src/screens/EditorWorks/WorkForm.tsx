import {useTranslation} from 'react-i18next';
import {CardRow} from '../../components/CardRow';
import {DuplicateNotice} from '../../components/editor/DuplicateNotice';
import {FormBody} from '../../components/editor/FormBody';
import {WorkRecordRow} from '../../components/editor/WorkRecordRow';
import {TextField} from '../../components/TextField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useWorkRecords} from '../../hooks/editor/useEditorRecords';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {GenresField} from './GenresField';
import {useWorkForm, type WorkFormOptions} from './useWorkForm';

interface WorkFormProps extends WorkFormOptions {
  onSelectDuplicate: (workId: string) => void;
}

export function WorkForm({onSelectDuplicate, ...options}: WorkFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const writeCatalogue = useWriteCatalogue();
  const {form, confirmation} = useWorkForm(options);
  const {work} = options;
  const title = useDebouncedValue(form.values.title.trim());
  const similarWorks = useWorkRecords(
    title && title !== work?.title ? {similarTo: title} : null,
  );
  const deletion = work && {
    label: t('editor.works.delete'),
    describeEffect: () => t('editor.deleteMessage', {name: work.title}),
    deleteRecord: () => writeCatalogue('deleteWork', {params: {id: work.id}}),
  };

  return (
    <FormBody
      form={form}
      confirmation={confirmation}
      deletion={work?.productionCount === 0 ? deletion : undefined}>
      <TextField
        label={t('editor.fields.title')}
        {...form.getTextFieldProps('title')}
      />
      <DuplicateNotice
        candidates={similarWorks.data}
        editedId={work?.id}
        renderItem={duplicate => (
          <WorkRecordRow
            work={duplicate}
            onPress={() => onSelectDuplicate(duplicate.id)}
          />
        )}
      />
      <GenresField
        genres={form.values.genres}
        onChange={genres => form.setValue('genres', genres)}
      />
      {work && (
        <>
          <CardRow
            icon="drama-masks"
            label={t('editor.productionCount', {count: work.productionCount})}
            onPress={() =>
              navigation.push('EditorProductions', {workId: work.id})
            }
          />
          <CardRow
            icon="plus-box-multiple-outline"
            label={t('editor.works.newVersion')}
            onPress={() =>
              navigation.push('EditorProduction', {workId: work.id})
            }
          />
        </>
      )}
    </FormBody>
  );
}
