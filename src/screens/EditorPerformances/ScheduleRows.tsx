import {groupSlotsByTime} from '@bambalina/core/catalogue/weeklyTimes';
import type {
  ProductionRecord,
  ScheduleRecord,
} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {CardRow} from '../../components/CardRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useDescribeDates} from '../../hooks/editor/useDescribeDates';
import {useScheduleRecords} from '../../hooks/editor/useEditorRecords';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';

/** The weekly repeats that have not ended. */
export function ScheduleRows({production}: {production: ProductionRecord}) {
  const query = useScheduleRecords(production.id);
  return (
    <QueryBoundary query={query} skeleton="card" isInline>
      {({items}) =>
        items
          .filter(
            ({endsOn}) => endsOn === null || endsOn >= production.venueToday,
          )
          .map(schedule => (
            <ScheduleRow key={schedule.id} schedule={schedule} />
          ))
      }
    </QueryBoundary>
  );
}

function ScheduleRow({schedule}: {schedule: ScheduleRecord}) {
  const {t} = useTranslation();
  const {formatTime, formatWeekday} = useFormatter();
  const describeDates = useDescribeDates();
  const navigation = useAppNavigation();
  const {id: scheduleId, productionId, slots, startsOn, endsOn} = schedule;
  const timeLines = groupSlotsByTime(slots).map(({time, weekdays}) => {
    const dayNames = weekdays.map(weekday =>
      formatWeekday(weekday, 'weekdayShort'),
    );
    return `${formatTime(time)} · ${dayNames.join(', ')}`;
  });
  return (
    <CardRow
      icon="repeat"
      label={t('editor.schedule.slotCount', {count: slots.length})}
      description={[...timeLines, describeDates(startsOn, endsOn)].join('\n')}
      onPress={() =>
        navigation.push('EditorSchedule', {productionId, scheduleId})
      }
    />
  );
}
