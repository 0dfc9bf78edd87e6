import type { DistanceBand } from '@/server/src/shared/distance';
import { MIN_AGE_YEARS } from '@/server/src/shared/limits';
import type { Event } from '@/types/api.generated';
import type { EventTimes } from '@/utils/events/event-state';
import { formatDistanceBand } from '@/utils/profiles/format-profile';
import { formatCount } from '@/utils/text/format-number';
import { type ClockSettings, formatDate, formatTime, isSameDay } from '@/utils/time/format-time';

type Venue = Pick<Event, 'venueName' | 'venueAddress'>;

const CLOCK_DIGITS = /^[\d:]+/;

/** "Thu, Jan 14 · 7 PM" */
export function formatEventStart(
  { startsAt, timeZone }: Omit<EventTimes, 'endsAt'>,
  clock: ClockSettings,
): string {
  const time = formatTime(startsAt, clock, timeZone);
  const shortTime = clock.uses24HourClock ? time : time.replace(':00', '');
  return `${formatDate(startsAt, timeZone, 'short')} · ${shortTime}`;
}

/** "7:00 – 9:00 PM", or "10:00 PM – Fri, Jan 15, 1:00 AM" for an event that passes midnight. */
export function formatEventTimes(
  { startsAt, endsAt, timeZone }: EventTimes,
  clock: ClockSettings,
): string {
  const startTime = formatTime(startsAt, clock, timeZone);
  const endTime = formatTime(endsAt, clock, timeZone);
  if (!isSameDay(startsAt, endsAt, timeZone))
    return `${startTime} – ${formatDate(endsAt, timeZone, 'short')}, ${endTime}`;

  // The suffix is the day period and the zone name.
  const suffix = endTime.replace(CLOCK_DIGITS, '');
  const hasSameSuffix = startTime.replace(CLOCK_DIGITS, '') === suffix;
  return `${hasSameSuffix ? startTime.replace(suffix, '') : startTime} – ${endTime}`;
}

/** "Bed-Stuy · <2 km" */
export function formatEventArea(event: {
  neighborhoodLabel: string;
  distanceBand: DistanceBand;
}): string {
  return `${event.neighborhoodLabel} · ${formatDistanceBand(event.distanceBand)}`;
}

export function formatVenue({ venueName, venueAddress }: Venue): string {
  return `${venueName}, ${venueAddress}`;
}

/** "12 rounds · 5 min each · 18+" */
export function formatEventRounds(event: { roundCount: number; roundMinutes: number }): string {
  const duration = `${event.roundMinutes} min${event.roundCount === 1 ? '' : ' each'}`;
  return `${formatCount(event.roundCount, 'round')} · ${duration} · ${MIN_AGE_YEARS}+`;
}

/** "Priya is going", "Priya and Noah are going", "Priya and 2 others are going" */
export function formatMutualAttendees(attendees: { firstName: string }[]): string | undefined {
  const [first, second] = attendees;
  if (!first) return undefined;
  if (!second) return `${first.firstName} is going`;
  const others = attendees.length === 2 ? second.firstName : `${attendees.length - 1} others`;
  return `${first.firstName} and ${others} are going`;
}

/** Like the invitation page, it omits the street address. */
export function formatShareText(
  event: EventTimes & Pick<Event, 'title' | 'venueName' | 'neighborhoodLabel' | 'publicUrl'>,
  clock: ClockSettings,
): string {
  return [
    event.title,
    `${formatDate(event.startsAt, event.timeZone, 'long')}, ${formatEventTimes(event, clock)}`,
    `${event.venueName} · ${event.neighborhoodLabel}`,
    `RSVP on Housewarm: ${event.publicUrl}`,
  ].join('\n');
}
