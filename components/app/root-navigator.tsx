import { useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { StartupScreen } from '@/components/app/startup-screen';
import { NotificationDelivery } from '@/components/notifications/notification-delivery';
import { DURATIONS_MS } from '@/constants/theme';
import { useAccountQuery } from '@/hooks/account/use-account';
import { useOwnProfileQuery } from '@/hooks/account/use-own-profile';
import { useSession } from '@/hooks/app/use-session';
import { useSignedOutCleanup } from '@/hooks/app/use-signed-out-cleanup';
import { useTheme } from '@/hooks/app/use-theme';

// A route that is in none of these lists would be open to everyone.
const SIGNED_OUT_ROUTES = ['welcome', 'sign-in/email', 'sign-in/code'];
const ONBOARDING_ROUTES = ['onboarding'];
const SIGNED_IN_ROUTES = [
  '(tabs)',
  'notifications',
  'profiles/[userId]',
  'events/[eventId]/index',
  'events/[eventId]/live',
  'events/[eventId]/people',
  'settings/profile',
  'settings/location',
  'settings/privacy',
  'settings/preview',
  'settings/blocked',
  'settings/delete-account',
];
const HOST_ROUTES = [
  'events/new',
  'events/[eventId]/edit',
  'events/[eventId]/check-in',
  'events/[eventId]/rounds',
  'events/[eventId]/summary',
];

function renderRoutes(routeNames: string[], isAllowed: boolean) {
  return (
    <Stack.Protected guard={isAllowed}>
      {routeNames.map((name) => (
        <Stack.Screen key={name} name={name} />
      ))}
    </Stack.Protected>
  );
}

export function RootNavigator() {
  const { isMotionReduced } = useTheme();
  const isSignedIn = useSession().session !== null;
  const isRestoringCache = useIsRestoring();
  const accountQuery = useAccountQuery();
  const hasProfile = accountQuery.data?.hasProfile === true;
  const isHost = accountQuery.data?.roles.includes('host') === true;
  const profileQuery = useOwnProfileQuery({ enabled: hasProfile });
  useSignedOutCleanup();

  useEffect(() => {
    if (!isRestoringCache) hideSplashScreen();
  }, [isRestoringCache]);

  if (isRestoringCache) return null;
  if (isSignedIn && !accountQuery.data) return <StartupScreen query={accountQuery} />;
  if (hasProfile && !profileQuery.data) return <StartupScreen query={profileQuery} />;

  // Screens open as cards, because a native iOS modal would cover toasts.
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which conflicts with the map and the slider.
          ...(route.name === 'settings/location' && { fullScreenGestureEnabled: false }),
          ...(isMotionReduced && {
            animation: 'fade',
            animationDuration: DURATIONS_MS.reducedMotionFade,
          }),
        })}
      >
        {renderRoutes(SIGNED_OUT_ROUTES, !isSignedIn)}
        {renderRoutes(ONBOARDING_ROUTES, isSignedIn && !hasProfile)}
        {renderRoutes(SIGNED_IN_ROUTES, hasProfile)}
        {renderRoutes(HOST_ROUTES, hasProfile && isHost)}
      </Stack>
      {hasProfile && <NotificationDelivery />}
    </>
  );
}
