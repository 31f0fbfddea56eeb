import {WEEKDAYS} from '@bambalina/core/time/localDate';
import {listMonthWeeks} from '@bambalina/core/time/month';
import {getLocalDate} from '@bambalina/core/time/startTime';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {layout} from '../../styles/layout';
import {MAX_COMPACT_FONT_SCALE} from '../../styles/theme';
import {CalendarDay} from './CalendarDay';

interface MonthGridProps {
  month: string;
  today: string;
  startTimes: string[];
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

export function MonthGrid({
  month,
  today,
  startTimes,
  selectedDate,
  onSelect,
}: MonthGridProps) {
  const {formatWeekday} = useFormatter();
  const countPerformances = (date: string) =>
    startTimes.filter(startTime => getLocalDate(startTime) === date).length;
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="muted"
            centered
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={layout.fill}>
            {capitalizeText(formatWeekday(weekday, 'weekdayShort'))}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, dayIndex) => (
            <View key={dayIndex} style={layout.fill}>
              {date !== null && (
                <CalendarDay
                  date={date}
                  today={today}
                  performanceCount={countPerformances(date)}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {flexDirection: 'row', gap: 2, marginBottom: 2},
});
