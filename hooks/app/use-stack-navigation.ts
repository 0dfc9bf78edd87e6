import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The parameters of each screen, as app/route-params.ts declares them. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** A tab passes the actions that it cannot handle to the stack, so this works on every screen. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
