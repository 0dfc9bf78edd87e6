import type { AppContext } from '../app-context';
import { getInvitationUrl } from '../events/event-links';
import { findEvent } from '../events/event-records';
import { createEventSummary } from '../events/event-summary';
import type { MailContent } from '../mail/mail-content';
import { createTimeFact } from '../mail/time-fact';
import { findProfileRecord } from '../profiles/profile-records';
import { canSuggestEvent } from './event-suggestions';

export function createNewEventContent(
  context: AppContext,
  userId: string,
  eventId: string,
): MailContent | undefined {
  const event = findEvent(context, eventId);
  const host = event && findProfileRecord(context, event.hostId);
  if (!host || !canSuggestEvent(context, userId, event)) return undefined;

  const { firstName } = host.fields;
  const { title, venueName, neighborhoodLabel } = createEventSummary(context, event);
  return {
    subject: `${firstName} is hosting again: ${title}`,
    coverEventId: event.id,
    heading: title,
    paragraphs: [`You came to one of ${firstName}’s events. Here’s the next one.`],
    // The street address comes with an RSVP.
    facts: [
      createTimeFact(event, context.clock.now()),
      { icon: 'location', title: venueName, detail: neighborhoodLabel },
    ],
    button: { label: 'See the event', url: getInvitationUrl(context, event) },
    note: 'We email you about new events at most once a week.',
  };
}
