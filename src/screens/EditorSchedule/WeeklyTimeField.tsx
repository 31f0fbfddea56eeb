import {toggleItem} from '@bambalina/core/arrays/toggleItem';
import type {WeeklyTime} from '@bambalina/core/catalogue/weeklyTimes';
import {WEEKDAYS} from '@bambalina/core/time/localDate';
import {LATE_NIGHT_END_TIME} from '@bambalina/core/time/startTime';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {DateTimeField} from '../../components/DateTimeField';
import {FieldAction} from '../../components/editor/FieldAction';
import {ErrorText} from '../../components/ErrorText';
import {useFormatter} from '../../hooks/useFormatter';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {spacing} from '../../styles/theme';
import type {ScheduleFormState} from './useScheduleForm';

interface WeeklyTimeFieldProps {
  form: ScheduleFormState;
  index: number;
  weeklyTime: WeeklyTime;
}

export function WeeklyTimeField({
  form,
  index,
  weeklyTime,
}: WeeklyTimeFieldProps) {
  const {t} = useTranslation();
  const {formatTime, formatWeekday} = useFormatter();
  const hasLargeText = useHasLargeText();
  const {weeklyTimes} = form.values;
  const {time, weekdays} = weeklyTime;
  const path = `weeklyTimes.${index}`;
  const label = t('editor.schedule.time', {position: index + 1});

  function removeWeeklyTime() {
    form.setValue(
      'weeklyTimes',
      weeklyTimes.filter(otherTime => otherTime !== weeklyTime),
    );
  }

  return (
    <View style={styles.tight}>
      <DateTimeField
        mode="time"
        label={label}
        labelAccessory={
          weeklyTimes.length > 1 && (
            <FieldAction
              label={t('editor.remove')}
              fieldLabel={label}
              onPress={removeWeeklyTime}
            />
          )
        }
        hint={
          time < LATE_NIGHT_END_TIME
            ? t('editor.schedule.lateNightHint')
            : undefined
        }
        value={time}
        defaultValue={time}
        onChange={value => form.setValue(`${path}.time`, value)}
      />
      <View style={styles.weekdays}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            isCompact
            label={formatWeekday(weekday, 'weekdayShort')}
            aria-label={`${formatWeekday(weekday, 'weekday')} ${formatTime(time)}`}
            isSelected={weekdays.includes(weekday)}
            onPress={() =>
              form.setValue(`${path}.weekdays`, toggleItem(weekdays, weekday))
            }
            style={[styles.weekday, hasLargeText && styles.wideWeekday]}
          />
        ))}
      </View>
      <ErrorText message={form.getError(`${path}.weekdays`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tight: {gap: spacing.xs},
  weekdays: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  weekday: {flexGrow: 1, flexBasis: 0},
  wideWeekday: {flexBasis: '22%'},
});
