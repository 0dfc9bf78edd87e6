import { useLocalSearchParams } from 'expo-router';

import { CheckInScreen } from '@/components/hosting/check-in-screen';

export default function CheckInRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <CheckInScreen key={eventId} eventId={eventId} />;
}
