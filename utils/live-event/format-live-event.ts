import { SECOND_MS } from '@/server/src/shared/durations';
import { CHECK_IN_LEAD_MS } from '@/server/src/shared/event-status';
import type { EventTimes } from '@/utils/events/event-state';
import { formatCount } from '@/utils/text/format-number';
import { padTwoDigits } from '@/utils/time/calendar-date';
import { type ClockSettings, formatDate, formatTime } from '@/utils/time/format-time';

const SECONDS_PER_MINUTE = 60;

function splitDuration(durationMs: number) {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return {
    minutes: Math.floor(totalSeconds / SECONDS_PER_MINUTE),
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}

/** "3:42" */
export function formatCountdown(durationMs: number): string {
  const { minutes, seconds } = splitDuration(durationMs);
  return `${minutes}:${padTwoDigits(seconds)}`;
}

/** "3 minutes 42 seconds left". A screen reader would speak "3:42" as a time of day. */
export function formatSpokenCountdown(durationMs: number): string {
  const { minutes, seconds } = splitDuration(durationMs);
  return `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')} left`;
}

/** "Round 3 of 12" */
export function formatRoundTitle(round: { roundNumber: number; roundCount: number }): string {
  return `Round ${round.roundNumber} of ${round.roundCount}`;
}

/** "Thu, Jan 14 at 6:30 PM" */
export function formatCheckInStart(
  { startsAt, timeZone }: EventTimes,
  clock: ClockSettings,
): string {
  const opensAt = Date.parse(startsAt) - CHECK_IN_LEAD_MS;
  return `${formatDate(opensAt, timeZone, 'short')} at ${formatTime(opensAt, clock, timeZone)}`;
}

/** "Ana", "Ana and Ben", "Ana, Ben and Cy" */
export function formatNameList(names: string[]): string {
  const leadingNames = names.slice(0, -1).join(', ');
  return [leadingNames, ...names.slice(-1)].filter(Boolean).join(' and ');
}

/** "Bed-Stuy Roommate Night · Jan 14" */
export function formatEventCaption(event: EventTimes & { title: string }): string {
  return `${event.title} · ${formatDate(event.startsAt, event.timeZone, 'day')}`;
}
