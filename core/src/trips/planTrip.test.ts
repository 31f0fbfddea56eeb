import {describe, expect, test} from 'vitest';
import {
  applyAction,
  buildContext,
  buildShow,
  buildTrip,
  listPlanIds,
} from '../../test/tripFixtures';
import {planTrip} from './planTrip';
import {updateTripShows} from './updateTrip';

function planShows(...shows) {
  const trip = buildTrip(...shows);
  return planTrip(trip, buildContext(trip));
}

test.each([
  {runtimeMin: 120, nextTime: '16:45', expectedCount: 2},
  {runtimeMin: 120, nextTime: '16:44', expectedCount: 1},
  {runtimeMin: null, nextTime: '17:45', expectedCount: 2},
  {runtimeMin: null, nextTime: '17:44', expectedCount: 1},
])(
  'a 14:00 show of $runtimeMin minutes and one at $nextTime give a plan of $expectedCount',
  ({runtimeMin, nextTime, expectedCount}) => {
    const trip = planShows(
      buildShow('Hamlet', ['06 14:00'], {runtimeMin}),
      buildShow('Medea', [`06 ${nextTime}`]),
    );
    expect(listPlanIds(trip)).toHaveLength(expectedCount);
  },
);

test('a show with one performance gets it, and a flexible show moves', () => {
  const trip = planShows(
    buildShow('Hamlet', ['05 19:00', '06 19:00']),
    buildShow('Medea', ['05 19:30']),
  );
  expect(listPlanIds(trip)).toEqual(['Medea 05 19:30', 'Hamlet 06 19:00']);
});

test('a large trip fits all 28 shows where the earliest-end choice fits 14', () => {
  const shows = Array.from({length: 14}, (_, index) => {
    const day = String(index + 1).padStart(2, '0');
    return [
      buildShow(`Flexible ${day}`, [`${day} 14:00`, `${day} 19:30`]),
      buildShow(`Matinee ${day}`, [`${day} 14:30`]),
    ];
  });
  expect(listPlanIds(planShows(...shows.flat()))).toHaveLength(28);
});

describe('with Hamlet planned for the 5th and Medea for the 6th', () => {
  const times = ['05 19:30', '06 19:30', '07 19:30'];
  const trip = planShows(buildShow('Hamlet', times), buildShow('Medea', times));

  test('pinning a planned performance moves nothing', () => {
    expect(listPlanIds(applyAction(trip, 'pin', 'Medea 06 19:30'))).toEqual([
      'Hamlet 05 19:30',
      'Medea 06 19:30',
    ]);
  });

  test('a pin moves the show that it displaces', () => {
    expect(listPlanIds(applyAction(trip, 'pin', 'Medea 05 19:30'))).toEqual([
      'Medea 05 19:30',
      'Hamlet 06 19:30',
    ]);
  });

  test('a drop moves that show and leaves the other', () => {
    expect(listPlanIds(applyAction(trip, 'drop', 'Hamlet 05 19:30'))).toEqual([
      'Medea 06 19:30',
      'Hamlet 07 19:30',
    ]);
  });

  test('a past performance stays after its show leaves the watchlist', () => {
    const context = {
      savedProductions: [],
      now: Date.parse('2027-02-06T10:00Z'),
    };
    expect(listPlanIds(planTrip(trip, context))).toEqual(['Hamlet 05 19:30']);
  });
});

test('a performance that has started is not added to a plan', () => {
  const trip = buildTrip(buildShow('Hamlet', ['05 19:30', '06 19:30']));
  const context = buildContext(trip, '2027-02-05T19:31Z');
  expect(listPlanIds(planTrip(trip, context))).toEqual(['Hamlet 06 19:30']);
});

describe('with the Hamlet matinee pinned', () => {
  const medea = buildShow('Medea', ['06 15:00', '06 17:00']);
  const trip = applyAction(
    buildTrip(buildShow('Hamlet', ['06 14:00', '07 14:00']), medea),
    'pin',
    'Hamlet 06 14:00',
  );

  test('a clashing pin replaces it', () => {
    expect(listPlanIds(applyAction(trip, 'pin', 'Medea 06 15:00'))).toEqual([
      'Medea 06 15:00',
    ]);
  });

  test('a second pin of the same show replaces it', () => {
    expect(listPlanIds(applyAction(trip, 'pin', 'Hamlet 07 14:00'))).toEqual([
      'Hamlet 07 14:00',
    ]);
  });

  test('planning keeps one of two pins that a longer running time made clash', () => {
    const clashingTrip = updateTripShows(
      applyAction(trip, 'pin', 'Medea 06 17:00'),
      [buildShow('Hamlet', ['06 14:00'], {runtimeMin: 200}), medea],
    );
    expect(
      listPlanIds(planTrip(clashingTrip, buildContext(trip))),
    ).toHaveLength(1);
  });
});
