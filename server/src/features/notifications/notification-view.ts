import type { notifications } from '../../database/schema/notifications';
import { formatTimestamp } from '../../lib/clock';
import type { NotificationType } from '../../shared/notification-types';
import type { AppContext } from '../app-context';
import {
  type EventChange,
  type EventSummary,
  findEventChange,
  findEventSummary,
} from '../events/event-summary';
import { type HostMessageView, listHostMessages } from '../events/host-message-records';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileSummary, type ProfileSummary } from '../profiles/profile-view';
import {
  type FollowState,
  getFollowState,
  loadRelationships,
} from '../relationships/relationships';
import { getNotificationSettings, isAlertEnabled } from './notification-settings';

export type NotificationRow = Omit<typeof notifications.$inferSelect, 'sequence'>;

export type NotificationView = {
  id: string;
  userId: string;
  type: NotificationType;
  refId: string;
  createdAt: string;
  read: boolean;
  shouldAlert: boolean;
  event?: EventSummary;
  eventChange?: EventChange;
  hostMessage?: HostMessageView;
  viewing?: NonNullable<NotificationRow['viewingTime']>;
  profile?: ProfileSummary & FollowState & { hasContactText?: boolean };
};

/** Returns the function that converts the rows of the recipient userId. */
export function createNotificationMapper(
  context: AppContext,
  userId: string,
): (row: NotificationRow) => NotificationView {
  const settings = getNotificationSettings(context, userId);
  const relationships = loadRelationships(context, userId);

  function findActorProfile(actorId: string): NotificationView['profile'] {
    const record = findProfileRecord(context, actorId);
    return (
      record && {
        ...createProfileSummary(relationships, record),
        ...getFollowState(relationships, actorId),
        ...(relationships.mutualIds.has(actorId) && {
          hasContactText: record.privacy.contactText !== '',
        }),
      }
    );
  }

  return ({
    id,
    type,
    refId,
    actorId,
    changedFields,
    viewingTime,
    hostMessageId,
    createdAt,
    read,
  }) => ({
    id,
    userId,
    type,
    refId,
    createdAt: formatTimestamp(createdAt),
    read,
    shouldAlert: isAlertEnabled(settings, type),
    ...(actorId
      ? { profile: findActorProfile(actorId) }
      : { event: findEventSummary(context, refId) }),
    ...(hostMessageId && {
      hostMessage: listHostMessages(context, refId, userId).find(
        (message) => message.id === hostMessageId,
      ),
    }),
    ...(viewingTime && { viewing: viewingTime }),
    ...(changedFields && { eventChange: findEventChange(context, refId, changedFields) }),
  });
}
