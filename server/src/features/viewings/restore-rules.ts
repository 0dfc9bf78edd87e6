import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { messages, viewings } from '../../database/schema/messages';
import type { AppContext } from '../app-context';
import { applyViewingAction } from './viewing-records';
import { deleteViewingReminders } from './viewing-reminders';

/** Sends no notice, since the original cancellation did. */
function mergeCancellations(context: AppContext, laterDatabase: Database): number {
  const laterCancellations = laterDatabase
    .select()
    .from(messages)
    .where(eq(messages.viewingAction, 'cancelled'))
    .all();
  const actorIdsByViewingId = new Map(
    laterCancellations.map((row) => [row.viewingId, row.senderId]),
  );
  const isOpen = inArray(viewings.state, ['suggested', 'accepted']);

  let cancellationCount = 0;
  for (const viewing of context.database.select().from(viewings).where(isOpen).all()) {
    const actorId = actorIdsByViewingId.get(viewing.id);
    if (!actorId) continue;
    deleteViewingReminders(context, viewing);
    applyViewingAction(context, viewing, actorId, 'cancelled');
    cancellationCount += 1;
  }
  return cancellationCount;
}

export const restoreRules = { cancelledViewingCount: mergeCancellations };
