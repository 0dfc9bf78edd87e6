import { eq, getTableColumns, isNull } from 'drizzle-orm';

import { eventTakedowns } from '../../database/schema/event-takedowns';
import { events } from '../../database/schema/events';
import { hostMessages } from '../../database/schema/host-messages';
import { DAY_MS } from '../../shared/durations';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { type EventRecord, isEventActive } from '../events/event-records';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail-outbox';
import { createTimeFact } from '../mail/time-fact';
import { broadcastEventUpdate } from '../rsvps/event-updates';
import { cancelEvent } from './event-lifecycle';

const HOST_MAIL_LIFETIME_MS = 7 * DAY_MS;

// The row stays, because guests keep the event in their history and their notifications.
const REPLACEMENT_TEXTS = {
  title: 'Roommate event',
  description: 'Housewarm removed this event because it broke the terms of use.',
  venueName: 'Venue removed',
  venueAddress: 'Address removed',
};

export function listEventsAwaitingTakedown({ database }: AppContext): EventRecord[] {
  return database
    .select(getTableColumns(events))
    .from(eventTakedowns)
    .innerJoin(events, eq(events.id, eventTakedowns.eventId))
    .where(isNull(eventTakedowns.enforcedAt))
    .all();
}

/** Replaces the host's text, and cancels the event if it is still to come or under way. */
export function removeEventContent(context: AppContext, event: EventRecord): void {
  const { database, clock } = context;
  const enforcedAt = clock.now();
  database
    .insert(eventTakedowns)
    .values({ eventId: event.id, enforcedAt })
    .onConflictDoUpdate({ target: eventTakedowns.eventId, set: { enforcedAt } })
    .run();
  database.update(events).set(REPLACEMENT_TEXTS).where(eq(events.id, event.id)).run();
  database.delete(hostMessages).where(eq(hostMessages.eventId, event.id)).run();

  if (isEventActive(context, event)) cancelEvent(context, { ...event, ...REPLACEMENT_TEXTS });
  else broadcastEventUpdate(context, event);
}

export function enforceTakedown(context: AppContext, event: EventRecord): void {
  removeEventContent(context, event);
  if (!findUser(context, event.hostId)) return;

  const now = context.clock.now();
  const outcome = isEventActive(context, event)
    ? 'cancelled it and told its guests'
    : 'took it down';
  const mail = renderMail(context, {
    subject: 'We removed your event',
    heading: 'We removed your event',
    paragraphs: [`${event.title} broke our terms of use, so we ${outcome}.`],
    facts: [createTimeFact(event, now)],
    button: { label: 'Read the terms', url: `${context.publicUrl}/terms` },
    note: `If you think we got this wrong, write to ${context.supportEmail}.`,
  });
  enqueueMail(context, { userId: event.hostId, ...mail, expiresAt: now + HOST_MAIL_LIFETIME_MS });
}
