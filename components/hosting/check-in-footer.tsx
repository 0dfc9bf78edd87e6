import { FirstRoundButton } from '@/components/hosting/first-round-button';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

function CheckInAction({ liveEvent }: { liveEvent: LiveEvent }) {
  const { event, round, roundPhase } = liveEvent;
  const navigation = useStackNavigation();
  // popTo replaces this screen, so moving between the host's screens does not grow the stack.
  const openRounds = () => navigation.popTo('Rounds', { eventId: event.id });
  const openSummary = () => navigation.popTo('HostSummary', { eventId: event.id });

  function openRoundsIfFocused() {
    if (navigation.isFocused()) openRounds();
  }

  switch (roundPhase) {
    case 'notStarted':
      return <FirstRoundButton liveEvent={liveEvent} onStarted={openRoundsIfFocused} />;
    case 'finished':
      return <Button {...EVENT_ACTION_LABELS.openSummary} onPress={openSummary} />;
    default:
      return (
        <Button label={`Go to round ${round.roundNumber}`} icon="timer" onPress={openRounds} />
      );
  }
}

export function CheckInFooter({ liveEvent }: { liveEvent: LiveEvent }) {
  return (
    <ScreenFooter>
      <CheckInAction liveEvent={liveEvent} />
    </ScreenFooter>
  );
}
