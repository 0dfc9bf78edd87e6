import {
  DarkTheme,
  DefaultTheme,
  getActionFromState,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { type PropsWithChildren, useEffect, useEffectEvent, useRef, useState } from 'react';

import { LINKING_CONFIG, type LinkState, parseLink } from '@/app/linking';
import type { StackParams } from '@/app/route-params';
import { useTheme } from '@/hooks/app/use-theme';

// React Navigation would drop a link whose screen is not available yet. Without prefixes it ignores
// every incoming link, and NavigationRoot opens them instead.
const LINKING: LinkingOptions<StackParams> = {
  prefixes: [],
  config: LINKING_CONFIG,
  getInitialURL: () => null,
};

/** Opens each link as soon as its screen is available, which can be after sign-in and onboarding. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [launchLink] = useState(() => parseLink(getLinkingURL()));
  const pendingLinkRef = useRef<LinkState>(undefined);

  function hasRoute(routeName: string): boolean {
    return (
      navigationRef.isReady() &&
      navigationRef.getRootState()?.routeNames.includes(routeName) === true
    );
  }

  function canOpenLink(link: LinkState): boolean {
    return link.routes.every(({ name }) => hasRoute(name));
  }

  function openPendingLink() {
    const link = pendingLinkRef.current;
    if (!link) return;
    const action = canOpenLink(link) ? getActionFromState(link, LINKING_CONFIG) : undefined;
    // A link that a member cannot open, such as one for hosts, must not wait for the next user.
    if (action || hasRoute('Tabs')) pendingLinkRef.current = undefined;
    if (action) navigationRef.dispatch(action);
  }

  function handleReady() {
    if (launchLink && !canOpenLink(launchLink) && !pendingLinkRef.current)
      pendingLinkRef.current = launchLink;
    openPendingLink();
  }

  const handleUrl = useEffectEvent((url: string) => {
    clearInitialURL();
    pendingLinkRef.current = parseLink(url);
    openPendingLink();
  });
  useEffect(() => {
    // expo-linking keeps the latest URL for the life of the process, so a new Android activity or
    // iOS scene would open it again.
    clearInitialURL();
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  const theme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      initialState={launchLink}
      theme={{ ...theme, colors: { ...theme.colors, background: colors.background } }}
      onReady={handleReady}
      onStateChange={openPendingLink}
    >
      {children}
    </NavigationContainer>
  );
}
