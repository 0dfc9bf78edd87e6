import { randomUUID } from 'node:crypto';

import { hostMessages } from '../../database/schema/host-messages';
import { ApiError } from '../../lib/api-error';
import { MAX_HOST_MESSAGE_COUNT } from '../../shared/event-limits';
import type { AppContext } from '../app-context';
import { createOwnRsvpUrl } from '../events/event-links';
import { assertNotEnded, assertPublished, type EventRecord } from '../events/event-records';
import { listHostMessages, listHostMessageTexts } from '../events/host-message-records';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail-outbox';
import { createEventFacts } from '../notifications/event-mail';
import { createHostMessageNotification } from '../notifications/notification-delivery';
import { sendEventUpdate } from '../rsvps/event-updates';
import { getAdmissions } from '../rsvps/rsvp-records';

function assertCanSendHostMessage(context: AppContext, event: EventRecord, sentCount: number) {
  assertPublished(event);
  assertNotEnded(context, event);
  if (sentCount >= MAX_HOST_MESSAGE_COUNT) {
    throw new ApiError(
      409,
      'HOST_MESSAGE_LIMIT_REACHED',
      `You’ve sent all ${MAX_HOST_MESSAGE_COUNT} messages for this event.`,
    );
  }
}

function enqueueHostMessageMail(
  context: AppContext,
  userId: string,
  event: EventRecord,
  text: string,
): void {
  const url = createOwnRsvpUrl(context, 'status', { eventId: event.id, userId });
  const mail = renderMail(context, {
    subject: `From your host: ${event.title}`,
    preview: text,
    heading: 'From your host',
    paragraphs: [`To everyone going to ${event.title}:`],
    quote: text,
    facts: createEventFacts(context, event),
    button: { label: 'See my RSVP', url },
    note: `Replies don’t reach the host. To report this message, forward it to ${context.supportEmail}.`,
  });
  enqueueMail(context, { userId, ...mail, expiresAt: event.endsAt });
}

export function sendHostMessage(context: AppContext, event: EventRecord, text: string): void {
  const sentCount = listHostMessageTexts(context, event.id).length;
  assertCanSendHostMessage(context, event, sentCount);

  const message = { id: randomUUID(), eventId: event.id, senderId: event.hostId, text };
  context.database
    .insert(hostMessages)
    .values({ ...message, sequence: sentCount + 1, createdAt: context.clock.now() })
    .run();

  const recipientIds = getAdmissions(context, event.id).admittedIds.filter((userId) =>
    listHostMessages(context, event.id, userId).some(({ id }) => id === message.id),
  );
  for (const userId of recipientIds) {
    createHostMessageNotification(context, userId, message);
    enqueueHostMessageMail(context, userId, event, text);
  }
  sendEventUpdate(context, event.id, [event.hostId, ...recipientIds]);
}
