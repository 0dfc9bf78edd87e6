import { randomUUID } from 'node:crypto';

import { and, eq, or } from 'drizzle-orm';

import { viewings } from '../../database/schema/messages';
import { ApiError } from '../../lib/api-error';
import { REMINDER_LEAD_MS } from '../../shared/event-status';
import type { ViewingAction } from '../../shared/viewings';
import type { AppContext } from '../app-context';
import { appendMessage } from '../messages/message-delivery';
import type { Viewing } from '../messages/message-records';
import { findProfileRecord } from '../profiles/profile-records';

export function matchPairViewings(firstUserId: string, secondUserId: string) {
  return or(
    and(eq(viewings.suggesterId, firstUserId), eq(viewings.inviteeId, secondUserId)),
    and(eq(viewings.suggesterId, secondUserId), eq(viewings.inviteeId, firstUserId)),
  );
}

export function listParticipantIds({ suggesterId, inviteeId }: Viewing): string[] {
  return [suggesterId, inviteeId];
}

export function getOtherParticipantId({ suggesterId, inviteeId }: Viewing, userId: string): string {
  return userId === suggesterId ? inviteeId : suggesterId;
}

/** Throws the same 404 for an unknown id, another pair's viewing and an ended conversation's. */
export function getOwnViewing(context: AppContext, userId: string, viewingId: string): Viewing {
  const viewing = context.database.select().from(viewings).where(eq(viewings.id, viewingId)).get();
  const isAccessible =
    viewing &&
    listParticipantIds(viewing).includes(userId) &&
    findProfileRecord(context, getOtherParticipantId(viewing, userId));
  if (!isAccessible) throw new ApiError(404, 'VIEWING_NOT_FOUND', 'This isn’t available anymore.');
  return viewing;
}

/** Sets the state, and records it in the conversation as a message from actorId. */
export function applyViewingAction(
  context: AppContext,
  viewing: Viewing,
  actorId: string,
  state: ViewingAction,
): void {
  const reminderTime = viewing.startsAt - REMINDER_LEAD_MS;
  const needsReminder = state === 'accepted' && reminderTime > context.clock.now();
  context.database
    .update(viewings)
    .set({ state, reminderDueAt: needsReminder ? reminderTime : null })
    .where(eq(viewings.id, viewing.id))
    .run();
  appendMessage(context, {
    id: randomUUID(),
    senderId: actorId,
    recipientId: getOtherParticipantId(viewing, actorId),
    text: '',
    viewing: { ...viewing, state },
    viewingAction: state,
  });
}
