import { and, eq, inArray, lte } from 'drizzle-orm';

import { viewings } from '../../database/schema/messages';
import { notifications } from '../../database/schema/notifications';
import type { AppContext } from '../app-context';
import type { Viewing } from '../messages/message-records';
import { createViewingNotification } from '../notifications/notification-delivery';
import { findProfileRecord } from '../profiles/profile-records';
import { sendReminderMail } from './viewing-mail';
import { getOtherParticipantId, listParticipantIds } from './viewing-records';

const BATCH_SIZE = 25;

export function listViewingsDueReminder({ database, clock }: AppContext): Viewing[] {
  return database
    .select()
    .from(viewings)
    .where(lte(viewings.reminderDueAt, clock.now()))
    .limit(BATCH_SIZE)
    .all();
}

export function sendViewingReminders(context: AppContext, viewing: Viewing): void {
  const { database, clock } = context;
  database.update(viewings).set({ reminderDueAt: null }).where(eq(viewings.id, viewing.id)).run();
  const userIds = listParticipantIds(viewing);
  const areBothActive = userIds.every((userId) => findProfileRecord(context, userId));
  if (!areBothActive || viewing.startsAt <= clock.now()) return;

  for (const userId of userIds) {
    const actorId = getOtherParticipantId(viewing, userId);
    createViewingNotification(context, { userId, type: 'viewingReminder', actorId }, viewing);
    sendReminderMail(context, viewing, userId);
  }
}

export function deleteViewingReminders({ database }: AppContext, viewing: Viewing): void {
  const isParticipant = inArray(notifications.userId, listParticipantIds(viewing));
  database
    .delete(notifications)
    .where(and(isParticipant, eq(notifications.refId, viewing.id)))
    .run();
}
