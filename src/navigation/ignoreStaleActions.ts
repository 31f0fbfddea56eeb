import type {
  CommonActions,
  NavigationAction,
  NavigationState,
  Router,
  StackActionType,
} from '@react-navigation/native';

function isStaleAction(
  {routes, index}: NavigationState,
  action: StackActionType | CommonActions.Action,
): boolean {
  const topRoute = routes[index];
  switch (action.type) {
    case 'PUSH':
      return (
        action.payload.name === topRoute?.name &&
        JSON.stringify(action.payload.params) ===
          JSON.stringify(topRoute.params)
      );
    case 'GO_BACK':
      // Android's back button sends no source.
      return action.source !== undefined && action.source !== topRoute?.key;
    default:
      return false;
  }
}

/**
 * Overrides a stack router to ignore the second push of a double tap, and a
 * `goBack` from a screen that the user left while its request was in flight.
 */
export function ignoreStaleActions<
  State extends NavigationState,
  Action extends NavigationAction,
>(
  router: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction: (state, action, options) =>
      isStaleAction(state, action as StackActionType)
        ? state
        : router.getStateForAction(state, action, options),
  };
}
