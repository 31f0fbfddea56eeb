import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../../components/DateTimeField';
import {DateField} from '../../components/editor/DateField';
import type {usePerformanceForm} from './usePerformanceForm';

interface PerformanceFieldsProps {
  form: ReturnType<typeof usePerformanceForm>;
  production: ProductionRecord;
}

export function PerformanceFields({form, production}: PerformanceFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <DateField
        form={form}
        name="date"
        defaultValue={form.values.date}
        minimumDate={production.openingDate}
        maximumDate={production.closingDate ?? undefined}
      />
      <DateTimeField
        mode="time"
        label={t('editor.fields.time')}
        value={form.values.time}
        defaultValue={form.values.time}
        error={form.getError('time')}
        onChange={time => form.setValue('time', time)}
      />
    </>
  );
}
