import {clampToRun} from '@bambalina/core/catalogue/runDates';
import type {
  PerformanceRecord,
  ProductionRecord,
} from '@bambalina/core/editor/records';
import {getLocalDate, getLocalTime} from '@bambalina/core/time/startTime';
import {requiredChoiceSchema} from '@bambalina/core/validation/formFields';
import {z} from 'zod';
import {useForm} from '../../hooks/useForm';
import {useLeaveSavedForm} from '../../hooks/editor/useLeaveSavedForm';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {EVENING_TIMES} from './curtainTimes';

const performanceFormSchema = z.object({
  date: requiredChoiceSchema,
  time: requiredChoiceSchema,
});

export function usePerformanceForm(
  production: ProductionRecord,
  performance?: PerformanceRecord,
) {
  const writeCatalogue = useWriteCatalogue();
  const leaveSavedForm = useLeaveSavedForm();
  return useForm({
    schema: performanceFormSchema,
    initialValues: performance
      ? {
          date: getLocalDate(performance.startsAt),
          time: getLocalTime(performance.startsAt),
        }
      : {
          date: clampToRun(production, production.venueToday),
          time: EVENING_TIMES[production.venue.market],
        },
    fieldsByErrorCode: {
      outside_run: 'date',
      nonexistent_time: 'time',
      duplicate_performance: 'time',
    },
    async onSubmit({date, time}) {
      const startsAt = `${date}T${time}`;
      if (performance) {
        await writeCatalogue('updatePerformance', {
          params: {id: performance.id},
          body: {startsAt},
        });
      } else {
        await writeCatalogue('createPerformance', {
          body: {productionId: production.id, startsAt},
        });
      }
      leaveSavedForm();
    },
  });
}
