import type {
  NavigationAction,
  NavigationState,
  Router,
  StackActionType,
} from '@react-navigation/native';

function isRepeatedPush({ routes, index }: NavigationState, action: StackActionType): boolean {
  const route = routes[index];
  return (
    action.type === 'PUSH' &&
    action.payload.name === route?.name &&
    JSON.stringify(action.payload.params) === JSON.stringify(route.params)
  );
}

/** Overrides a stack's `router`, so that a double tap on a card opens its screen once. */
export function ignoreRepeatedPush<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      isRepeatedPush(state, action as StackActionType)
        ? state
        : router.getStateForAction(state, action, options),
  };
}
