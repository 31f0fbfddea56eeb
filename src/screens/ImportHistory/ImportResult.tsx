import type {HistoryImportResult} from '@bambalina/core/history/routes';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import type {HistoryImport} from '../../hooks/useHistoryFile';
import {useAppNavigation} from '../../navigation/routes';
import {SaveLeftOutButton} from './SaveLeftOutButton';

interface ImportResultProps {
  result: HistoryImportResult;
  historyImport: HistoryImport;
}

export function ImportResult({result, historyImport}: ImportResultProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openSeenList = () =>
    navigation.popTo('Tabs', {screen: 'MyLists', params: {segment: 'seen'}});
  return (
    <>
      <View role="status" aria-live="polite">
        <EmptyState
          art="ticket"
          ghost={t('historyImport.importedGhost')}
          message={
            result.newVisitCount > 0
              ? t('historyImport.imported', {count: result.newVisitCount})
              : t('historyImport.importedNothing')
          }
          action={{label: t('historyImport.openSeen'), onPress: openSeenList}}
        />
      </View>
      <SaveLeftOutButton
        rowCount={result.leftOutRowCount}
        historyImport={historyImport}
      />
    </>
  );
}
