import {listOmissions, type Omission} from '@bambalina/core/trips/omissions';
import {isInPlan, type TripPerformance} from '@bambalina/core/trips/trip';
import {getTripDate, listTripDates} from '@bambalina/core/trips/tripRange';
import type {TripPlanner} from './useTripPlanner';

export const PLAN_VIEW = 'plan';
export const ALL_DAYS_VIEW = 'allDays';

export type AgendaItem = {key: string} & (
  | {type: 'day'; date: string; performanceCount: number}
  | {type: 'freeDay' | 'omissionsHeading'}
  | {type: 'performance'; performance: TripPerformance}
  | {type: 'omission'; omission: Omission}
);

function listDayItems(
  {performances}: TripPlanner,
  date: string,
  view: string,
): AgendaItem[] {
  const dayPerformances = performances.filter(
    ({startsAt}) => getTripDate(startsAt) === date,
  );
  const rows: AgendaItem[] = dayPerformances
    .filter(({choice}) => view !== PLAN_VIEW || isInPlan(choice))
    .map(performance => ({
      type: 'performance',
      key: performance.key,
      performance,
    }));
  if (rows.length === 0 && dayPerformances.length > 0) {
    rows.push({type: 'freeDay', key: `freeDay ${date}`});
  }
  return [
    {type: 'day', key: date, date, performanceCount: dayPerformances.length},
    ...rows,
  ];
}

function listOmissionItems({
  trip,
  savedProductions,
  performances,
}: TripPlanner): AgendaItem[] {
  const rows: AgendaItem[] = listOmissions(
    trip,
    savedProductions,
    performances,
  ).map(omission => ({
    type: 'omission',
    key: omission.production.id,
    omission,
  }));
  return rows.length > 0
    ? [{type: 'omissionsHeading', key: 'omissionsHeading'}, ...rows]
    : [];
}

/** `view` is `PLAN_VIEW`, `ALL_DAYS_VIEW` or one date of the trip. */
export function listAgendaItems(
  planner: TripPlanner,
  view: string,
): AgendaItem[] {
  const dates = [PLAN_VIEW, ALL_DAYS_VIEW].includes(view)
    ? listTripDates(planner.trip)
    : [view];
  const dayItems = dates.flatMap(date => listDayItems(planner, date, view));
  return view === PLAN_VIEW && planner.trip.isPlanned
    ? [...dayItems, ...listOmissionItems(planner)]
    : dayItems;
}
