import { Tabs } from 'expo-router';

import { TabBar } from '@/components/app/tab-bar';
import { LiveEventBanner } from '@/components/live-event/live-event-banner';

export function TabsLayout() {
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
