import { useLocalSearchParams } from 'expo-router';

import { EventsScreen } from '@/components/events/events-screen';

export default function EventsRoute() {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <EventsScreen listName={list === 'own' ? 'own' : 'nearby'} />;
}
