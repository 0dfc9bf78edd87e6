import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from '@/app/route-params';
import { ConnectionsScreen } from '@/components/connections/connections-screen';
import { DiscoverScreen } from '@/components/discover/discover-screen';
import { EventsScreen } from '@/components/events/events-screen';
import { MapScreen } from '@/components/map/map-screen';
import { MeScreen } from '@/components/me/me-screen';

type TabRoute<Name extends keyof TabParams> = {
  path: string;
  renderScreen: (props: BottomTabScreenProps<TabParams, Name>) => ReactElement;
};

export const TAB_ROUTES: { [Name in keyof TabParams]: TabRoute<Name> } = {
  Discover: { path: '', renderScreen: () => <DiscoverScreen /> },
  Map: { path: 'map', renderScreen: () => <MapScreen /> },
  Events: {
    path: 'events',
    renderScreen: ({ route, navigation }) => (
      <EventsScreen
        listName={route.params?.list === 'own' ? 'own' : 'nearby'}
        onListChange={(list) => navigation.setParams({ list })}
      />
    ),
  },
  Connections: { path: 'connections', renderScreen: () => <ConnectionsScreen /> },
  Me: { path: 'me', renderScreen: () => <MeScreen /> },
};
