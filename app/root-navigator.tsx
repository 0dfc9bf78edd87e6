import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { StackParams } from '@/app/route-params';
import { createStackRouter } from '@/app/stack-router';
import { type RouteAccess, STACK_ROUTES } from '@/app/stack-routes';
import { RoundAlertBar } from '@/components/live-event/round-alert-bar';
import { NotificationDelivery } from '@/components/shell/notification-delivery';
import { StartupScreen } from '@/components/shell/startup-screen';
import { DURATIONS_MS } from '@/constants/theme';
import { useAccountQuery } from '@/hooks/account/use-account';
import { useDeletionRequestCleanup } from '@/hooks/account/use-account-deletion';
import { useOwnProfileQuery } from '@/hooks/account/use-own-profile';
import { useSession } from '@/hooks/app/use-session';
import { useTheme } from '@/hooks/app/use-theme';
import { useHasUnsavedOnboardingEdits } from '@/hooks/onboarding/use-onboarding-draft';
import { useSignedOutCleanup } from '@/hooks/shell/use-signed-out-cleanup';

const Stack = createNativeStackNavigator<StackParams>();
const ROUTE_NAMES = Object.keys(STACK_ROUTES) as (keyof StackParams)[];

function renderRoute<Name extends keyof StackParams>(name: Name) {
  const { options, renderScreen } = STACK_ROUTES[name];
  return (
    <Stack.Screen key={name} name={name} options={options}>
      {({ route }) => renderScreen(route.params as StackParams[Name])}
    </Stack.Screen>
  );
}

export function RootNavigator() {
  const { isMotionReduced } = useTheme();
  const isSignedIn = useSession().session !== null;
  const isRestoringCache = useIsRestoring();
  const accountQuery = useAccountQuery();
  const hasUnsavedOnboardingEdits = useHasUnsavedOnboardingEdits();
  const hasProfile = accountQuery.data?.hasProfile === true && !hasUnsavedOnboardingEdits;
  const isHost = accountQuery.data?.roles.includes('host') === true;
  const profileQuery = useOwnProfileQuery({ enabled: hasProfile });
  useSignedOutCleanup();
  useDeletionRequestCleanup();

  useEffect(() => {
    if (!isRestoringCache) hideSplashScreen();
  }, [isRestoringCache]);

  if (isRestoringCache) return null;
  if (isSignedIn && !accountQuery.data) return <StartupScreen query={accountQuery} />;
  if (hasProfile && !profileQuery.data) return <StartupScreen query={profileQuery} />;

  const isAllowed: Record<RouteAccess, boolean> = {
    signedOut: !isSignedIn,
    onboarding: isSignedIn && !hasProfile,
    member: hasProfile,
    host: hasProfile && isHost,
    public: true,
  };

  // Screens open as cards, because a native iOS modal would cover toasts.
  return (
    <>
      <Stack.Navigator
        UNSTABLE_router={createStackRouter}
        layout={({ state, children }) => (
          <RoundAlertBar routeName={state.routes[state.index]?.name} hasProfile={hasProfile}>
            {children}
          </RoundAlertBar>
        )}
        screenOptions={{
          headerShown: false,
          ...(isMotionReduced && {
            animation: 'fade',
            animationDuration: DURATIONS_MS.reducedMotionFade,
          }),
        }}
      >
        {ROUTE_NAMES.filter((name) => isAllowed[STACK_ROUTES[name].access]).map(renderRoute)}
      </Stack.Navigator>
      {hasProfile && <NotificationDelivery />}
    </>
  );
}
