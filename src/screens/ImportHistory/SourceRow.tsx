import type {PreviewRow} from '@bambalina/core/history/preview';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';

/** A row as the file spells it. */
export function SourceRow({row: {rowNumber, cells}}: {row: PreviewRow}) {
  const {t} = useTranslation();
  const details = [
    t('historyImport.row', {rowNumber}),
    cells.venue,
    cells.date,
  ];
  return (
    <View>
      {cells.title !== '' && <AppText variant="heading">{cells.title}</AppText>}
      <AppText variant="caption" color="secondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
