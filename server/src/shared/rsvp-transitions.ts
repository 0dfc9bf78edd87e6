import { HOUR_MS } from './durations';
import type { EventStatus } from './event-status';

/** The stored states that count toward confirmedCount. */
export const ADMITTED_RSVP_STATES = ['confirmed', 'checkedIn', 'departed'] as const;
export const STORED_RSVP_STATES = [...ADMITTED_RSVP_STATES, 'waitlisted', 'cancelled'] as const;
export const RSVP_STATES = [...STORED_RSVP_STATES, 'noShow'] as const;

export type StoredRsvpState = (typeof STORED_RSVP_STATES)[number];
export type RsvpState = (typeof RSVP_STATES)[number];

export type EventOccupancy = {
  /** Milliseconds since the Unix epoch. */
  startsAt: number;
  capacity: number;
  confirmedCount: number;
  waitlistCount: number;
};

const PROMOTION_CUTOFF_MS = 2 * HOUR_MS;

export function isPastPromotionCutoff(startsAt: number, now: number): boolean {
  return now >= startsAt - PROMOTION_CUTOFF_MS;
}

/** Returns the state after an RSVP request. A user without an RSVP counts as 'cancelled'. */
export function getStateAfterRsvp(
  currentState: StoredRsvpState,
  event: EventOccupancy,
  now: number,
): StoredRsvpState {
  if (currentState !== 'cancelled' && currentState !== 'waitlisted') return currentState;

  const hasRemainingCapacity = event.confirmedCount < event.capacity;
  const hasWaitlistPriority =
    event.waitlistCount > 0 && !isPastPromotionCutoff(event.startsAt, now);
  return hasRemainingCapacity && !hasWaitlistPriority ? 'confirmed' : 'waitlisted';
}

/** Returns how many users at the head of the waitlist are due for promotion. */
export function countDuePromotions(event: EventOccupancy, now: number): number {
  if (isPastPromotionCutoff(event.startsAt, now)) return 0;
  return Math.min(event.capacity - event.confirmedCount, event.waitlistCount);
}

/** 'noShow' is never stored: it is a 'confirmed' RSVP to an event that has ended. */
export function getRsvpState(storedState: StoredRsvpState, eventStatus: EventStatus): RsvpState {
  return storedState === 'confirmed' && eventStatus === 'ended' ? 'noShow' : storedState;
}
