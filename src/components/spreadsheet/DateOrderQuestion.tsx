import {
  DATE_ORDERS,
  type AmbiguousDate,
  type DateOrder,
} from '@bambalina/core/spreadsheets/dateOrder';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {ListRow} from '../ListRow';
import {SectionHeader} from '../SectionHeader';

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  onAnswer: (dateOrder: DateOrder) => void;
}

/** Asks whether a spreadsheet's dates put the day or the month first. */
export function DateOrderQuestion({
  ambiguousDate: {text, dates},
  onAnswer,
}: DateOrderQuestionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <View style={layout.stack}>
      <SectionHeader title={t('spreadsheet.dateOrder.question', {text})} />
      <AppText color="secondary">{t('spreadsheet.dateOrder.hint')}</AppText>
      {DATE_ORDERS.map(dateOrder => (
        <ListRow
          key={dateOrder}
          icon="calendar-blank-outline"
          label={formatDate(dates[dateOrder], 'full')}
          description={t(`spreadsheet.dateOrder.${dateOrder}`)}
          onPress={() => onAnswer(dateOrder)}
          style={[layout.card, styles.option]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({option: {paddingVertical: spacing.md}});
