import { useRouter } from 'expo-router';

import { Notice } from '@/components/ui/notice';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useClockValue } from '@/hooks/app/use-clock-value';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { formatTime } from '@/utils/format-time';
import { willEventEndFirst } from '@/utils/round-timing';

/** Warns that endsAt will finish the rounds before the last one has run. */
export function EventEndNotice({ liveEvent: { event, round } }: { liveEvent: LiveEvent }) {
  const router = useRouter();
  const clock = useClockSettings();
  if (!useClockValue((now) => willEventEndFirst(event, round, now))) return null;

  return (
    <Notice
      tone="accent"
      icon="time"
      title={`Event ends at ${formatTime(event.endsAt, clock, event.timeZone)}`}
      message="Not every round will fit."
      action={{ label: 'Extend', onPress: () => router.navigate(`/events/${event.id}/edit`) }}
    />
  );
}
