import {getLocalTime, isLateNight} from '@bambalina/core/time/startTime';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/theme';
import {AddToCalendarButton} from './AddToCalendarButton';

interface DayPerformancesProps {
  productionId: string;
  date: string;
  startTimes: string[];
  canAddToCalendar: (startTime: string) => boolean;
}

export function DayPerformances({
  productionId,
  date,
  startTimes,
  canAddToCalendar,
}: DayPerformancesProps) {
  const {t} = useTranslation();
  const {formatDate, formatStartTime, formatTime} = useFormatter();
  return (
    <View style={styles.container}>
      <AppText bold>
        {capitalizeText(formatDate(date, 'fullWithoutYear'))}
      </AppText>
      {startTimes.length === 0 && (
        <View style={[layout.row, styles.row]}>
          <AppText color="secondary">{t('production.emptyDay')}</AppText>
        </View>
      )}
      {startTimes.map(startTime => (
        <View key={startTime} style={layout.labelRow}>
          <View style={[layout.row, styles.row]}>
            <Icon name="clock-outline" size={18} color="secondary" />
            <AppText style={layout.shrink}>
              {isLateNight(startTime)
                ? formatStartTime(startTime, 'weekdayShort')
                : formatTime(getLocalTime(startTime))}
            </AppText>
          </View>
          {canAddToCalendar(startTime) && (
            <AddToCalendarButton
              productionId={productionId}
              startTime={startTime}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: 12},
  row: {flexShrink: 1, minHeight: sizes.touchTarget},
});
