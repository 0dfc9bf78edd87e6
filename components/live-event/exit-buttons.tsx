import { Button, type ButtonProps } from '@/components/ui/button';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

type MetProfilesButtonProps = Pick<ButtonProps, 'variant' | 'isCompact'> & { eventId: string };

export function MetProfilesButton({ eventId, ...buttonProps }: MetProfilesButtonProps) {
  const navigation = useStackNavigation();
  return (
    <Button
      {...EVENT_ACTION_LABELS.openMetProfiles}
      {...buttonProps}
      onPress={() => navigation.replace('MetProfiles', { eventId })}
    />
  );
}

export function BrowseEventsButton() {
  const navigation = useStackNavigation();
  return (
    <Button
      {...EVENT_ACTION_LABELS.browseEvents}
      onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
    />
  );
}
