import { FirstRoundButton } from '@/components/hosting/first-round-button';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useConnectionStatus } from '@/hooks/hosting/use-host-state';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { describeUnplannedArrivals, findNextRound } from '@/utils/hosting/host-state';

function CheckInAction({ hostedEvent }: HostContentProps) {
  const { event, round, roundPhase } = hostedEvent;
  const navigation = useStackNavigation();
  // popTo replaces this screen, so moving between the host's screens does not grow the stack.
  const openRounds = () => navigation.popTo('Rounds', { eventId: event.id });
  const openSummary = () => navigation.popTo('HostSummary', { eventId: event.id });

  function openRoundsIfFocused() {
    if (navigation.isFocused()) openRounds();
  }

  switch (roundPhase) {
    case 'notStarted':
      return <FirstRoundButton hostedEvent={hostedEvent} onStarted={openRoundsIfFocused} />;
    case 'finished':
      return <Button {...EVENT_ACTION_LABELS.openSummary} onPress={openSummary} />;
    default:
      return (
        <Button label={`Go to round ${round.roundNumber}`} icon="timer" onPress={openRounds} />
      );
  }
}

export function CheckInFooter({ hostedEvent }: HostContentProps) {
  const isRunningCachedPlan =
    useConnectionStatus(hostedEvent.event.id) !== 'online' &&
    hostedEvent.roundPhase !== 'finished' &&
    findNextRound(hostedEvent) !== undefined;
  const arrivalText = describeUnplannedArrivals(hostedEvent);
  return (
    <ScreenFooter>
      {isRunningCachedPlan && arrivalText ? (
        <Text variant="footnote" color="textSecondary" align="center">
          {arrivalText}
        </Text>
      ) : null}
      <CheckInAction hostedEvent={hostedEvent} />
    </ScreenFooter>
  );
}
