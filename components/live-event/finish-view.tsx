import type { UseQueryResult } from '@tanstack/react-query';

import { MetProfilesButton } from '@/components/live-event/exit-buttons';
import { StatusView } from '@/components/live-event/status-view';
import { ErrorNotice } from '@/components/ui/notice';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useCanPick } from '@/hooks/live-event/use-can-pick';
import { PICK_WINDOW_MS } from '@/server/src/shared/picks';
import type { Event, OwnPicks } from '@/types/api.generated';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';
import { restrictLineBreaks } from '@/utils/text/line-breaks';
import { formatDate } from '@/utils/time/format-time';

type FinishViewProps = { event: Event; picksQuery: UseQueryResult<OwnPicks> };

/** The finish of an attendee who has no match, or whose matches have not loaded. */
export function FinishView({ event, picksQuery: { data, error, refetch } }: FinishViewProps) {
  const isOffline = useIsOffline();
  const canPick = useCanPick(event);
  const label = ATTENDEE_STATUS_LABELS.finished;
  const lastDay = restrictLineBreaks(
    formatDate(Date.parse(event.endsAt) + PICK_WINDOW_MS, event.timeZone, 'day'),
  );

  function getMessage(): string {
    if (canPick && isOffline)
      return 'Your picks are safe. Any matches will show as soon as you have a signal.';
    if (!canPick || error) return label.message;
    if (!data?.areRoundsFinished) return 'Checking for matches…';
    return data.pendingUserIds.length > 0
      ? `No matches yet, and there’s time: everyone can keep picking until ${lastDay}. We’ll tell you if a pick turns mutual.`
      : `Thanks for coming. Is there anyone you’d like to talk to again? You can pick them until ${lastDay}.`;
  }

  return (
    <StatusView
      label={{ ...label, message: getMessage() }}
      footer={<MetProfilesButton eventId={event.id} />}
    >
      {!isOffline && <ErrorNotice error={error} onRetry={() => void refetch()} />}
    </StatusView>
  );
}
