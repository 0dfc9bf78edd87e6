import { Button } from '@/components/ui/button';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

export function WidenRadiusButton() {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Widen radius"
      icon="resize"
      onPress={() => navigation.navigate('EditLocation')}
    />
  );
}

export function JoinEventButton() {
  const navigation = useStackNavigation();
  return (
    <Button
      label="Join an event"
      icon="calendar-outline"
      variant="outlined"
      onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
    />
  );
}
