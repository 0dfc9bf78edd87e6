import { and, eq, gt } from 'drizzle-orm';

import { notifications } from '../../database/schema/notifications';
import { getEventStatus, REMINDER_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { createCancellationLink, createOwnRsvpUrl } from '../events/event-links';
import { type EventRecord, findEvent } from '../events/event-records';
import { listHostMessages } from '../events/host-message-records';
import type { MailContent } from '../mail/mail-content';
import { createEventFacts, createProfileCallToAction } from '../notifications/event-mail';
import { findRsvp } from '../rsvps/rsvp-records';

/** A confirmation, promotion or change within REMINDER_LEAD_MS was mailed with the same details. */
function isReminderNeeded(context: AppContext, userId: string, event: EventRecord): boolean {
  const now = context.clock.now();
  const reminderTime = event.startsAt - REMINDER_LEAD_MS;
  if (now < reminderTime || getEventStatus(event, now) !== 'published') return false;

  const rsvp = findRsvp(context, event.id, userId);
  if (rsvp?.state !== 'confirmed' || rsvp.updatedAt > reminderTime) return false;
  const laterChange = context.database
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.type, 'eventChanged'),
        eq(notifications.refId, event.id),
        gt(notifications.createdAt, reminderTime),
      ),
    )
    .get();
  return !laterChange;
}

function startsToday({ startsAt, timeZone }: EventRecord, now: number): boolean {
  const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone });
  return dateFormat.format(startsAt) === dateFormat.format(now);
}

export function createReminderContent(
  context: AppContext,
  userId: string,
  eventId: string,
): MailContent | undefined {
  const event = findEvent(context, eventId);
  if (!event || !isReminderNeeded(context, userId, event)) return undefined;

  const heading = `See you ${startsToday(event, context.clock.now()) ? 'today' : 'tomorrow'}`;
  const [latestMessage] = listHostMessages(context, eventId, userId);
  return {
    subject: `${heading}: ${event.title}`,
    coverEventId: eventId,
    heading,
    paragraphs: [
      `Your seat at ${event.title} is saved. Check in with the host when you arrive.`,
      ...(latestMessage ? ['The latest from your host:'] : []),
    ],
    quote: latestMessage?.text,
    facts: createEventFacts(context, event),
    button: { label: 'See my RSVP', url: createOwnRsvpUrl(context, 'status', { eventId, userId }) },
    callToAction: createProfileCallToAction(context, userId, event),
    footerLink: createCancellationLink(context, { eventId, userId }),
  };
}
