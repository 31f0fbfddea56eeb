import {flattenWeeklyTimes} from '@bambalina/core/catalogue/weeklyTimes';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DateField} from '../../components/editor/DateField';
import {layout} from '../../styles/layout';
import {MATINEE_TIME} from './curtainTimes';
import type {ScheduleFormState} from './useScheduleForm';
import {WeeklyTimeField} from './WeeklyTimeField';

interface ScheduleFieldsProps {
  form: ScheduleFormState;
  /** Drawn between the times and the dates. */
  children?: ReactNode;
}

export function ScheduleFields({form, children}: ScheduleFieldsProps) {
  const {t} = useTranslation();
  const {weeklyTimes, startsOn} = form.values;

  function addWeeklyTime() {
    form.setValue('weeklyTimes', [
      ...weeklyTimes,
      {time: MATINEE_TIME, weekdays: []},
    ]);
  }

  return (
    <>
      {weeklyTimes.map((weeklyTime, index) => (
        <WeeklyTimeField
          key={index}
          form={form}
          index={index}
          weeklyTime={weeklyTime}
        />
      ))}
      <View style={layout.labelRow}>
        <AppText
          variant="label"
          color="secondary"
          aria-live="polite"
          style={layout.shrink}>
          {t('editor.schedule.slotCount', {
            count: flattenWeeklyTimes(weeklyTimes).length,
          })}
        </AppText>
        <Button
          icon="plus"
          label={t('editor.schedule.addTime')}
          onPress={addWeeklyTime}
        />
      </View>
      {children}
      <DateField form={form} name="startsOn" defaultValue={startsOn} />
      <DateField
        form={form}
        name="endsOn"
        defaultValue={startsOn}
        emptyLabel={t('editor.schedule.untilClosing')}
      />
    </>
  );
}
