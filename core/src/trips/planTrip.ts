import {extendSelection} from './extendSelection';
import {hasConflict} from './interval';
import {
  getPlan,
  listPerformances,
  type Choice,
  type Trip,
  type TripContext,
  type TripPerformance,
} from './trip';

function isCandidate(performance: TripPerformance): boolean {
  const {choice, isSaved, isCancelled, hasStarted} = performance;
  return isSaved && !isCancelled && !hasStarted && choice !== 'dropped';
}

function selectPlan(performances: TripPerformance[]): TripPerformance[] {
  // A longer running time can make two pins overlap, so they are searched too.
  const fixed = extendSelection(
    [],
    getPlan(performances).filter(
      ({choice, hasStarted}) => choice === 'pinned' || hasStarted,
    ),
  );
  const candidates = performances.filter(isCandidate);
  const newPlan = extendSelection(fixed, candidates);
  const previous = candidates.filter(({choice}) => choice === 'planned');
  if (previous.length === 0) {
    return newPlan;
  }
  const keptPlan = extendSelection(
    extendSelection(fixed, previous),
    candidates,
  );
  return newPlan.length > keptPlan.length ? newPlan : keptPlan;
}

/**
 * Fits as many saved shows as it can around the pins and what has already
 * started. A previous plan is rearranged only when that fits more shows.
 */
export function planTrip(trip: Trip, context: TripContext): Trip {
  const choices = Object.fromEntries(
    Object.entries(trip.choices).filter(([, choice]) => choice === 'dropped'),
  );
  for (const {key, choice} of selectPlan(listPerformances(trip, context))) {
    choices[key] = choice ?? 'planned';
  }
  return {...trip, choices, isPlanned: true};
}

/** Lists the performances of `plan` that cannot share it with `performance`. */
export function listConflicts(
  plan: TripPerformance[],
  performance: TripPerformance,
): TripPerformance[] {
  return plan.filter(
    other => other.key !== performance.key && hasConflict(other, performance),
  );
}

export type TripAction = 'pin' | 'unpin' | 'drop' | 'restore';

/** A pin replaces whatever conflicts with it. A planned trip is planned again. */
export function applyTripAction(
  trip: Trip,
  context: TripContext,
  action: TripAction,
  performance: TripPerformance,
): Trip {
  const choiceByAction: Record<TripAction, Choice | undefined> = {
    pin: 'pinned',
    unpin: trip.isPlanned ? 'planned' : undefined,
    drop: 'dropped',
    restore: undefined,
  };
  const choices = {...trip.choices, [performance.key]: choiceByAction[action]};
  if (action === 'pin') {
    const plan = getPlan(listPerformances(trip, context));
    for (const {key} of listConflicts(plan, performance)) {
      choices[key] = undefined;
    }
  }
  const editedTrip = {...trip, choices};
  return trip.isPlanned ? planTrip(editedTrip, context) : editedTrip;
}
