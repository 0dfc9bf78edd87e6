import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the first allowed screen when a link opened this one directly. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    const [firstRouteName] = navigation.getState()?.routeNames ?? [];
    if (firstRouteName) navigation.dispatch(StackActions.replace(firstRouteName));
  };
}
