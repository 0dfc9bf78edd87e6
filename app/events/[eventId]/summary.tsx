import { useLocalSearchParams } from 'expo-router';

import { HostSummaryScreen } from '@/components/hosting/host-summary-screen';

export default function HostSummaryRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <HostSummaryScreen key={eventId} eventId={eventId} />;
}
