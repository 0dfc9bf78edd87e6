import { type EventSchedule, getEventStatus } from '@/server/src/shared/event-status';
import { ADMITTED_RSVP_STATES, countDuePromotions } from '@/server/src/shared/rsvp-transitions';
import type { Event, Rsvp } from '@/types/api.generated';

export type EventTimes = Pick<Event, 'startsAt' | 'endsAt' | 'timeZone'>;

export function getSchedule({ startsAt, endsAt }: Omit<EventTimes, 'timeZone'>): EventSchedule {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) };
}

export function isEventActive({ status }: Pick<Event, 'status'>): boolean {
  return status === 'published' || status === 'live';
}

export function isEventEndedOrCancelled({ status }: Pick<Event, 'status'>): boolean {
  return status === 'ended' || status === 'cancelled';
}

/** Advances status to now, and never returns an earlier status than the server sent. */
export function advanceEventStatus(event: Event, now: number): Event {
  if (!isEventActive(event)) return event;
  const status = getEventStatus({ ...getSchedule(event), publicationState: 'published' }, now);
  return status === 'published' || status === event.status ? event : { ...event, status };
}

export function getRemainingCapacity({ capacity, confirmedCount }: Event): number {
  return Math.max(capacity - confirmedCount, 0);
}

export function isAdmitted({ rsvp }: Pick<Event, 'rsvp'>): boolean {
  return ADMITTED_RSVP_STATES.some((state) => state === rsvp?.state);
}

export function hasAttended({ rsvp }: Pick<Event, 'rsvp'>): boolean {
  return rsvp?.state === 'checkedIn' || rsvp?.state === 'departed';
}

export function isWaitlisted({ rsvp }: Pick<Event, 'rsvp'>): boolean {
  return rsvp?.state === 'waitlisted';
}

/** True while a user without a seat can still ask the host for one. */
export function isDoorOpen(event: Event): boolean {
  return event.status === 'live' && !event.areRoundsFinished;
}

/** Returns what an RSVP request would do for a user who is not the host, if anything. */
export function getRsvpAction(event: Event): 'rsvp' | 'joinWaitlist' | 'takeSeat' | undefined {
  if (event.status !== 'published' || isAdmitted(event)) return undefined;
  if (getRemainingCapacity(event) > 0) return isWaitlisted(event) ? 'takeSeat' : 'rsvp';
  return isWaitlisted(event) ? undefined : 'joinWaitlist';
}

/** Returns event with the user's new rsvp, and the counts that the next fetch should return. */
export function applyRsvpChange(event: Event, rsvp: Rsvp, now: number): Event {
  const admittedDelta = Number(isAdmitted({ rsvp })) - Number(isAdmitted(event));
  const waitlistedDelta = Number(isWaitlisted({ rsvp })) - Number(isWaitlisted(event));
  const occupancy = {
    ...getSchedule(event),
    capacity: event.capacity,
    confirmedCount:
      isWaitlisted({ rsvp }) && !rsvp.doorRequestedAt
        ? event.capacity
        : Math.min(event.confirmedCount + admittedDelta, event.capacity),
    waitlistCount: Math.max(event.waitlistCount + waitlistedDelta, rsvp.waitlistPos ?? 0),
  };
  const promotionCount = countDuePromotions(occupancy, now);
  return {
    ...event,
    rsvp,
    confirmedCount: occupancy.confirmedCount + promotionCount,
    waitlistCount: occupancy.waitlistCount - promotionCount,
  };
}

export function findOverlappingEvent(event: Event, otherEvents: Event[]): Event | undefined {
  const { startsAt, endsAt } = getSchedule(event);
  return otherEvents.find((other) => {
    const schedule = getSchedule(other);
    const isOverlapping = schedule.startsAt < endsAt && startsAt < schedule.endsAt;
    return isOverlapping && other.id !== event.id && isEventActive(other);
  });
}
