import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Unsubscribe } from '@/services/HandlerSet';
import {
  type AlertTarget,
  MESSAGE_ALERT_TYPE,
  type PushPermission,
} from '@/services/notifications/PushGateway';
import type { Conversation, Message } from '@/types/api.generated';
import { formatMessagePreview } from '@/utils/messages/format-message';
import {
  describeNotification,
  joinNotificationText,
  type NotificationContent,
} from '@/utils/notifications/format-notification';
import { getAlertTitle } from '@/utils/notifications/notification-labels';
import { toClockSettings } from '@/utils/time/format-time';

const ANDROID_CHANNEL_ID = 'activity';

const alertTargetSchema = z.object({
  id: z.string().optional(),
  type: z.string(),
  refId: z.string(),
  profile: z.object({ userId: z.string() }).optional(),
});

type Alert = AlertTarget & NotificationContent;

/** Without a handler, expo-notifications drops alerts while the app is in the foreground. */
export function enableForegroundAlerts(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Android 13 and later report status 'denied' before the first prompt, so canAskAgain decides. */
export async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Returns whether the permission is granted. */
export async function requestPermission(): Promise<boolean> {
  // Android shows the prompt only to an app that has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Events and connections',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission === 'granted';
  return (await Notifications.requestPermissionsAsync()).granted;
}

function createContent(alert: Alert, alertTime: number): Notifications.NotificationContentInput {
  const clock = toClockSettings(getCalendars()[0]);
  return {
    title: getAlertTitle(alert.type),
    body: joinNotificationText(describeNotification(alert, alertTime, clock)),
    data: alertTargetSchema.parse(alert),
    sound: true,
  };
}

export async function showAlert(key: string, alert: Alert): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: createContent(alert, Date.now()),
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

function getMessageAlertKey(userId: string): string {
  return `conversation-${userId}`;
}

/** Replaces the conversation's previous alert. */
export async function showMessageAlert(
  conversation: Conversation,
  message: Message,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getMessageAlertKey(conversation.userId),
    content: {
      title: conversation.firstName,
      body: formatMessagePreview(message, conversation),
      data: { type: MESSAGE_ALERT_TYPE, refId: conversation.userId } satisfies AlertTarget,
      sound: true,
    },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

export function dismissMessageAlert(userId: string): Promise<void> {
  return Notifications.dismissNotificationAsync(getMessageAlertKey(userId));
}

export async function dismissUserAlerts(userId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const target = alertTargetSchema.safeParse(request.content.data).data;
    if (target?.refId === userId || target?.profile?.userId === userId)
      await Notifications.dismissNotificationAsync(request.identifier);
  }
}

/** Replaces a pending alert that has the same key. */
export async function scheduleAlert(key: string, alert: Alert, alertTime: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: createContent(alert, alertTime),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alertTime,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export async function listPendingAlertKeys(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

export function cancelPendingAlert(key: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(key);
}

export async function setBadgeCount(count: number): Promise<void> {
  await Notifications.setBadgeCountAsync(count);
}

export async function removeAllAlerts(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await setBadgeCount(0);
}

export function addAlertTapListener(listener: (target: AlertTarget) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The next listener would otherwise receive the same tap.
    Notifications.clearLastNotificationResponse();
    const target = alertTargetSchema.safeParse(response.notification.request.content.data).data;
    if (target) listener(target);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
