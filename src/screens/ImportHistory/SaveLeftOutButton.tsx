import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {HistoryImport} from '../../hooks/useHistoryFile';

interface SaveLeftOutButtonProps {
  rowCount: number;
  historyImport: HistoryImport;
}

export function SaveLeftOutButton({
  rowCount,
  historyImport: {leftOutExport},
}: SaveLeftOutButtonProps) {
  const {t} = useTranslation();
  if (rowCount === 0) {
    return null;
  }
  return (
    <>
      <Button
        icon="tray-arrow-down"
        label={t('historyImport.saveLeftOut', {count: rowCount})}
        isBusy={leftOutExport.isPending}
        onPress={() => leftOutExport.mutate()}
      />
      <AppText variant="caption" color="secondary" centered>
        {t('historyImport.saveLeftOutHint')}
      </AppText>
    </>
  );
}
