import { useLocalSearchParams } from 'expo-router';

import { EditEventScreen } from '@/components/event-editor/edit-event-screen';

export default function EditEventRoute() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return <EditEventScreen eventId={eventId} />;
}
