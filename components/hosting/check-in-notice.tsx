import { Notice } from '@/components/ui/notice';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { formatCheckInStart } from '@/utils/live-event/format-live-event';

/** Explains every checkInPhase except 'open'. */
export function CheckInNotice({ liveEvent: { event, checkInPhase } }: { liveEvent: LiveEvent }) {
  const clock = useClockSettings();
  switch (checkInPhase) {
    case 'open':
      return null;
    case 'draft':
      return (
        <Notice
          tone="neutral"
          icon="create"
          title="This is a draft"
          message="Publish it to take RSVPs."
        />
      );
    case 'cancelled':
      return <Notice tone="danger" icon="close-circle" title="This event was cancelled" />;
    case 'notOpen':
      return (
        <Notice
          tone="event"
          icon="time"
          title="Check-in isn’t open yet"
          message={`It opens ${formatCheckInStart(event, clock)}.`}
        />
      );
    case 'correctable':
      return (
        <Notice
          tone="accent"
          icon="create"
          title="This event has ended"
          message="You can correct attendance for 24 hours."
        />
      );
    case 'closed':
      return (
        <Notice
          tone="neutral"
          icon="lock-closed"
          title="This event has ended"
          message="Attendance can no longer be changed."
        />
      );
  }
}
