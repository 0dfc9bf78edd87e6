import { z } from 'zod';

import { registerPushToken } from '../features/auth/sessions';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from '../features/notifications/notification-list';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../features/notifications/notification-settings';
import { MAX_PAGE_SIZE } from '../shared/limits';
import { defineRoute } from './define-route';
import { createPageSchema, idSchema, pageQuery } from './schemas/common';
import { notificationSchema, notificationSettingsSchema } from './schemas/notifications';

const MAX_PUSH_TOKEN_LENGTH = 256;

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: 'List my notifications, latest first',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(notificationSchema)
      .extend({ unreadCount: z.int() })
      .meta({ id: 'NotificationPage' }),
    handle: ({ context, session, query }) => listNotifications(context, session.userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications as read',
    access: 'user',
    body: z.object({ notificationIds: z.array(idSchema).max(MAX_PAGE_SIZE) }),
    response: z.object({ unreadCount: z.int() }),
    handle({ context, session, body, writeOnce }) {
      writeOnce(() => markNotificationsRead(context, session.userId, body.notificationIds));
      return { unreadCount: countUnreadNotifications(context, session.userId) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Read my notification toggles',
    access: 'user',
    response: notificationSettingsSchema,
    handle: ({ context, session }) => getNotificationSettings(context, session.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Update my notification toggles; an omitted toggle keeps its value',
    access: 'user',
    body: z.strictObject(notificationSettingsSchema.shape).partial(),
    response: notificationSettingsSchema,
    handle({ context, session, body, writeOnce }) {
      writeOnce(() => updateNotificationSettings(context, session.userId, body));
      return getNotificationSettings(context, session.userId);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: 'Register this installation’s push token',
    access: 'user',
    body: z.object({ pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) }),
    handle({ context, session, body, writeOnce }) {
      writeOnce(() => registerPushToken(context, session, body.pushToken));
    },
  }),
];
