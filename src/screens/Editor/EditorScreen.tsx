import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionHeader} from '../../components/SectionHeader';
import {StackHeader} from '../../components/StackHeader';
import {useCatalogueSummary} from '../../hooks/editor/useEditorRecords';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {AttentionCounts} from './AttentionCounts';
import {EditorTiles} from './EditorTiles';

export function EditorScreen() {
  const {t} = useTranslation();
  const summaryQuery = useCatalogueSummary();
  const refreshProps = usePullToRefresh(summaryQuery.refetch);
  return (
    <Screen header={<StackHeader title={t('editor.title')} />}>
      <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
        <EditorTiles summary={summaryQuery.data} />
        <SectionHeader title={t('editor.attention.title')} />
        <QueryBoundary query={summaryQuery} skeleton="card" isInline>
          {summary => <AttentionCounts counts={summary.attentionCounts} />}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
