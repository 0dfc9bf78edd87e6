import { and, eq } from 'drizzle-orm';

import { rsvps } from '../../database/schema/events';
import type { MailAttachment } from '../../lib/mailer';
import { formatChangedFields, type TimeAndVenueField } from '../../shared/event-changes';
import type { AppContext } from '../app-context';
import { createCancellationLink, createOpenAppUrl, getInvitationUrl } from '../events/event-links';
import type { EventRecord } from '../events/event-records';
import { type CalendarEntry, createCalendarAttachment } from '../mail/calendar-file';
import type { MailContent, MailFact } from '../mail/mail-content';
import { type RenderedMail, renderMail } from '../mail/mail-layout';
import { createTimeFact } from '../mail/time-fact';
import { hasProfile } from '../profiles/profile-records';

export type MailedNotificationType = 'promoted' | 'eventChanged' | 'eventCancelled' | 'rsvpRemoved';

/** Includes the street address, so it is for recipients with an RSVP. */
export function createEventFacts({ clock }: AppContext, event: EventRecord): MailFact[] {
  return [
    createTimeFact(event, clock.now()),
    { icon: 'location', title: event.venueName, detail: event.venueAddress },
  ];
}

/** Returns undefined for a user who has a profile. */
export function createProfileCallToAction(
  context: AppContext,
  userId: string,
  event: EventRecord,
): MailContent['callToAction'] {
  if (hasProfile(context, userId)) return undefined;
  return {
    heading: 'Finish your profile so we can seat you with your best matches',
    label: 'Finish my profile',
    url: createOpenAppUrl(context, `events/${event.id}`),
  };
}

export function createEventCalendarEntry(context: AppContext, event: EventRecord): CalendarEntry {
  const { id, title, startsAt, endsAt } = event;
  const location = `${event.venueName}, ${event.venueAddress}`;
  return { id, title, startsAt, endsAt, location, description: getInvitationUrl(context, event) };
}

/** Returns the calendar file for a user with a confirmed RSVP, and no attachment for any other. */
export function createEventAttachments(
  context: AppContext,
  userId: string,
  event: EventRecord,
  isCancelled = false,
): MailAttachment[] {
  const rsvp = context.database
    .select({ state: rsvps.state })
    .from(rsvps)
    .where(and(eq(rsvps.eventId, event.id), eq(rsvps.userId, userId)))
    .get();
  if (rsvp?.state !== 'confirmed') return [];

  const entry = { ...createEventCalendarEntry(context, event), isCancelled };
  return [createCalendarAttachment(context, userId, entry)];
}

export function renderEventMail(
  context: AppContext,
  userId: string,
  type: MailedNotificationType,
  event: EventRecord,
  changedFields: TimeAndVenueField[] = [],
): RenderedMail {
  const { title } = event;
  const eventParts = { coverEventId: event.id, facts: createEventFacts(context, event) };
  const rsvpKey = { eventId: event.id, userId };
  const otherEventsLink = { label: 'Find another event', url: createOpenAppUrl(context, 'events') };
  switch (type) {
    case 'promoted':
      return renderMail(context, {
        ...eventParts,
        subject: `You’re in: ${title}`,
        heading: 'You’re in',
        badge: { label: 'Seat saved', tone: 'success' },
        paragraphs: [`A seat opened up at ${title}, and it’s yours.`],
        callToAction: createProfileCallToAction(context, userId, event),
        footerLink: createCancellationLink(context, rsvpKey),
      });
    case 'eventChanged':
      return renderMail(context, {
        ...eventParts,
        subject: `New ${formatChangedFields(changedFields)}: ${title}`,
        heading: 'New details',
        badge: { label: 'Changed', tone: 'accent' },
        paragraphs: [
          `The host changed the ${formatChangedFields(changedFields)}. Here’s the latest for ${title}:`,
        ],
        note: 'Your RSVP still stands.',
        footerLink: createCancellationLink(context, rsvpKey),
      });
    case 'rsvpRemoved':
      return renderMail(context, {
        facts: [createTimeFact(event, context.clock.now())],
        subject: `RSVP removed: ${title}`,
        heading: 'Your RSVP was removed',
        paragraphs: [`The host removed your RSVP to ${title}, so you can’t attend this one.`],
        button: otherEventsLink,
      });
    case 'eventCancelled':
      return renderMail(context, {
        ...eventParts,
        subject: `Cancelled: ${title}`,
        heading: 'It’s called off',
        badge: { label: 'Cancelled', tone: 'danger' },
        paragraphs: [`Sorry, ${title} is no longer happening.`],
        button: otherEventsLink,
      });
  }
}
