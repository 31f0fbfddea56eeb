import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormBody} from '../../components/editor/FormBody';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ScreenProps} from '../../navigation/routes';
import {PerformanceFields} from './PerformanceFields';
import {ProductionBanner} from './ProductionBanner';
import {ProductionLoader} from './ProductionLoader';
import {ScheduleFields} from './ScheduleFields';
import {usePerformanceForm} from './usePerformanceForm';
import {useScheduleForm} from './useScheduleForm';

export function EditorAddPerformancesScreen({
  route,
}: ScreenProps<'EditorAddPerformances'>) {
  const {t} = useTranslation();
  return (
    <ProductionLoader
      title={t('editor.performances.add')}
      productionId={route.params.productionId}>
      {production => <AddPerformancesForm production={production} />}
    </ProductionLoader>
  );
}

function AddPerformancesForm({production}: {production: ProductionRecord}) {
  const {t} = useTranslation();
  const [isWeekly, setIsWeekly] = useState(true);
  const {form: scheduleForm} = useScheduleForm(production);
  const performanceForm = usePerformanceForm(production);
  const activeForm = isWeekly ? scheduleForm : performanceForm;
  const isDirty = scheduleForm.isDirty || performanceForm.isDirty;
  return (
    <FormBody form={{...activeForm, isDirty}}>
      <ProductionBanner production={production} />
      <SegmentedControl
        label={t('editor.performances.frequency')}
        options={[
          {value: true, label: t('editor.performances.weekly')},
          {value: false, label: t('editor.performances.once')},
        ]}
        value={isWeekly}
        onChange={setIsWeekly}
      />
      {isWeekly ? (
        <ScheduleFields form={scheduleForm} />
      ) : (
        <PerformanceFields form={performanceForm} production={production} />
      )}
    </FormBody>
  );
}
