import { scheduledFollowUps } from '../../database/schema/follow-ups';
import type { AppContext } from '../app-context';
import { sendReminderBatch } from '../notifications/event-reminders';
import { listRecentlyEndedEvents, scheduleDueRecaps } from './recap-schedule';

/** A reminder or recap that became due after the backup may have been mailed already. */
export function skipDueFollowUps(context: AppContext): void {
  for (const event of listRecentlyEndedEvents(context)) scheduleDueRecaps(context, event);
  let reminderCount: number;
  do reminderCount = sendReminderBatch(context);
  while (reminderCount > 0);
  context.database.delete(scheduledFollowUps).run();
}
