import { DAY_MS, MINUTE_MS } from './durations';

export const PUBLICATION_STATES = ['draft', 'published', 'cancelled'] as const;
export const EVENT_STATUSES = ['draft', 'published', 'live', 'ended', 'cancelled'] as const;

type PublicationState = (typeof PUBLICATION_STATES)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** Times are milliseconds since the Unix epoch. */
export type EventSchedule = { startsAt: number; endsAt: number };

export const REMINDER_LEAD_MS = DAY_MS;
export const CHECK_IN_LEAD_MS = 30 * MINUTE_MS;
export const ATTENDANCE_CORRECTION_MS = DAY_MS;

/** 'live' and 'ended' are never stored, so server downtime cannot leave a status stale. */
export function getEventStatus(
  event: EventSchedule & { publicationState: PublicationState },
  now: number,
): EventStatus {
  if (event.publicationState !== 'published') return event.publicationState;
  if (now >= event.endsAt) return 'ended';
  return now >= event.startsAt ? 'live' : 'published';
}

export function isCheckInOpen(event: EventSchedule, now: number): boolean {
  return now >= event.startsAt - CHECK_IN_LEAD_MS && now < event.endsAt + ATTENDANCE_CORRECTION_MS;
}
