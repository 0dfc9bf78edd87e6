import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/button';

export function WidenRadiusButton() {
  const router = useRouter();
  return (
    <Button
      label="Widen radius"
      icon="resize"
      onPress={() => router.navigate('/settings/location')}
    />
  );
}

export function JoinEventButton() {
  const router = useRouter();
  return (
    <Button
      label="Join an event"
      icon="calendar-outline"
      variant="outlined"
      onPress={() => router.navigate('/events')}
    />
  );
}
