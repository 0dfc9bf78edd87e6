import { Notice } from '@/components/ui/notice';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { Event } from '@/types/api.generated';
import { formatEventTimes } from '@/utils/events/format-event';

/** event is the one that the user has already joined or hosts. */
export function OverlapNotice({ event }: { event: Event }) {
  const clock = useClockSettings();

  return (
    <Notice
      tone="accent"
      icon="calendar"
      title="Overlaps one of your events"
      message={`${event.title}, ${formatEventTimes(event, clock)}`}
    />
  );
}
