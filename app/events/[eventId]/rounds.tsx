import { useLocalSearchParams } from 'expo-router';

import { RoundsScreen } from '@/components/hosting/rounds-screen';

export default function RoundsRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <RoundsScreen key={eventId} eventId={eventId} />;
}
