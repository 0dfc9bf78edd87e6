import { getEventStatus } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { createCancellationLink, createOwnRsvpUrl, getInvitationUrl } from '../events/event-links';
import type { EventRecord } from '../events/event-records';
import { findAttendeeRecord } from '../live-events/attendee-records';
import { createCalendarAttachment } from '../mail/calendar-file';
import type { MailContent } from '../mail/mail-content';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail-outbox';
import { createTimeFact } from '../mail/time-fact';
import {
  createEventCalendarEntry,
  createEventFacts,
  createProfileCallToAction,
} from '../notifications/event-mail';
import { recordRsvpMail } from '../rsvps/rsvp-mail-schedule';
import type { RsvpRecord } from '../rsvps/rsvp-records';
import { describeRsvp, getRsvpStage, type RsvpStage } from './rsvp-stage';

type MailedRsvp = { event: EventRecord; rsvp: RsvpRecord };

const BADGES: Partial<Record<RsvpStage, MailContent['badge']>> = {
  confirmed: { label: 'Seat saved', tone: 'success' },
  waitlisted: { label: 'Waitlist', tone: 'accent' },
  doorRequested: { label: 'At the door', tone: 'event' },
};

/** Returns undefined if a later change, with its own mail or none, has outdated the user's. */
function createRsvpContent(
  context: AppContext,
  { event, rsvp }: MailedRsvp,
): MailContent | undefined {
  const now = context.clock.now();
  const attendee = findAttendeeRecord(context, rsvp.userId);
  if (!attendee || getEventStatus(event, now) === 'ended') return undefined;

  const stage = getRsvpStage(event, rsvp, now);
  const { heading, message } = describeRsvp({ event, rsvp, firstName: attendee.firstName }, now);
  const content: MailContent = {
    subject: `${heading}: ${event.title}`,
    coverEventId: event.id,
    heading,
    paragraphs: [message],
  };
  if (stage === 'cancelled') {
    return {
      ...content,
      facts: [createTimeFact(event, now)],
      button: { label: 'See the event', url: getInvitationUrl(context, event) },
    };
  }
  return (
    BADGES[stage] && {
      ...content,
      badge: BADGES[stage],
      facts: createEventFacts(context, event),
      button:
        stage === 'confirmed'
          ? { label: 'Add to calendar', url: createOwnRsvpUrl(context, 'calendarFile', rsvp) }
          : { label: 'Check my place', url: createOwnRsvpUrl(context, 'status', rsvp) },
      callToAction: createProfileCallToAction(context, rsvp.userId, event),
      footerLink: createCancellationLink(context, rsvp),
    }
  );
}

export function enqueueRsvpMail(context: AppContext, { event, rsvp }: MailedRsvp): void {
  recordRsvpMail(context, rsvp);
  const content = createRsvpContent(context, { event, rsvp });
  if (!content) return;

  const { userId, state, hasStaleCalendarEntry } = rsvp;
  const isConfirmed = state === 'confirmed';
  const entry = { ...createEventCalendarEntry(context, event), isCancelled: !isConfirmed };
  enqueueMail(context, {
    userId,
    ...renderMail(context, content),
    attachments:
      isConfirmed || hasStaleCalendarEntry
        ? [createCalendarAttachment(context, userId, entry)]
        : [],
    expiresAt: event.endsAt,
  });
}
