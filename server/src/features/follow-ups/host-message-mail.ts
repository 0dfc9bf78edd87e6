import type { AppContext } from '../app-context';
import { createOwnRsvpUrl } from '../events/event-links';
import { findEvent } from '../events/event-records';
import { listHostMessages } from '../events/host-message-records';
import type { MailContent } from '../mail/mail-content';
import { createEventFacts } from '../notifications/event-mail';
import { getAdmissions } from '../rsvps/rsvp-records';

export function createHostMessageContent(
  context: AppContext,
  userId: string,
  { eventId, messageId }: { eventId: string; messageId: string },
): MailContent | undefined {
  const event = findEvent(context, eventId);
  const message = listHostMessages(context, eventId, userId).find(({ id }) => id === messageId);
  const isAdmitted = getAdmissions(context, eventId).admittedIds.includes(userId);
  if (event?.publicationState !== 'published' || !message || !isAdmitted) return undefined;

  return {
    subject: `From your host: ${event.title}`,
    preview: message.text,
    heading: 'From your host',
    paragraphs: [`To everyone going to ${event.title}:`],
    quote: message.text,
    facts: createEventFacts(context, event),
    button: { label: 'See my RSVP', url: createOwnRsvpUrl(context, 'status', { eventId, userId }) },
    note: `Replies don’t reach the host. To report this message, forward it to ${context.supportEmail}.`,
  };
}
