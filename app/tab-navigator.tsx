import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabParams } from '@/app/route-params';
import { ConnectionsScreen } from '@/components/connections/connections-screen';
import { DiscoverScreen } from '@/components/discover/discover-screen';
import { EventsScreen } from '@/components/events/events-screen';
import { HostStatePrefetch } from '@/components/hosting/host-state-prefetch';
import { MapScreen } from '@/components/map/map-screen';
import { MeScreen } from '@/components/me/me-screen';
import { RoomPhotoInvitation } from '@/components/room-editor/room-photo-invitation';
import { OwnEventBanner } from '@/components/shell/own-event-banner';
import { TabBar } from '@/components/shell/tab-bar';
import { useNearbyEventsQuery } from '@/hooks/events/use-nearby-events';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  // Tabs mount on first use. Fetching here gives Events a cache even if that happens offline.
  useNearbyEventsQuery();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <>
          <RoomPhotoInvitation />
          <HostStatePrefetch />
          <OwnEventBanner />
          <TabBar {...tabBarProps} />
        </>
      )}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Events">
        {({ route, navigation }) => (
          <EventsScreen
            listName={route.params?.list === 'own' ? 'own' : 'nearby'}
            onListChange={(list) => navigation.setParams({ list })}
          />
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Connections" component={ConnectionsScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
