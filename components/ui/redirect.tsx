import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RouteParams } from '@/hooks/app/use-stack-navigation';

type RedirectProps<Name extends keyof RouteParams> = { name: Name; params?: RouteParams[Name] };

/** Replaces its screen with the route name, once that screen is focused. */
export function Redirect<Name extends keyof RouteParams>({ name, params }: RedirectProps<Name>) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const replaceScreen = useEffectEvent(() =>
    navigation.dispatch(StackActions.replace(name, params)),
  );
  useEffect(() => {
    if (!isFocused) return;
    // A navigator stores its first state after its screens' effects, which would undo the action.
    const timer = setTimeout(() => replaceScreen());
    return () => clearTimeout(timer);
  }, [isFocused]);
  return null;
}
