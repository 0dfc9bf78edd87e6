import {
  type NavigationAction,
  type ParamListBase,
  type Router,
  StackActions,
  type StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;
type ResourceParams = { eventId?: string; userId?: string };
type NavigatePayload = { name: string; params?: ResourceParams };

function getResourceId({ eventId, userId }: ResourceParams = {}): string | undefined {
  return eventId ?? userId;
}

function convertAction(state: StackState, action: NavigationAction): NavigationAction {
  if (action.type !== 'NAVIGATE') return action;
  const { name, params } = action.payload as NavigatePayload;
  const focusedRoute = state.routes[state.index];
  const isOtherResource =
    focusedRoute?.name === name && getResourceId(focusedRoute.params) !== getResourceId(params);
  return isOtherResource ? StackActions.push(name, params) : action;
}

/** navigate would give the open screen another event or user. This opens a second screen instead. */
export function createStackRouter<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(state, convertAction(state, action) as Action, options),
  };
}
