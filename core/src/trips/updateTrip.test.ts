import {expect, test} from 'vitest';
import {
  applyAction,
  buildContext,
  buildShow,
  buildTrip,
  listPlan,
  listPlanIds,
} from '../../test/tripFixtures';
import {planTrip} from './planTrip';
import {listPerformances} from './trip';
import {listRequiredProductionIds, updateTripShows} from './updateTrip';

const hamlet = buildShow('Hamlet', ['05 19:30', '06 19:30']);
const trip = applyAction(buildTrip(hamlet), 'pin', 'Hamlet 05 19:30');
const context = buildContext(trip);

test.each([
  ['performance', [buildShow('Hamlet', [])]],
  ['production', []],
])('a pin is marked as cancelled when its %s is deleted', (_record, shows) => {
  expect(listPerformances(updateTripShows(trip, shows), context)).toMatchObject(
    [{id: 'Hamlet 05 19:30', isCancelled: true}],
  );
});

test('planning replaces a cancelled performance', () => {
  const updatedTrip = updateTripShows(trip, [
    buildShow('Hamlet', ['06 19:30']),
  ]);
  expect(listPlanIds(planTrip(updatedTrip, context))).toEqual([
    'Hamlet 06 19:30',
  ]);
});

test('a pin survives its performance being recreated with a new id', () => {
  const performances = [{...hamlet.performances[0], id: 'new'}];
  expect(
    listPlan(updateTripShows(trip, [{...hamlet, performances}])),
  ).toMatchObject([{id: 'new', choice: 'pinned'}]);
});

test('a pin outside new dates is removed, not marked as cancelled', () => {
  const shortenedTrip = {...trip, startDate: '2027-02-06'};
  expect(
    updateTripShows(shortenedTrip, [buildShow('Hamlet', ['06 19:30'])]).choices,
  ).toEqual({});
});

test('a planned show is still requested after it leaves the watchlist', () => {
  expect(listRequiredProductionIds(trip, [])).toEqual(['Hamlet']);
});
