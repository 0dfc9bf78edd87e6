import { hasArrived } from '../../shared/attendance';
import { getEventStatus } from '../../shared/event-status';
import { isPastPromotionCutoff } from '../../shared/rsvp-transitions';
import type { EventRecord } from '../events/event-records';
import type { RsvpRecord } from '../rsvps/rsvp-records';

/** The RSVP's state combined with the event's status, as pages and mail present it. */
export type RsvpStage =
  | 'confirmed'
  | 'waitlisted'
  | 'doorRequested'
  | 'checkedIn'
  | 'cancelled'
  | 'removed'
  | 'attended'
  | 'eventEnded'
  | 'eventCancelled';

export type OwnRsvp = { event: EventRecord; rsvp: RsvpRecord; firstName: string };

export function getRsvpStage(event: EventRecord, rsvp: RsvpRecord, now: number): RsvpStage {
  const status = getEventStatus(event, now);
  if (rsvp.removedAt !== null) return 'removed';
  if (rsvp.state === 'cancelled') return 'cancelled';
  if (status === 'cancelled') return 'eventCancelled';
  if (hasArrived(rsvp.state)) return status === 'ended' ? 'attended' : 'checkedIn';
  if (status === 'ended') return 'eventEnded';
  if (rsvp.state === 'confirmed') return 'confirmed';
  return status === 'live' && rsvp.doorRequestedAt !== null ? 'doorRequested' : 'waitlisted';
}

function describeWaitlist(event: EventRecord, now: number): string {
  if (now >= event.startsAt) return 'It has started, so ask the host at the door.';
  return isPastPromotionCutoff(event.startsAt, now)
    ? 'This close to the start, a free seat goes to whoever takes it first.'
    : 'We’ll email you if a seat becomes yours.';
}

export function describeRsvp({ event, rsvp, firstName }: OwnRsvp, now: number) {
  const { title } = event;
  const texts: Record<RsvpStage, { heading: string; message: string }> = {
    confirmed: { heading: 'You’re going', message: `See you at ${title}, ${firstName}.` },
    waitlisted: {
      heading: `You’re #${rsvp.waitlistPos ?? 0} in line`,
      message: `You’re on the waitlist for ${title}, ${firstName}. ${describeWaitlist(event, now)}`,
    },
    doorRequested: {
      heading: 'Find the host',
      message: `You’re on the door list for ${title}. Say that you’re ${firstName}, and the host will let you in if there’s room.`,
    },
    checkedIn: { heading: 'You’re checked in', message: `Enjoy ${title}, ${firstName}.` },
    cancelled: {
      heading: 'RSVP cancelled',
      message: `You’re off the list for ${title}. Thanks for letting us know.`,
    },
    removed: {
      heading: 'RSVP removed',
      message: `The host removed your RSVP to ${title}, so you can’t attend this one.`,
    },
    attended: { heading: 'Thanks for coming', message: `${title} has ended.` },
    eventEnded: { heading: 'This one’s over', message: `${title} has ended.` },
    eventCancelled: {
      heading: 'It’s called off',
      message: `Sorry, ${title} is no longer happening.`,
    },
  };
  return texts[getRsvpStage(event, rsvp, now)];
}
