import {expect, test} from 'vitest';
import {
  applyAction,
  buildContext,
  buildShow,
  buildTrip,
} from '../../test/tripFixtures';
import {listOmissions} from './omissions';
import {listPerformances} from './trip';

function listReasons(trip, context = buildContext(trip)) {
  const performances = listPerformances(trip, context);
  return listOmissions(trip, context.savedProductions, performances).map(
    ({reason}) => reason,
  );
}

test('a clash names the planned shows in the way', () => {
  const trip = buildTrip(
    buildShow('Hamlet', ['06 19:30']),
    buildShow('Medea', ['06 20:00']),
  );
  expect(listReasons(applyAction(trip, 'pin', 'Hamlet 06 19:30'))).toEqual([
    {type: 'clash', titles: ['Hamlet']},
  ]);
});

test('a show whose performances are all dropped says so', () => {
  const trip = buildTrip(buildShow('Hamlet', ['06 19:30']));
  expect(listReasons(applyAction(trip, 'drop', 'Hamlet 06 19:30'))).toEqual([
    {type: 'dropped'},
  ]);
});

test('a show with a free performance says that it fits', () => {
  expect(listReasons(buildTrip(buildShow('Hamlet', ['06 19:30'])))).toEqual([
    {type: 'fits'},
  ]);
});

test('a show saved since the last response says that it is not loaded', () => {
  const context = buildContext(buildTrip(buildShow('Hamlet', [])));
  expect(listReasons(buildTrip(), context)).toEqual([{type: 'notLoaded'}]);
});

test.each([
  [{closingDate: '2027-01-31'}, {type: 'closesBefore', date: '2027-01-31'}],
  [{openingDate: '2027-02-15'}, {type: 'opensAfter', date: '2027-02-15'}],
  [{closingDate: '2027-02-01'}, {type: 'noPerformances'}],
])('a show with no performances and %j gives %j', (runDates, expected) => {
  expect(listReasons(buildTrip(buildShow('Hamlet', [], runDates)))).toEqual([
    expected,
  ]);
});
