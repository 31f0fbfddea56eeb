import {getLocalDate} from '@bambalina/core/time/startTime';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useSharePerformanceCalendar} from '../../hooks/useCalendarFile';
import {useFormatter} from '../../hooks/useFormatter';
import {usePerformanceId} from '../../hooks/useProduction';

interface AddToCalendarButtonProps {
  productionId: string;
  startTime: string;
}

export function AddToCalendarButton({
  productionId,
  startTime,
}: AddToCalendarButtonProps) {
  const {t} = useTranslation();
  const {formatStartTime} = useFormatter();
  const performanceId = usePerformanceId(productionId, startTime);
  const sharing = useSharePerformanceCalendar(getLocalDate(startTime));
  if (performanceId === undefined) {
    return null;
  }
  const label = t('trip.addToCalendarShort');
  return (
    <Button
      variant="link"
      icon="calendar-plus"
      label={label}
      aria-label={`${label}: ${formatStartTime(startTime, 'weekdayDayMonth')}`}
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate(performanceId)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: 0},
});
