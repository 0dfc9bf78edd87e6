import { and, gt, inArray } from 'drizzle-orm';

import { viewings } from '../../database/schema/messages';
import type { AppContext } from '../app-context';
import type { Viewing } from '../messages/message-records';
import { createViewingNotification } from '../notifications/notification-delivery';
import { sendCancellationMail } from './viewing-mail';
import { applyViewingAction, getOtherParticipantId, matchPairViewings } from './viewing-records';
import { deleteViewingReminders } from './viewing-reminders';

/** Every cause of a cancellation sends these same notices, which hold only the time. */
function sendCancellationNotices(context: AppContext, viewing: Viewing, actorId: string): void {
  const userId = getOtherParticipantId(viewing, actorId);
  deleteViewingReminders(context, viewing);
  createViewingNotification(context, { userId, type: 'viewingCancelled', actorId: null }, viewing);
  if (viewing.state === 'accepted') sendCancellationMail(context, viewing);
}

export function cancelViewing(context: AppContext, viewing: Viewing, actorId: string): void {
  sendCancellationNotices(context, viewing, actorId);
  applyViewingAction(context, viewing, actorId, 'cancelled');
}

function listUpcomingViewings(context: AppContext, firstUserId: string, secondUserId: string) {
  return context.database
    .select()
    .from(viewings)
    .where(
      and(
        matchPairViewings(firstUserId, secondUserId),
        inArray(viewings.state, ['suggested', 'accepted']),
        gt(viewings.startsAt, context.clock.now()),
      ),
    )
    .orderBy(viewings.startsAt)
    .all();
}

/** For an unfollow by actorId, after which the conversation stays readable. */
export function cancelPairViewings(
  context: AppContext,
  actorId: string,
  otherUserId: string,
): void {
  for (const viewing of listUpcomingViewings(context, actorId, otherUserId)) {
    cancelViewing(context, viewing, actorId);
  }
}

/** For a block by actorId, or their ban or deletion. Call it after endConversation's snapshot. */
export function deletePairViewings(
  context: AppContext,
  actorId: string,
  otherUserId: string,
): void {
  for (const viewing of listUpcomingViewings(context, actorId, otherUserId)) {
    sendCancellationNotices(context, viewing, actorId);
  }
  context.database.delete(viewings).where(matchPairViewings(actorId, otherUserId)).run();
}
