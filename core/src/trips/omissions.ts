import type {Card} from '../catalogue/production';
import {groupByProduction, hasOverlap} from './interval';
import {getPlan, type Trip, type TripPerformance} from './trip';

export type OmissionReason =
  | {type: 'closesBefore' | 'opensAfter'; date: string}
  | {type: 'notLoaded' | 'noPerformances' | 'dropped' | 'fits'}
  | {type: 'clash'; titles: string[]};

/** A saved show that is not in the plan. */
export interface Omission {
  production: Card;
  reason: OmissionReason;
}

function explainUnavailable(trip: Trip, production: Card): OmissionReason {
  const show = trip.shows.find(item => item.production.id === production.id);
  const {openingDate, closingDate} = show?.production ?? production;
  if (closingDate !== null && closingDate < trip.startDate) {
    return {type: 'closesBefore', date: closingDate};
  }
  if (openingDate > trip.endDate) {
    return {type: 'opensAfter', date: openingDate};
  }
  return {type: show ? 'noPerformances' : 'notLoaded'};
}

function explainUnselected(
  performances: TripPerformance[],
  plan: TripPerformance[],
): OmissionReason {
  const overlapLists = performances
    .filter(({choice}) => choice !== 'dropped')
    .map(performance => plan.filter(other => hasOverlap(other, performance)));
  if (overlapLists.length === 0) {
    return {type: 'dropped'};
  }
  // The show or one of its performances was added after the last planning.
  if (overlapLists.some(overlaps => overlaps.length === 0)) {
    return {type: 'fits'};
  }
  const overlaps = [...new Set(overlapLists.flat())];
  return {
    type: 'clash',
    titles: overlaps.map(({production}) => production.title),
  };
}

/** `performances` is the result of `listPerformances` for `trip`. */
export function listOmissions(
  trip: Trip,
  savedProductions: Card[],
  performances: TripPerformance[],
): Omission[] {
  const plan = getPlan(performances);
  const groups = groupByProduction(
    performances.filter(({isCancelled}) => !isCancelled),
  );
  return savedProductions
    .filter(({id}) => !plan.some(({productionId}) => productionId === id))
    .map(production => {
      const group = groups.get(production.id);
      const reason = group
        ? explainUnselected(group, plan)
        : explainUnavailable(trip, production);
      return {production, reason};
    });
}
