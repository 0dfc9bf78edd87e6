import { Notice } from '@/components/ui/notice';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { doRoundsExceedEndTime } from '@/utils/live-event/round-timing';
import { formatTime } from '@/utils/time/format-time';

/** Warns that endsAt will finish the rounds before the last one has run. */
export function EventEndNotice({ liveEvent: { event, round } }: { liveEvent: LiveEvent }) {
  const navigation = useStackNavigation();
  const clock = useClockSettings();
  if (!useClockValue((now) => doRoundsExceedEndTime(event, round, now))) return null;

  return (
    <Notice
      tone="accent"
      icon="time"
      title={`Event ends at ${formatTime(event.endsAt, clock, event.timeZone)}`}
      message="Not every round will fit."
      action={{
        label: 'Extend',
        onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
      }}
    />
  );
}
