import { LiveEventBanner } from '@/components/live-event/live-event-banner';
import { useHostStateQuery } from '@/hooks/hosting/use-host-state';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import type { Event } from '@/types/api.generated';
import { formatRoundTitle } from '@/utils/live-event/format-live-event';

function describeStatus({ round, roundPhase }: LiveEvent): string {
  return {
    notStarted: 'Check-in is open',
    running: formatRoundTitle(round),
    paused: `Round ${round.roundNumber} is paused`,
    expired: `Time’s up for round ${round.roundNumber}`,
    finished: 'The rounds are over',
  }[roundPhase];
}

export function HostEventBanner({ event }: { event: Event }) {
  const round = useHostStateQuery(event.id).data?.round;
  return (
    <LiveEventBanner
      event={event}
      round={round}
      routeName="Rounds"
      describeStatus={describeStatus}
    />
  );
}
