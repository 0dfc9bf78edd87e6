import { eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import type { NotificationType } from '../../shared/notification-types';
import { getUser } from '../accounts/users';
import type { AppContext } from '../app-context';

type NotificationSettings = {
  newEvent: boolean;
  eventReminder: boolean;
  newFollower: boolean;
  newMessage: boolean;
  isEmailEnabled: boolean;
};

export type NotificationSetting = keyof NotificationSettings;

export function getNotificationSettings(context: AppContext, userId: string): NotificationSettings {
  const user = getUser(context, userId);
  return {
    newEvent: user.notifyNewEvent,
    eventReminder: user.notifyEventReminder,
    newFollower: user.notifyNewFollower,
    newMessage: user.notifyNewMessage,
    isEmailEnabled: user.notifyByEmail,
  };
}

export function updateNotificationSettings(
  context: AppContext,
  userId: string,
  changes: Partial<NotificationSettings>,
): void {
  const settings = { ...getNotificationSettings(context, userId), ...changes };
  context.database
    .update(users)
    .set({
      notifyNewEvent: settings.newEvent,
      notifyEventReminder: settings.eventReminder,
      notifyNewFollower: settings.newFollower,
      notifyNewMessage: settings.newMessage,
      notifyByEmail: settings.isEmailEnabled,
    })
    .where(eq(users.id, userId))
    .run();
}

export function isAlertEnabled(settings: NotificationSettings, type: NotificationType): boolean {
  const enabledByType: Record<NotificationType, boolean> = {
    mutual: settings.newFollower,
    promoted: true,
    eventChanged: true,
    eventCancelled: true,
    viewingReminder: settings.eventReminder,
    viewingCancelled: true,
    rsvpRemoved: true,
    hostMessage: true,
    stillLooking: true,
    ...settings,
  };
  return enabledByType[type];
}

export function isOptionalMailEnabled(
  context: AppContext,
  userId: string,
  requiredSetting: NotificationSetting,
): boolean {
  const settings = getNotificationSettings(context, userId);
  return settings.isEmailEnabled && settings[requiredSetting];
}
