import type { AttendeeGroups } from '@/utils/hosting/attendee-list';

/** The arrived attendees include those who have left, so "Here" is wrong once anyone has. */
export function getArrivedLabel({ departed }: AttendeeGroups, hasEnded: boolean): string {
  return hasEnded || departed.length > 0 ? 'Came' : 'Here';
}

/** The counts beside "19 of 21 came", in Check-in and Summary alike. */
export function listAbsenceCounts(
  { absent, departed }: AttendeeGroups,
  { isFinal }: { isFinal: boolean },
) {
  const noShowLabel = absent.length === 1 ? 'No-show' : 'No-shows';
  return [
    ...(departed.length > 0 ? [{ label: 'Left early', count: departed.length }] : []),
    { label: isFinal ? noShowLabel : 'Not here', count: absent.length },
  ];
}
