import { useLocalSearchParams } from 'expo-router';

import { EventDetailScreen } from '@/components/events/event-detail-screen';

export default function EventDetailRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EventDetailScreen eventId={eventId} />;
}
