import { and, eq } from 'drizzle-orm';

import { rsvps } from '../../database/schema/events';
import type { MailAttachment } from '../../lib/mailer';
import { formatChangedFields, type TimeAndVenueField } from '../../shared/event-changes';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { createCalendarAttachment } from '../mail/calendar-file';
import type { MailFact } from '../mail/mail-content';
import { type RenderedMail, renderMail } from '../mail/mail-layout';
import { createTimeFact } from '../mail/time-fact';

export type MailedNotificationType = 'promoted' | 'eventChanged' | 'eventCancelled' | 'rsvpRemoved';

/** Includes the street address, so it is for recipients with an RSVP. */
export function createEventFacts({ clock }: AppContext, event: EventRecord): MailFact[] {
  return [
    createTimeFact(event, clock.now()),
    { icon: 'location', title: event.venueName, detail: event.venueAddress },
  ];
}

/** Returns the calendar file for a user with a confirmed RSVP, and no attachment for any other. */
export function createEventAttachments(
  context: AppContext,
  userId: string,
  event: EventRecord,
  isCancelled = false,
): MailAttachment[] {
  const { id, title, startsAt, endsAt } = event;
  const rsvp = context.database
    .select({ state: rsvps.state })
    .from(rsvps)
    .where(and(eq(rsvps.eventId, id), eq(rsvps.userId, userId)))
    .get();
  if (rsvp?.state !== 'confirmed') return [];

  const location = `${event.venueName}, ${event.venueAddress}`;
  const entry = { id, title, startsAt, endsAt, location, isCancelled };
  return [createCalendarAttachment(context, userId, entry)];
}

export function renderEventMail(
  context: AppContext,
  type: MailedNotificationType,
  event: EventRecord,
  changedFields: TimeAndVenueField[] = [],
): RenderedMail {
  const { title } = event;
  const eventParts = { coverEventId: event.id, facts: createEventFacts(context, event) };
  switch (type) {
    case 'promoted':
      return renderMail(context, {
        ...eventParts,
        subject: `You’re in: ${title}`,
        heading: 'You’re in',
        badge: { label: 'Seat saved', tone: 'success' },
        paragraphs: [`A seat opened up at ${title}, and it’s yours.`],
        note: 'Can’t make it? Cancel in the app so the next person can come.',
      });
    case 'eventChanged':
      return renderMail(context, {
        ...eventParts,
        subject: `New time or venue: ${title}`,
        heading: 'New details',
        badge: { label: 'Changed', tone: 'accent' },
        paragraphs: [
          `The host changed the ${formatChangedFields(changedFields)}. Here’s the latest for ${title}:`,
        ],
        note: 'Your RSVP still stands. If this no longer suits you, cancel in the app.',
      });
    case 'rsvpRemoved':
      return renderMail(context, {
        facts: [createTimeFact(event, context.clock.now())],
        subject: `RSVP removed: ${title}`,
        heading: 'Your RSVP was removed',
        paragraphs: [`The host removed your RSVP to ${title}, so you can’t attend this one.`],
        note: 'Open Housewarm to find another event near you.',
      });
    case 'eventCancelled':
      return renderMail(context, {
        ...eventParts,
        subject: `Cancelled: ${title}`,
        heading: 'It’s called off',
        badge: { label: 'Cancelled', tone: 'danger' },
        paragraphs: [`Sorry, ${title} is no longer happening.`],
        note: 'Open Housewarm to find another event near you.',
      });
  }
}
