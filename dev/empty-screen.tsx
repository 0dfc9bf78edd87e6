import { Text } from 'react-native';

import { STACK_ROUTES } from '@/app/stack-routes';
import { TAB_ROUTES } from '@/app/tab-routes';

/** The benchmark sets this localStorage entry to a route's name. */
const EMPTY_ROUTE_KEY = 'housewarm.dev.emptyRoute';

/** Replaces that route's screen with one line of text, as the baseline of its navigator. */
export function installEmptyScreen(): void {
  const emptyRouteName = localStorage.getItem(EMPTY_ROUTE_KEY);
  for (const [name, route] of Object.entries({ ...STACK_ROUTES, ...TAB_ROUTES })) {
    if (name === emptyRouteName) route.renderScreen = () => <Text>Empty screen</Text>;
  }
}
