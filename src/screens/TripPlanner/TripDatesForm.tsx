import type {Market} from '@bambalina/core/catalogue/markets';
import {HORIZON_DAY_COUNT} from '@bambalina/core/catalogue/scheduleSlot';
import {
  addDaysToDate,
  countDaysBetween,
  formatLocalDate,
} from '@bambalina/core/time/localDate';
import {
  MAX_TRIP_DAY_COUNT,
  tripRangeSchema,
  type TripRange,
} from '@bambalina/core/trips/tripRange';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DateTimeField} from '../../components/DateTimeField';
import {ErrorText} from '../../components/ErrorText';
import {useForm} from '../../hooks/useForm';
import {useNow} from '../../hooks/useNow';
import {useSaveTripRange} from '../../hooks/useTrips';

const DEFAULT_DAY_COUNT = 4;

interface TripDatesFormProps {
  market: Market;
  initialRange?: TripRange;
  submitLabel: string;
  onSaved?: () => void;
}

export function TripDatesForm({
  market,
  initialRange,
  submitLabel,
  onSaved,
}: TripDatesFormProps) {
  const {t} = useTranslation();
  const today = formatLocalDate(useNow());
  const horizonDate = addDaysToDate(today, HORIZON_DAY_COUNT);
  const saveRange = useSaveTripRange(market);
  const form = useForm({
    schema: tripRangeSchema,
    initialValues: {
      market,
      startDate: initialRange?.startDate ?? today,
      endDate:
        initialRange?.endDate ?? addDaysToDate(today, DEFAULT_DAY_COUNT - 1),
    },
    onSubmit: range => saveRange(range).then(onSaved),
  });
  const {startDate, endDate} = form.values;

  /** Moves the whole trip when the last day would otherwise become invalid. */
  function setStartDate(date: string) {
    form.setValue('startDate', date);
    if (!tripRangeSchema.safeParse({...form.values, startDate: date}).success) {
      form.setValue(
        'endDate',
        addDaysToDate(date, countDaysBetween(startDate, endDate)),
      );
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('trip.dates.start')}
        value={startDate}
        defaultValue={today}
        minimumDate={today}
        maximumDate={horizonDate}
        error={form.getError('startDate')}
        onChange={setStartDate}
      />
      <DateTimeField
        mode="date"
        label={t('trip.dates.end')}
        hint={
          endDate > horizonDate
            ? t('trip.dates.beyondHorizon')
            : t('trip.dates.hint', {dayCount: MAX_TRIP_DAY_COUNT})
        }
        value={endDate}
        defaultValue={startDate}
        minimumDate={startDate}
        maximumDate={addDaysToDate(startDate, MAX_TRIP_DAY_COUNT - 1)}
        error={form.getError('endDate')}
        onChange={date => form.setValue('endDate', date)}
      />
      <ErrorText message={form.submitError} />
      <Button
        variant="primary"
        label={submitLabel}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
