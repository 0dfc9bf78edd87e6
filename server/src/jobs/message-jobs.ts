import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import { deleteExpiredConversations } from '../features/messages/ended-conversations';
import { listMembersDueUnreadMail, sendUnreadMail } from '../features/messages/unread-mail';
import { deleteMessagesOfClosedReports } from '../features/reports/reports';
import {
  listViewingsDueReminder,
  sendViewingReminders,
} from '../features/viewings/viewing-reminders';
import { runRowTransaction } from './row-transaction';

/** processRow must remove its row from the next result of listBatch. */
async function processBatches<Row>(
  context: AppContext,
  listBatch: (context: AppContext) => Row[],
  processRow: (context: AppContext, row: Row) => void,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const processedRows = listBatch(context).filter((row) =>
      runRowTransaction(context, () => processRow(context, row)),
    );
    if (processedRows.length === 0) return;
    await yieldToEventLoop();
  }
}

export function sendDueUnreadMail(context: AppContext, signal?: AbortSignal): Promise<void> {
  return processBatches(context, listMembersDueUnreadMail, sendUnreadMail, signal);
}

export function sendDueViewingReminders(context: AppContext, signal?: AbortSignal): Promise<void> {
  return processBatches(context, listViewingsDueReminder, sendViewingReminders, signal);
}

export function eraseRetainedMessages(context: AppContext): void {
  context.transactions.run(() => {
    deleteExpiredConversations(context);
    deleteMessagesOfClosedReports(context);
  });
}
