import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {
  usePerformanceRecords,
  useProductionRecord,
} from '../../hooks/editor/useEditorRecords';
import type {ScreenProps} from '../../navigation/routes';
import {PerformanceRow} from './PerformanceRow';
import {RunOverview} from './RunOverview';

export function EditorPerformancesScreen({
  route,
  navigation,
}: ScreenProps<'EditorPerformances'>) {
  const {t} = useTranslation();
  const {productionId} = route.params;
  const productionQuery = useProductionRecord(productionId);
  const performancesQuery = usePerformanceRecords(productionId);
  const viewButton = (
    <IconButton
      icon="eye-outline"
      label={t('editor.productions.view')}
      onPress={() => navigation.push('Production', {productionId})}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('editor.performances.title')}
          action={viewButton}
        />
      }>
      <QueryBoundary query={productionQuery}>
        {production => (
          <PagedList
            query={performancesQuery}
            header={<RunOverview production={production} />}
            renderItem={performance => (
              <PerformanceRow performance={performance} />
            )}
            emptyState={
              <AppText color="secondary">
                {t('editor.performances.empty')}
              </AppText>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
