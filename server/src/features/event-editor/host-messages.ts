import { randomUUID } from 'node:crypto';

import { hostMessages } from '../../database/schema/host-messages';
import { ApiError } from '../../lib/api-error';
import { MAX_HOST_MESSAGE_COUNT } from '../../shared/event-limits';
import type { AppContext } from '../app-context';
import { assertNotEnded, assertPublished, type EventRecord } from '../events/event-records';
import { listHostMessages, listHostMessageTexts } from '../events/host-message-records';
import { enqueueFollowUpMail } from '../mail/mail-outbox';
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
    enqueueFollowUpMail(context, {
      userId,
      followUp: { type: 'hostMessage', eventId: event.id, messageId: message.id },
      expiresAt: event.endsAt,
    });
  }
  sendEventUpdate(context, event.id, [event.hostId, ...recipientIds]);
}
