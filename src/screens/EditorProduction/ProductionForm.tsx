import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../../components/CardRow';
import {DateField} from '../../components/editor/DateField';
import {FormBody} from '../../components/editor/FormBody';
import {TextField} from '../../components/TextField';
import {useWorkRecord} from '../../hooks/editor/useEditorRecords';
import {useNow} from '../../hooks/useNow';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {CreditsField} from './CreditsField';
import {DuplicateProductions} from './DuplicateProductions';
import {PosterField} from './PosterField';
import {usePosterUpload} from './usePosterUpload';
import {
  useProductionForm,
  type ProductionFormOptions,
} from './useProductionForm';
import {VenuePicker} from './VenuePicker';
import {WorkPicker} from './WorkPicker';

export function ProductionForm(options: ProductionFormOptions) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const writeCatalogue = useWriteCatalogue();
  const today = formatLocalDate(useNow());
  const {form, confirmation} = useProductionForm(options);
  const posterUpload = usePosterUpload(url => form.setValue('posterUrl', url));
  const {production} = options;
  const {values} = form;
  const work = useWorkRecord(values.workId).data;
  const title = values.title.trim() || (work?.title ?? '');
  const deletion = production && {
    label: t('editor.productions.delete'),
    describeEffect: () =>
      t('editor.productions.deleteMessage', {name: production.title}),
    deleteRecord: () =>
      writeCatalogue('deleteProduction', {params: {id: production.id}}),
  };

  return (
    <FormBody
      form={form}
      confirmation={confirmation}
      deletion={deletion}
      isSaveDisabled={posterUpload.isPending}>
      <PosterField
        subject={{
          title,
          versionLabel: values.versionLabel,
          genres: work?.genres ?? [],
          posterUrl: values.posterUrl,
        }}
        upload={posterUpload}
        onRemove={() => form.setValue('posterUrl', null)}
      />
      <WorkPicker workId={values.workId} error={form.getError('workId')} />
      <VenuePicker venueId={values.venueId} error={form.getError('venueId')} />
      <DuplicateProductions
        values={{...values, title}}
        editedId={production?.id}
      />
      <DateField form={form} name="openingDate" defaultValue={today} />
      <DateField
        form={form}
        name="closingDate"
        defaultValue={values.openingDate > today ? values.openingDate : today}
        emptyLabel={t('editor.productions.openRun')}
      />
      <TextField
        label={t('editor.fields.ticketUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getTextFieldProps('ticketUrl')}
      />
      <TextField
        label={t('editor.fields.title')}
        placeholder={work?.title}
        hint={t('editor.productions.titleHint')}
        {...form.getTextFieldProps('title')}
      />
      <TextField
        label={t('editor.fields.versionLabel')}
        placeholder={values.openingDate.slice(0, 4)}
        hint={t('editor.productions.versionHint')}
        {...form.getTextFieldProps('versionLabel')}
      />
      <TextField
        label={t('editor.fields.runtimeMin')}
        inputMode="numeric"
        {...form.getTextFieldProps('runtimeMin')}
      />
      <TextField
        label={t('editor.fields.synopsis')}
        multiline
        {...form.getTextFieldProps('synopsis')}
      />
      <CreditsField form={form} />
      {production && (
        <>
          <CardRow
            icon="calendar-clock-outline"
            label={t('editor.performances.title')}
            onPress={() =>
              navigation.replace('EditorPerformances', {
                productionId: production.id,
              })
            }
          />
          <CardRow
            icon="plus-box-multiple-outline"
            label={t('editor.works.newVersion')}
            onPress={() =>
              navigation.push('EditorProduction', {workId: production.workId})
            }
          />
        </>
      )}
    </FormBody>
  );
}
