import { randomUUID } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { notifications } from '../../database/schema/notifications';
import { formatTimestamp } from '../../lib/clock';
import type { TimeAndVenueField } from '../../shared/event-changes';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { enqueueMail } from '../mail/mail-outbox';
import { createEventAttachments, type MailedNotificationType, renderEventMail } from './event-mail';
import { scheduleFollowUp } from './follow-up-schedule';
import { createNotificationMapper, type NotificationRow } from './notification-view';

const insertNotification = definePreparedQuery((database) =>
  database.insert(notifications).values({
    userId: sql.placeholder('userId'),
    sequence: sql`(SELECT coalesce(max(sequence), 0) + 1 FROM notifications WHERE user_id = ${sql.placeholder('userId')})`,
    id: sql.placeholder('id'),
    type: sql.placeholder('type'),
    refId: sql.placeholder('refId'),
    actorId: sql.placeholder('actorId'),
    // A bare placeholder would be encoded by the column, which stores null as the text 'null'.
    changedFields: sql`${sql.placeholder('changedFieldsJson')}`,
    viewingTime: sql`${sql.placeholder('viewingTimeJson')}`,
    hostMessageId: sql.placeholder('hostMessageId'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

type NotificationDetails = Partial<
  Pick<NotificationRow, 'changedFields' | 'viewingTime' | 'hostMessageId'>
>;

/** Stores the record, and sends it to the recipient's open sockets after the commit. */
function createNotification(
  context: AppContext,
  fields: Pick<NotificationRow, 'userId' | 'type' | 'refId' | 'actorId'>,
  { changedFields = null, viewingTime = null, hostMessageId = null }: NotificationDetails = {},
): void {
  const { database, clock, sockets, transactions } = context;
  const row = {
    id: randomUUID(),
    read: false,
    createdAt: clock.now(),
    changedFields,
    viewingTime,
    hostMessageId,
    ...fields,
  };
  insertNotification(database).run({
    changedFieldsJson: changedFields && JSON.stringify(changedFields),
    viewingTimeJson: viewingTime && JSON.stringify(viewingTime),
    // A leading spread would allocate new hidden classes on every call; see docs/performance.md.
    ...row,
  });

  if (!sockets.isConnected(row.userId)) return;
  transactions.runAfterCommit(() => {
    const mapNotification = createNotificationMapper(context, row.userId);
    sockets.sendToUser(row.userId, { type: 'notification', notification: mapNotification(row) });
  });
}

export function createFollowNotification(
  context: AppContext,
  userId: string,
  type: 'newFollower' | 'mutual',
  actorId: string,
): void {
  createNotification(context, { userId, type, refId: actorId, actorId });
  scheduleFollowUp(context, { userId, type, refId: actorId });
}

export function createEventNotification(
  context: AppContext,
  userId: string,
  type: 'newEvent' | 'eventReminder',
  eventId: string,
): void {
  createNotification(context, { userId, type, refId: eventId, actorId: null });
}

export function createHostMessageNotification(
  context: AppContext,
  userId: string,
  message: { id: string; eventId: string },
): void {
  createNotification(
    context,
    { userId, type: 'hostMessage', refId: message.eventId, actorId: null },
    { hostMessageId: message.id },
  );
}

export function createViewingNotification(
  context: AppContext,
  fields: { userId: string; type: 'viewingReminder' | 'viewingCancelled'; actorId: string | null },
  viewing: { id: string; startsAt: number; timeZone: string },
): void {
  const viewingTime = { startsAt: formatTimestamp(viewing.startsAt), timeZone: viewing.timeZone };
  createNotification(context, { ...fields, refId: viewing.id }, { viewingTime });
}

export function createStillLookingNotification(context: AppContext, userId: string): void {
  createNotification(context, { userId, type: 'stillLooking', refId: userId, actorId: null });
}

/** Also queues an email, because a closed app cannot be woken at once. */
export function createMailedNotifications(
  context: AppContext,
  userIds: string[],
  type: MailedNotificationType,
  event: EventRecord,
  changedFields?: TimeAndVenueField[],
): void {
  const isCancelled = type === 'eventCancelled' || type === 'rsvpRemoved';
  for (const userId of userIds) {
    createNotification(
      context,
      { userId, type, refId: event.id, actorId: null },
      { changedFields },
    );
    // A host's queued removal can arrive after endsAt, when its mail would expire at once.
    if (context.clock.now() >= event.endsAt) continue;
    const mail = renderEventMail(context, userId, type, event, changedFields);
    const attachments = createEventAttachments(context, userId, event, isCancelled);
    enqueueMail(context, { userId, ...mail, attachments, expiresAt: event.endsAt });
  }
}

export function deleteFollowNotifications(
  { database }: AppContext,
  userId: string,
  actorId: string,
): void {
  database
    .delete(notifications)
    .where(and(eq(notifications.userId, userId), eq(notifications.actorId, actorId)))
    .run();
}
