import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import {ignoreStaleActions} from './ignoreStaleActions';

const OPTIONS = {
  routeNames: ['Tabs', 'Venue'],
  routeParamList: {},
  routeGetIdList: {},
};
const stackRouter = StackRouter({});
const {getStateForAction} = ignoreStaleActions(stackRouter);
const state = stackRouter.getRehydratedState(
  {
    routes: [
      {name: 'Tabs'},
      {key: 'top', name: 'Venue', params: {venueId: 'colon'}},
    ],
  },
  OPTIONS,
);

function countRoutesAfter(action: Parameters<typeof getStateForAction>[1]) {
  return getStateForAction(state, action, OPTIONS)?.routes.length;
}

test('a double tap does not open the same screen twice', () => {
  expect(countRoutesAfter(StackActions.push('Venue', {venueId: 'colon'}))).toBe(
    2,
  );
});

test('the same screen opens again for another record', () => {
  expect(countRoutesAfter(StackActions.push('Venue', {venueId: 'maipo'}))).toBe(
    3,
  );
});

test('a screen that has already closed cannot close another', () => {
  expect(countRoutesAfter({...CommonActions.goBack(), source: 'closed'})).toBe(
    2,
  );
});

test('the top screen can close itself', () => {
  expect(countRoutesAfter({...CommonActions.goBack(), source: 'top'})).toBe(1);
});

test('Android’s back button closes the top screen', () => {
  expect(countRoutesAfter(CommonActions.goBack())).toBe(1);
});
