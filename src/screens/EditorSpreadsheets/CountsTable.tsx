import {
  RECORD_TYPES,
  type ImportReport,
} from '@bambalina/core/spreadsheets/importReport';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

const ACTIONS = [
  {action: 'created', color: 'success'},
  {action: 'changed', color: 'warning'},
  {action: 'unchanged', color: 'secondary'},
] as const;

export function CountsTable({counts}: Pick<ImportReport, 'counts'>) {
  const {t} = useTranslation();
  return (
    <View style={[layout.card, layout.stack]}>
      {RECORD_TYPES.map(recordType => (
        <View key={recordType} accessible>
          <AppText bold>{t(`catalogueFile.recordTypes.${recordType}`)}</AppText>
          <View style={styles.counts}>
            {ACTIONS.map(({action, color}) => {
              const count = counts[recordType][action];
              return (
                <AppText
                  key={action}
                  variant="label"
                  color={count > 0 ? color : 'muted'}>
                  {t(`catalogueFile.counts.${action}`, {count})}
                </AppText>
              );
            })}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
});
