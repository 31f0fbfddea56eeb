import {listConflicts} from '@bambalina/core/trips/planTrip';
import {isInPlan, type TripPerformance} from '@bambalina/core/trips/trip';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useFormatter} from '../../hooks/useFormatter';
import {useTicketLink} from '../../hooks/useTicketLink';
import {layout} from '../../styles/layout';
import type {TripPlanner} from './useTripPlanner';

interface PerformanceActionsProps {
  performance: TripPerformance;
  planner: TripPlanner;
}

export function PerformanceActions({
  performance,
  planner,
}: PerformanceActionsProps) {
  const {t} = useTranslation();
  const {choice, isCancelled, hasStarted, ticketUrl} = performance;
  const ticketLink = useTicketLink(() => ticketUrl);
  const isBookable = !isCancelled && !hasStarted;
  if (choice === 'dropped') {
    return (
      <Button
        icon="undo"
        label={t('trip.restore')}
        onPress={() => planner.applyAction('restore', performance)}
      />
    );
  }
  return (
    <View style={[layout.row, styles.actions]}>
      {isBookable && <PinButton performance={performance} planner={planner} />}
      <Button
        icon="close"
        label={t('trip.drop')}
        onPress={() => planner.dropPerformance(performance)}
        style={styles.action}
      />
      {isBookable && isInPlan(choice) && (
        <Button
          label={t('trip.tickets')}
          trailingIcon="open-in-new"
          isBusy={ticketLink.isPending}
          onPress={() => ticketLink.mutate()}
          style={styles.action}
        />
      )}
    </View>
  );
}

function PinButton({performance, planner}: PerformanceActionsProps) {
  const {t} = useTranslation();
  const {formatStartTime} = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPinned = performance.choice === 'pinned';
  const conflictingPins = listConflicts(planner.plan, performance)
    .filter(({choice}) => choice === 'pinned')
    .map(
      ({production, startsAt}) =>
        `${production.title} (${formatStartTime(startsAt, 'weekdayDayMonth')})`,
    );

  function togglePin() {
    if (!isPinned && conflictingPins.length > 0) {
      setIsConfirming(true);
    } else {
      planner.applyAction(isPinned ? 'unpin' : 'pin', performance);
    }
  }

  return (
    <>
      <Button
        variant={isPinned ? 'selected' : 'glass'}
        icon={isPinned ? 'pin' : 'pin-outline'}
        label={t(isPinned ? 'trip.pinned' : 'trip.pin')}
        aria-pressed={isPinned}
        accessibilityState={{selected: isPinned}}
        onPress={togglePin}
        style={styles.action}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('trip.replacePin.title')}
          message={t('trip.replacePin.message', {
            pins: conflictingPins.join(', '),
          })}
          confirmLabel={t('trip.replacePin.confirm')}
          onConfirm={() => planner.applyAction('pin', performance)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexWrap: 'wrap', gap: 6},
  action: {flexGrow: 1, paddingHorizontal: 6},
});
