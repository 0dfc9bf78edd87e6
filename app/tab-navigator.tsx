import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from '@/app/route-params';
import { TAB_ROUTES } from '@/app/tab-routes';
import { usePreloadedTabs } from '@/app/use-preloaded-tabs';
import { HostStatePrefetch } from '@/components/hosting/host-state-prefetch';
import { RoomPhotoInvitation } from '@/components/room-editor/room-photo-invitation';
import { OwnEventBanner } from '@/components/shell/own-event-banner';
import { TabBar } from '@/components/shell/tab-bar';
import { useNearbyEventsQuery } from '@/hooks/events/use-nearby-events';

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_NAMES = Object.keys(TAB_ROUTES) as (keyof TabParams)[];

function renderTab<Name extends keyof TabParams>(name: Name) {
  return (
    <Tabs.Screen key={name} name={name}>
      {TAB_ROUTES[name].renderScreen}
    </Tabs.Screen>
  );
}

export function TabNavigator() {
  const preloadedTabs = usePreloadedTabs();
  // Fetching at the start gives Events a cache even if the app is offline when that tab mounts.
  useNearbyEventsQuery();
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.includes(route.name),
      })}
      tabBar={(tabBarProps) => (
        <>
          <RoomPhotoInvitation />
          <HostStatePrefetch />
          <OwnEventBanner />
          <TabBar {...tabBarProps} />
        </>
      )}
    >
      {TAB_NAMES.map(renderTab)}
    </Tabs.Navigator>
  );
}
