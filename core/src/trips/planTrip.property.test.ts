import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {
  applyAction,
  buildContext,
  buildShow,
  buildTrip,
  listPlan,
} from '../../test/tripFixtures';
import {planTrip} from './planTrip';
import {listPerformances} from './trip';

vi.setConfig({testTimeout: 60_000});

const SEED = 2027;
const TIMES = [
  '00:30',
  '11:00',
  '14:30',
  '15:00',
  '17:15',
  '19:00',
  '19:30',
  '20:00',
  '22:15',
];

/** Generates a planned trip, after a few pins and drops. */
function generatePlannedTrips({dayCount, minShowCount, maxShowCount}) {
  const time = fc
    .tuple(fc.integer({min: 1, max: dayCount}), fc.constantFrom(...TIMES))
    .map(([day, clockTime]) => `${String(day).padStart(2, '0')} ${clockTime}`);
  const show = fc.record({
    times: fc.uniqueArray(time, {minLength: 1, maxLength: 5}),
    runtimeMin: fc.constantFrom(null, 60, 90, 120, 121, 165, 240, 420),
  });
  return fc
    .tuple(
      fc.array(show, {
        minLength: minShowCount,
        maxLength: maxShowCount,
        size: 'max',
      }),
      fc.array(fc.tuple(fc.constantFrom('pin', 'drop'), fc.nat()), {
        maxLength: 4,
      }),
    )
    .map(([shows, actions]) => {
      let trip = buildTrip(
        ...shows.map(({times, runtimeMin}, index) =>
          buildShow(`Show ${index}`, times, {runtimeMin}),
        ),
      );
      const performances = trip.shows.flatMap(item => item.performances);
      for (const [action, index] of actions) {
        trip = applyAction(
          trip,
          action,
          performances[index % performances.length].id,
        );
      }
      return planTrip(trip, buildContext(trip));
    });
}

const smallTrips = fc
  .integer({min: 1, max: 4})
  .chain(dayCount =>
    generatePlannedTrips({dayCount, minShowCount: 1, maxShowCount: 8}),
  );
const largeTrips = generatePlannedTrips({
  dayCount: 14,
  minShowCount: 13,
  maxShowCount: 60,
});

/** Restates the rule, so that the planner's own intervals are not the oracle. */
function canAttendBoth(left, right) {
  const canFollow = (first, second) =>
    (Date.parse(second.startsAt) - Date.parse(first.startsAt)) / 60_000 >=
    (first.production.runtimeMin ?? 180) + 45;
  return (
    left.production.id !== right.production.id &&
    (canFollow(left, right) || canFollow(right, left))
  );
}

/** Tries every way to choose at most one performance of each group. */
function countBestByBruteForce([group, ...otherGroups], chosen = []) {
  if (!group) {
    return chosen.length;
  }
  const pin = group.find(({choice}) => choice === 'pinned');
  const counts = (pin ? [pin] : group)
    .filter(
      item =>
        item.choice !== 'dropped' &&
        chosen.every(other => canAttendBoth(item, other)),
    )
    .map(item => countBestByBruteForce(otherGroups, [...chosen, item]));
  return Math.max(
    ...counts,
    pin ? -Infinity : countBestByBruteForce(otherGroups, chosen),
  );
}

test('a plan of up to 4 days and 8 shows is as large as the brute-force best', () => {
  const property = fc.property(smallTrips, trip => {
    const performances = listPerformances(trip, buildContext(trip));
    const groups = trip.shows.map(({production}) =>
      performances.filter(item => item.production === production),
    );
    expect(listPlan(trip)).toHaveLength(countBestByBruteForce(groups));
  });
  fc.assert(property, {seed: SEED, numRuns: 400});
});

test.each([
  {size: 'small', trips: smallTrips, numRuns: 1000},
  {size: 'large', trips: largeTrips, numRuns: 50},
])(
  'a plan of a $size trip never clashes or repeats a show',
  ({trips, numRuns}) => {
    const property = fc.property(trips, trip =>
      listPlan(trip).every((performance, index, plan) =>
        plan.slice(index + 1).every(other => canAttendBoth(performance, other)),
      ),
    );
    fc.assert(property, {seed: SEED, numRuns});
  },
);

test('planning a trip again changes nothing', () => {
  const property = fc.property(fc.oneof(smallTrips, largeTrips), trip => {
    expect(planTrip(trip, buildContext(trip)).choices).toEqual(trip.choices);
  });
  fc.assert(property, {seed: SEED, numRuns: 50});
});
