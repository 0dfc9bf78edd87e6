import { useLocalSearchParams } from 'expo-router';

import { NewEventScreen } from '@/components/event-editor/new-event-screen';

export default function NewEventRoute() {
  const { copyFrom } = useLocalSearchParams<{ copyFrom?: string }>();
  return <NewEventScreen sourceEventId={copyFrom} />;
}
