import {
  type EventSchedule,
  type EventStatus,
  getEventStatus,
} from '@/server/src/shared/event-status';
import {
  ADMITTED_RSVP_STATES,
  countDuePromotions,
  type RsvpState,
} from '@/server/src/shared/rsvp-transitions';

type OwnRsvp = { state: RsvpState; waitlistPos: number | null };

/** startsAt and endsAt are ISO 8601 timestamps. */
export type EventTimes = { startsAt: string; endsAt: string; timeZone: string };

export type EventState = EventTimes & {
  status: EventStatus;
  capacity: number;
  confirmedCount: number;
  waitlistCount: number;
  rsvp: OwnRsvp | null;
};

export function getSchedule({ startsAt, endsAt }: Omit<EventTimes, 'timeZone'>): EventSchedule {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) };
}

export function isEventActive({ status }: Pick<EventState, 'status'>): boolean {
  return status === 'published' || status === 'live';
}

export function isEventOver({ status }: Pick<EventState, 'status'>): boolean {
  return status === 'ended' || status === 'cancelled';
}

/** Advances status to now, and never returns an earlier status than the server sent. */
export function getCurrentEvent<Event extends EventState>(event: Event, now: number): Event {
  if (!isEventActive(event)) return event;
  const status = getEventStatus({ ...getSchedule(event), publicationState: 'published' }, now);
  return status === 'published' || status === event.status ? event : { ...event, status };
}

export function getRemainingCapacity({ capacity, confirmedCount }: EventState): number {
  return Math.max(capacity - confirmedCount, 0);
}

export function isAdmitted({ rsvp }: Pick<EventState, 'rsvp'>): boolean {
  return ADMITTED_RSVP_STATES.some((state) => state === rsvp?.state);
}

export function hasAttended({ rsvp }: Pick<EventState, 'rsvp'>): boolean {
  return rsvp?.state === 'checkedIn' || rsvp?.state === 'departed';
}

export function isWaitlisted({ rsvp }: Pick<EventState, 'rsvp'>): boolean {
  return rsvp?.state === 'waitlisted';
}

/** Returns what an RSVP request would do for a user who is not the host, if anything. */
export function getRsvpAction(event: EventState): 'rsvp' | 'joinWaitlist' | 'takeSeat' | undefined {
  if (event.status !== 'published' || isAdmitted(event)) return undefined;
  if (getRemainingCapacity(event) > 0) return isWaitlisted(event) ? 'takeSeat' : 'rsvp';
  return isWaitlisted(event) ? undefined : 'joinWaitlist';
}

/** Returns event with the user's new rsvp, and the counts that the next fetch should return. */
export function applyRsvpChange<Event extends EventState>(
  event: Event,
  rsvp: OwnRsvp,
  now: number,
): Event {
  const admittedDelta = Number(isAdmitted({ rsvp })) - Number(isAdmitted(event));
  const waitlistedDelta = Number(isWaitlisted({ rsvp })) - Number(isWaitlisted(event));
  const occupancy = {
    ...getSchedule(event),
    capacity: event.capacity,
    confirmedCount: isWaitlisted({ rsvp })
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
