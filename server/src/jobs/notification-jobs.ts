import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import { deliverMail, findDueMail } from '../features/mail/mail-outbox';
import {
  continueAnnouncement,
  findPendingAnnouncement,
} from '../features/notifications/event-announcements';
import { listDueReminders, sendReminder } from '../features/notifications/event-reminders';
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
    const reminders = listDueReminders(context);
    if (reminders.length === 0) return;
    context.transactions.run(() =>
      reminders.forEach((reminder) => sendReminder(context, reminder)),
    );
    await yieldToEventLoop();
  }
}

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
