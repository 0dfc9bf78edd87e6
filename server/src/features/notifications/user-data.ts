import { and, eq, isNull, or } from 'drizzle-orm';

import { pendingAnnouncements, sentReminders } from '../../database/schema/events';
import { notifications } from '../../database/schema/notifications';
import { matchAvailableUser } from '../relationships/availability';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';
import { getNotificationSettings } from './notification-settings';
import { restoreRules } from './restore-rules';

export const notificationUserData: UserDataDeclaration = {
  tables: [notifications, sentReminders, pendingAnnouncements],
  exportData: (context, userId) => ({
    notificationSettings: getNotificationSettings(context, userId),
    notifications: formatExportRows(
      context.database
        .select()
        .from(notifications)
        .where(
          and(
            eq(notifications.userId, userId),
            or(isNull(notifications.actorId), matchAvailableUser(userId, notifications.actorId)),
          ),
        ),
    ),
  }),
  restoreRules,
};
