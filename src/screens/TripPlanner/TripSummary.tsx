import {GAP_MIN} from '@bambalina/core/trips/interval';
import {listConflicts} from '@bambalina/core/trips/planTrip';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {RetryNotice} from '../../components/RetryNotice';
import {useShareTripCalendar} from '../../hooks/useCalendarFile';
import {useFormatter} from '../../hooks/useFormatter';
import {OfflineError} from '../../services/apiErrors';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {TripActions} from './TripActions';
import type {TripPlanner} from './useTripPlanner';

export function TripSummary({planner}: {planner: TripPlanner}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {trip, plan, performances, savedProductions, syncQuery} = planner;
  const sharing = useShareTripCalendar(trip.startDate);
  const dates = [...new Set([trip.startDate, trip.endDate])];
  const showCount = new Set([
    ...savedProductions.map(({id}) => id),
    ...plan.map(({productionId}) => productionId),
  ]).size;
  const cancelledCount = performances.filter(item => item.isCancelled).length;
  const hasClash = plan.some(item => listConflicts(plan, item).length > 0);

  function shareCalendar() {
    // A refusal means a new cancellation, which the refetch points out.
    sharing.mutate(
      plan.map(({id}) => id),
      {onError: () => syncQuery.refetch()},
    );
  }

  return (
    <>
      <View style={[layout.card, styles.card]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <AppText role="heading" variant="section">
              {dates.map(date => formatDate(date, 'dayMonth')).join(' – ')}
            </AppText>
            <AppText
              aria-live="polite"
              variant="label"
              color={plan.length > 0 ? 'success' : 'secondary'}>
              {t('trip.plannedCount', {
                plannedCount: plan.length,
                count: showCount,
              })}
            </AppText>
          </View>
          <TripActions trip={trip} />
        </View>
        <AppText variant="caption" color="secondary">
          {t('trip.explanation', {gapMin: GAP_MIN})}
        </AppText>
        {cancelledCount > 0 && (
          <ErrorText
            message={t('trip.cancelledNotice', {count: cancelledCount})}
          />
        )}
        {hasClash && <ErrorText message={t('trip.clashNotice')} />}
        {plan.length > 0 && (
          <Button
            icon="calendar-plus"
            label={t('trip.addToCalendar')}
            isBusy={sharing.isPending}
            onPress={shareCalendar}
          />
        )}
      </View>
      {syncQuery.error && !(syncQuery.error instanceof OfflineError) && (
        <RetryNotice error={syncQuery.error} onRetry={syncQuery.refetch} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
});
