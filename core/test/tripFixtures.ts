import {applyTripAction} from '../src/trips/planTrip';
import {getPlan, listPerformances} from '../src/trips/trip';
import {createTrip} from '../src/trips/updateTrip';

/** Each of `times` is a day of February 2027 and a time, as in `06 19:30`. */
export function buildShow(title, times, productionFields = {}) {
  return {
    production: {
      id: title,
      title,
      runtimeMin: 120,
      openingDate: '2020-01-01',
      closingDate: null,
      ...productionFields,
    },
    ticketUrl: null,
    performances: times.map(time => ({
      id: `${title} ${time}`,
      startsAt: `2027-02-${time.replace(' ', 'T')}:00+00:00`,
      isCancelled: false,
    })),
  };
}

export function buildTrip(...shows) {
  const range = {market: 'WE', startDate: '2027-02-01', endDate: '2027-02-14'};
  return {...createTrip(range), shows};
}

/** Every show of `trip` is on the watchlist. */
export function buildContext(trip, now = '2027-01-07T19:00Z') {
  return {
    savedProductions: trip.shows.map(({production}) => production),
    now: Date.parse(now),
  };
}

export function listPlan(trip) {
  return getPlan(listPerformances(trip, buildContext(trip)));
}

export function listPlanIds(trip) {
  return listPlan(trip).map(({id}) => id);
}

export function applyAction(trip, action, performanceId) {
  const context = buildContext(trip);
  const performance = listPerformances(trip, context).find(
    ({id}) => id === performanceId,
  );
  return applyTripAction(trip, context, action, performance);
}
