import { useNavigation, useRouter } from 'expo-router';

import { FirstRoundButton } from '@/components/hosting/first-round-button';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen';
import { EVENT_ACTION_LABELS } from '@/constants/event-labels';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';

function CheckInAction({ liveEvent }: { liveEvent: LiveEvent }) {
  const { event, round, roundPhase } = liveEvent;
  const router = useRouter();
  const navigation = useNavigation();
  // dismissTo replaces this screen, so moving between the host's screens does not grow the stack.
  const openRounds = () => router.dismissTo(`/events/${event.id}/rounds`);
  const openSummary = () => router.dismissTo(`/events/${event.id}/summary`);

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
