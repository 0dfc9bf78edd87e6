import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import { findDueMail } from '../features/mail/mail-outbox';
import { deliverMail } from '../features/mail-delivery/outbox-delivery';
import {
  continueAnnouncement,
  findPendingAnnouncement,
} from '../features/notifications/event-announcements';
import { sendReminderBatch } from '../features/notifications/event-reminders';
import { deleteExpiredNotificationBatch } from '../features/notifications/notification-retention';

export async function announceEvents(context: AppContext, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const announcement = findPendingAnnouncement(context);
    if (!announcement) return;
    context.transactions.run(() => continueAnnouncement(context, announcement));
    await yieldToEventLoop();
  }
}

export async function sendDueReminders(context: AppContext, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    if (context.transactions.run(() => sendReminderBatch(context)) === 0) return;
    await yieldToEventLoop();
  }
}

/** Sends one mail at a time, so a backlog never queues ahead of a sign-in code in the SMTP pool. */
export async function deliverQueuedMail(context: AppContext, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const mail = findDueMail(context);
    if (!mail) return;
    await deliverMail(context, mail);
    await yieldToEventLoop();
  }
}

export async function deleteExpiredNotifications(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted && deleteExpiredNotificationBatch(context) > 0) await yieldToEventLoop();
}
