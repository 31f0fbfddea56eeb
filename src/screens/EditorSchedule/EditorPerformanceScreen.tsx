import type {
  PerformanceRecord,
  ProductionRecord,
} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {FormBody} from '../../components/editor/FormBody';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useDescribeRemovals} from '../../hooks/editor/useDescribeRemovals';
import {usePerformanceRecord} from '../../hooks/editor/useEditorRecords';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import type {ScreenProps} from '../../navigation/routes';
import {PerformanceFields} from './PerformanceFields';
import {ProductionBanner} from './ProductionBanner';
import {ProductionLoader} from './ProductionLoader';
import {usePerformanceForm} from './usePerformanceForm';

export function EditorPerformanceScreen({
  route,
}: ScreenProps<'EditorPerformance'>) {
  const {t} = useTranslation();
  const query = usePerformanceRecord(route.params.performanceId);
  return (
    <ProductionLoader
      title={t('editor.performances.edit')}
      productionId={route.params.productionId}>
      {production => (
        <QueryBoundary query={query}>
          {performance => (
            <PerformanceForm
              production={production}
              performance={performance}
            />
          )}
        </QueryBoundary>
      )}
    </ProductionLoader>
  );
}

interface PerformanceFormProps {
  production: ProductionRecord;
  performance: PerformanceRecord;
}

function PerformanceForm({production, performance}: PerformanceFormProps) {
  const {t} = useTranslation();
  const writeCatalogue = useWriteCatalogue();
  const describeRemovals = useDescribeRemovals();
  const form = usePerformanceForm(production, performance);
  const {id, startsAt, repeating} = performance;
  const deletion = {
    label: t('editor.performances.delete'),
    describeEffect: () => describeRemovals({removedStartTimes: [startsAt]}),
    deleteRecord: () => writeCatalogue('deletePerformance', {params: {id}}),
  };
  return (
    <FormBody form={form} deletion={repeating ? undefined : deletion}>
      <ProductionBanner production={production} />
      <PerformanceFields form={form} production={production} />
    </FormBody>
  );
}
