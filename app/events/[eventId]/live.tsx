import { useLocalSearchParams } from 'expo-router';

import { LiveRoundScreen } from '@/components/live-event/live-round-screen';

export default function LiveRoundRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <LiveRoundScreen key={eventId} eventId={eventId} />;
}
