import { FirstRoundButton } from '@/components/hosting/first-round-button';
import { FooterHint } from '@/components/hosting/footer-hint';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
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
  const { event, roundPhase } = hostedEvent;
  const isRunningCachedPlan =
    useConnectionStatus(event.id) !== 'online' &&
    roundPhase !== 'finished' &&
    (roundPhase !== 'notStarted' || findNextRound(hostedEvent) !== undefined);
  const arrivalText = describeUnplannedArrivals(hostedEvent);
  return (
    <ScreenFooter>
      {isRunningCachedPlan && arrivalText ? <FooterHint text={arrivalText} /> : null}
      <CheckInAction hostedEvent={hostedEvent} />
    </ScreenFooter>
  );
}
