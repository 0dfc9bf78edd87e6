import { Tabs } from 'expo-router';

import { TabBar } from '@/components/app/tab-bar';
import { LiveEventBanner } from '@/components/live-event/live-event-banner';
import { useNearbyEventsQuery } from '@/hooks/events/use-nearby-events';

export function TabsLayout() {
  // Tabs mount on first use. Fetching here gives Events a cache even if that happens offline.
  useNearbyEventsQuery();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (
        <>
          <LiveEventBanner />
          <TabBar {...tabBarProps} />
        </>
      )}
    />
  );
}
