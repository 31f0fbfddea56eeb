import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CardRow} from '../../components/CardRow';
import {ProductionRecordRow} from '../../components/editor/ProductionRecordRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useAppNavigation} from '../../navigation/routes';
import {sizes, spacing} from '../../styles/theme';
import {ClosingDateSheet} from './ClosingDateSheet';
import {ScheduleRows} from './ScheduleRows';

export function RunOverview({production}: {production: ProductionRecord}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isEditingRun, setIsEditingRun] = useState(false);
  const params = {productionId: production.id};
  return (
    <View style={styles.overview}>
      <ProductionRecordRow
        production={production}
        onPress={() => navigation.replace('EditorProduction', params)}
      />
      <CardRow
        icon="calendar-end-outline"
        label={t('editor.performances.closeOrExtend')}
        onPress={() => setIsEditingRun(true)}
      />
      <ScheduleRows production={production} />
      <Button
        variant="primary"
        icon="plus"
        label={t('editor.performances.add')}
        onPress={() => navigation.push('EditorAddPerformances', params)}
        style={styles.addButton}
      />
      <SectionHeader title={t('editor.performances.upcoming')} />
      {isEditingRun && (
        <ClosingDateSheet
          production={production}
          onClose={() => setIsEditingRun(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {gap: sizes.cardGap, paddingBottom: spacing.sm},
  addButton: {marginVertical: spacing.sm},
});
