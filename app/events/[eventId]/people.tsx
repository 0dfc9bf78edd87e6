import { useLocalSearchParams } from 'expo-router';

import { MetProfilesScreen } from '@/components/live-event/met-profiles-screen';

export default function MetProfilesRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <MetProfilesScreen key={eventId} eventId={eventId} />;
}
