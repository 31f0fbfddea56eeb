import {normalizeSlots} from '@bambalina/core/catalogue/scheduleSlot';
import {flattenWeeklyTimes} from '@bambalina/core/catalogue/weeklyTimes';
import {isSameValue} from '@bambalina/core/editor/changedFields';
import type {
  ProductionRecord,
  ScheduleRecord,
} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/editor/DateField';
import {FormBody} from '../../components/editor/FormBody';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useDescribeRemovals} from '../../hooks/editor/useDescribeRemovals';
import {useScheduleRecord} from '../../hooks/editor/useEditorRecords';
import {useServices} from '../../hooks/useServices';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import type {ScreenProps} from '../../navigation/routes';
import {ProductionBanner} from './ProductionBanner';
import {ProductionLoader} from './ProductionLoader';
import {ScheduleFields} from './ScheduleFields';
import {useScheduleForm} from './useScheduleForm';

export function EditorScheduleScreen({route}: ScreenProps<'EditorSchedule'>) {
  const {t} = useTranslation();
  const query = useScheduleRecord(route.params.scheduleId);
  return (
    <ProductionLoader
      title={t('editor.schedule.title')}
      productionId={route.params.productionId}>
      {production => (
        <QueryBoundary query={query}>
          {schedule => (
            <ScheduleForm production={production} schedule={schedule} />
          )}
        </QueryBoundary>
      )}
    </ProductionLoader>
  );
}

interface ScheduleFormProps {
  production: ProductionRecord;
  schedule: ScheduleRecord;
}

function ScheduleForm({production, schedule}: ScheduleFormProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const writeCatalogue = useWriteCatalogue();
  const describeRemovals = useDescribeRemovals();
  const {form, confirmation} = useScheduleForm(production, schedule);
  const hasNewSlots = !isSameValue(
    normalizeSlots(schedule.slots),
    flattenWeeklyTimes(form.values.weeklyTimes),
  );
  const params = {id: schedule.id};
  const deletion = {
    label: t('editor.schedule.delete'),
    describeEffect: async () =>
      describeRemovals(
        await api.call('deleteSchedule', {params, query: {dryRun: 'true'}}),
      ),
    deleteRecord: () => writeCatalogue('deleteSchedule', {params, query: {}}),
  };
  return (
    <FormBody form={form} confirmation={confirmation} deletion={deletion}>
      <ProductionBanner production={production} />
      <ScheduleFields form={form}>
        {hasNewSlots && (
          <DateField
            form={form}
            name="effectiveFrom"
            defaultValue={production.venueToday}
            hint={t('editor.schedule.effectiveFromHint')}
          />
        )}
      </ScheduleFields>
    </FormBody>
  );
}
