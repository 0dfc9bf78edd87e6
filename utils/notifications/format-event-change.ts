import type { TimeAndVenueField } from '@/server/src/shared/event-changes';
import type { Event } from '@/types/api.generated';
import { type ClockSettings, formatDate, formatTime, isSameDay } from '@/utils/time/format-time';

type ChangedEvent = Pick<Event, 'startsAt' | 'endsAt' | 'timeZone' | 'venueName' | 'venueAddress'>;

const MOVED_PIN_TEXT = 'Its pin on the map has moved.';

/** "It now ends at 10:00 PM. The address is now 9 Halsey St." */
export function formatEventChange(
  changedFields: TimeAndVenueField[],
  event: ChangedEvent,
  clock: ClockSettings,
): string {
  const { startsAt, endsAt, timeZone } = event;
  const endDay = isSameDay(startsAt, endsAt, timeZone)
    ? ''
    : ` ${formatDate(endsAt, timeZone, 'short')}`;
  const sentences: Record<TimeAndVenueField, string> = {
    startsAt: `It now starts ${formatDate(startsAt, timeZone, 'short')} at ${formatTime(startsAt, clock, timeZone)}.`,
    endsAt: `It ${changedFields.includes('startsAt') ? '' : 'now '}ends${endDay} at ${formatTime(endsAt, clock, timeZone)}.`,
    venueName: `The venue is now ${event.venueName}.`,
    venueAddress: `The address is now ${event.venueAddress}.`,
    lat: MOVED_PIN_TEXT,
    lng: MOVED_PIN_TEXT,
  };
  return [...new Set(changedFields.map((field) => sentences[field]))].join(' ');
}
