import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {colors, radii, sizes} from '../../styles/theme';

interface CalendarDayProps {
  date: string;
  today: string;
  performanceCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  performanceCount,
  isSelected,
  onPress,
}: CalendarDayProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const dayOfMonth = Number(date.slice(-2));
  const isPlaying = performanceCount > 0 && date >= today;
  const unselectedColor = isPlaying ? 'primary' : 'muted';
  return (
    <Touchable
      aria-label={t('production.calendarDay', {
        date: formatDate(date, 'full'),
        count: performanceCount,
      })}
      aria-pressed={isSelected}
      accessibilityState={{selected: isSelected}}
      onPress={onPress}
      style={[
        styles.day,
        date === today && styles.today,
        isSelected && styles.selected,
      ]}>
      <AppText
        color={isSelected ? 'inverse' : unselectedColor}
        bold={isSelected}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {dayOfMonth}
      </AppText>
      <View
        style={[
          styles.dot,
          performanceCount > 0 && styles.pastDot,
          isPlaying && styles.upcomingDot,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.field,
  },
  today: {borderColor: colors.outline},
  selected: {backgroundColor: colors.selected},
  dot: {width: 5, height: 5, borderRadius: radii.pill},
  pastDot: {backgroundColor: colors.outline},
  upcomingDot: {backgroundColor: colors.rose},
});
