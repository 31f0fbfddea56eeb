import type {Card} from '../catalogue/production';
import {MAX_ID_COUNT} from './routes';
import {getPerformanceKey, isInPlan, type Trip, type TripShow} from './trip';
import {isWithinTrip, type TripRange} from './tripRange';

export function createTrip(range: TripRange): Trip {
  return {...range, shows: [], choices: {}, isPlanned: false};
}

/** Lists the shows in the plan, each with only its performances in the plan. */
function listPlannedShows(trip: Trip): TripShow[] {
  return trip.shows
    .map(show => ({
      ...show,
      performances: show.performances.filter(
        ({startsAt}) =>
          isInPlan(
            trip.choices[getPerformanceKey(show.production, startsAt)],
          ) && isWithinTrip(trip, startsAt),
      ),
    }))
    .filter(({performances}) => performances.length > 0);
}

/** Includes the planned shows, since marking one as seen takes it off the watchlist. */
export function listRequiredProductionIds(
  trip: Trip,
  savedProductions: Card[],
): string[] {
  const productions = [
    ...listPlannedShows(trip).map(({production}) => production),
    ...savedProductions,
  ];
  const ids = new Set(productions.map(({id}) => id));
  return [...ids].slice(0, MAX_ID_COUNT).sort();
}

function keepRemovedPerformances(trip: Trip, fetchedShows: TripShow[]) {
  const showsById = new Map(
    fetchedShows.map(show => [show.production.id, show]),
  );
  for (const plannedShow of listPlannedShows(trip)) {
    const {id} = plannedShow.production;
    const show = showsById.get(id) ?? {...plannedShow, performances: []};
    const startTimes = show.performances.map(({startsAt}) => startsAt);
    const removed = plannedShow.performances
      .filter(({startsAt}) => !startTimes.includes(startsAt))
      .map(performance => ({...performance, isCancelled: true}));
    showsById.set(id, {
      ...show,
      performances: [...show.performances, ...removed],
    });
  }
  return [...showsById.values()];
}

/**
 * Stores the server's response without planning again. A performance of the
 * plan that the server no longer has stays in it, marked as cancelled.
 */
export function updateTripShows(trip: Trip, fetchedShows: TripShow[]): Trip {
  const shows = keepRemovedPerformances(trip, fetchedShows);
  const keys = new Set(
    shows.flatMap(({production, performances}) =>
      performances.map(({startsAt}) => getPerformanceKey(production, startsAt)),
    ),
  );
  const choices = Object.fromEntries(
    Object.entries(trip.choices).filter(([key]) => keys.has(key)),
  );
  return {...trip, shows, choices};
}
