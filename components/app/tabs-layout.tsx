import { Tabs } from 'expo-router';

import { TabBar } from '@/components/app/tab-bar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    />
  );
}
