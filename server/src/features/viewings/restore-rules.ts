import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { viewings } from '../../database/schema/messages';
import { notifications } from '../../database/schema/notifications';
import type { AppContext } from '../app-context';
import { createViewingNotification } from '../notifications/notification-delivery';
import { applyViewingAction, getOtherParticipantId } from './viewing-records';
import { deleteViewingReminders } from './viewing-reminders';

/** Reads the notification, which every cause leaves. The original cancellation sent the mail. */
function mergeCancellations(context: AppContext, laterDatabase: Database): number {
  const type = 'viewingCancelled';
  const laterNotifications = laterDatabase
    .select()
    .from(notifications)
    .where(eq(notifications.type, type))
    .all();
  const recipientIdsByViewingId = new Map(laterNotifications.map((row) => [row.refId, row.userId]));
  const isOpen = inArray(viewings.state, ['suggested', 'accepted']);

  let cancellationCount = 0;
  for (const viewing of context.database.select().from(viewings).where(isOpen).all()) {
    const userId = recipientIdsByViewingId.get(viewing.id);
    if (!userId) continue;
    deleteViewingReminders(context, viewing);
    createViewingNotification(context, { userId, type, actorId: null }, viewing);
    applyViewingAction(context, viewing, getOtherParticipantId(viewing, userId), 'cancelled');
    cancellationCount += 1;
  }
  return cancellationCount;
}

function mergeClosedSuggestions({ database }: AppContext, laterDatabase: Database): number {
  const isClosed = inArray(viewings.state, ['declined', 'replaced']);
  let closedCount = 0;
  for (const { id, state } of laterDatabase.select().from(viewings).where(isClosed).all()) {
    closedCount += database
      .update(viewings)
      .set({ state })
      .where(and(eq(viewings.id, id), eq(viewings.state, 'suggested')))
      .run().changes;
  }
  return closedCount;
}

export const restoreRules = {
  cancelledViewingCount: mergeCancellations,
  closedSuggestionCount: mergeClosedSuggestions,
};
