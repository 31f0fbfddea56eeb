import type {ProductionRecord} from '@bambalina/core/editor/records';
import type {ReactNode} from 'react';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useProductionRecord} from '../../hooks/editor/useEditorRecords';

interface ProductionLoaderProps {
  title: string;
  productionId: string;
  children: (production: ProductionRecord) => ReactNode;
}

/** The screen of a form that needs its production's run dates. */
export function ProductionLoader({
  title,
  productionId,
  children,
}: ProductionLoaderProps) {
  const query = useProductionRecord(productionId);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
