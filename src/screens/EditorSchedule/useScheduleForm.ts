import {clampToRun} from '@bambalina/core/catalogue/runDates';
import {
  flattenWeeklyTimes,
  groupSlotsByTime,
  weeklyTimeSchema,
} from '@bambalina/core/catalogue/weeklyTimes';
import type {
  ProductionRecord,
  ScheduleRecord,
} from '@bambalina/core/editor/records';
import {createOptionalTextSchema} from '@bambalina/core/validation/formFields';
import {localDateSchema} from '@bambalina/core/validation/scalars';
import {useState} from 'react';
import {z} from 'zod';
import {useForm, type Form} from '../../hooks/useForm';
import {useLeaveSavedForm} from '../../hooks/editor/useLeaveSavedForm';
import {useSaveEdit} from '../../hooks/editor/useSaveEdit';
import {useServices} from '../../hooks/useServices';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {EVENING_TIMES} from './curtainTimes';

const scheduleFormSchema = z.object({
  weeklyTimes: z.array(weeklyTimeSchema),
  effectiveFrom: localDateSchema,
  startsOn: localDateSchema,
  endsOn: createOptionalTextSchema(localDateSchema),
});

export type ScheduleFormState = Form<z.input<typeof scheduleFormSchema>>;

export function useScheduleForm(
  production: ProductionRecord,
  schedule?: ScheduleRecord,
) {
  const {api} = useServices();
  const writeCatalogue = useWriteCatalogue();
  const leaveSavedForm = useLeaveSavedForm();
  const {saveEdit, confirmation} = useSaveEdit();
  const [original] = useState(schedule);
  const {venueToday, venue} = production;
  const startsOn = original?.startsOn ?? clampToRun(production, venueToday);
  const form = useForm({
    schema: scheduleFormSchema,
    initialValues: {
      weeklyTimes: original
        ? groupSlotsByTime(original.slots)
        : [{time: EVENING_TIMES[venue.market], weekdays: []}],
      effectiveFrom: startsOn > venueToday ? startsOn : venueToday,
      startsOn,
      endsOn: original?.endsOn ?? '',
    },
    fieldsByErrorCode: {ends_before_start: 'endsOn'},
    async onSubmit({weeklyTimes, effectiveFrom, ...dates}) {
      const fields = {...dates, slots: flattenWeeklyTimes(weeklyTimes)};
      if (!original) {
        await writeCatalogue('createSchedule', {
          body: {...fields, productionId: production.id},
        });
        leaveSavedForm();
        return;
      }
      const params = {id: original.id};
      const buildInput = (edit: Partial<typeof fields>) => ({
        params,
        body: edit.slots ? {...edit, effectiveFrom} : edit,
      });
      const isSaved = await saveEdit({
        original,
        fields,
        fetchLatest: () => api.call('getScheduleRecord', {params}),
        previewRemovals: edit =>
          api.call('updateSchedule', {
            ...buildInput(edit),
            query: {dryRun: 'true'},
          }),
        sendEdit: edit =>
          writeCatalogue('updateSchedule', {...buildInput(edit), query: {}}),
      });
      if (isSaved) {
        leaveSavedForm();
      }
    },
  });
  return {form, confirmation};
}
