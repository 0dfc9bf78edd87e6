import {
  countDuePromotions,
  type EventOccupancy,
  getStateAfterRsvp,
} from '@/server/src/shared/rsvp-transitions';
import type { Event, Rsvp } from '@/types/api.generated';

const CANCELLED_RSVP: Rsvp = { state: 'cancelled', waitlistPos: null };

function getOccupancy(event: Event): EventOccupancy {
  return { ...event, startsAt: Date.parse(event.startsAt) };
}

export function applyRsvp(event: Event): Rsvp {
  const rsvp = event.rsvp ?? CANCELLED_RSVP;
  if (rsvp.state === 'noShow') return rsvp;
  const state = getStateAfterRsvp(rsvp.state, getOccupancy(event), Date.now());
  if (state === rsvp.state) return rsvp;

  if (rsvp.state === 'waitlisted') event.waitlistCount -= 1;
  if (state === 'waitlisted') event.waitlistCount += 1;
  else event.confirmedCount += 1;
  event.rsvp = { state, waitlistPos: state === 'waitlisted' ? event.waitlistCount : null };
  return event.rsvp;
}

export function applyCancellation(event: Event): Rsvp {
  if (event.rsvp?.state === 'waitlisted') event.waitlistCount -= 1;
  if (event.rsvp?.state === 'confirmed') event.confirmedCount -= 1;
  event.rsvp = CANCELLED_RSVP;

  const promotionCount = countDuePromotions(getOccupancy(event), Date.now());
  event.confirmedCount += promotionCount;
  event.waitlistCount -= promotionCount;
  return event.rsvp;
}
