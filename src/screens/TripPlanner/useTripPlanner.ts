import {
  applyTripAction,
  planTrip,
  type TripAction,
} from '@bambalina/core/trips/planTrip';
import {
  getPlan,
  listPerformances,
  type Trip,
  type TripPerformance,
} from '@bambalina/core/trips/trip';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../hooks/useNow';
import {useToast} from '../../hooks/useToast';
import {
  useSavedProductions,
  useTripSync,
  useUpdateTrip,
} from '../../hooks/useTrips';

export function useTripPlanner(trip: Trip) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const now = useNow();
  const savedProductions = useSavedProductions(trip.market);
  const updateTrip = useUpdateTrip(trip.market);
  const syncQuery = useTripSync(trip);
  const context = useMemo(
    () => ({savedProductions, now}),
    [savedProductions, now],
  );
  const performances = useMemo(
    () => listPerformances(trip, context),
    [trip, context],
  );

  function editTrip(applyEdit: (current: Trip) => Trip) {
    updateTrip(current => current && applyEdit(current)).catch(() =>
      showToast({message: t('common.storageFailed')}),
    );
  }

  function applyAction(action: TripAction, performance: TripPerformance) {
    editTrip(current => applyTripAction(current, context, action, performance));
  }

  function dropPerformance(performance: TripPerformance) {
    applyAction('drop', performance);
    showToast({
      message: t('trip.droppedToast', {title: performance.production.title}),
      action: {
        label: t('trip.undo'),
        onPress: () =>
          editTrip(current => ({...current, choices: trip.choices})),
      },
    });
  }

  return {
    trip,
    savedProductions,
    performances,
    plan: getPlan(performances),
    syncQuery,
    planTrip: () => editTrip(current => planTrip(current, context)),
    applyAction,
    dropPerformance,
  };
}

export type TripPlanner = ReturnType<typeof useTripPlanner>;
