import type { AlertHistory } from '@/services/notifications/AlertHistory';
import {
  dismissMessageAlert,
  getPermission,
  showMessageAlert,
} from '@/services/notifications/LocalNotifications';
import type { Conversation } from '@/types/api.generated';

/**
 * Alerts once for the latest unread message of each conversation, and dismisses the alert of one
 * that has been read. It updates history.
 */
export async function updateMessageAlerts(
  history: AlertHistory,
  conversations: Conversation[],
  isSilenced: (userId: string) => boolean,
): Promise<void> {
  const messageTimes = (history.messageTimes ??= {});
  const isGranted = (await getPermission()) === 'granted';

  for (const conversation of conversations) {
    const { userId, unreadCount, lastMessage, alertMessage } = conversation;
    const handledTime = messageTimes[userId] ?? 0;
    const lastMessageTime = Date.parse(lastMessage.createdAt);
    // A backfill's response can be older than what the stream has delivered.
    if (lastMessageTime < handledTime) continue;

    const isNew = alertMessage && Date.parse(alertMessage.createdAt) > handledTime;
    if (isNew && isGranted && !isSilenced(userId))
      await showMessageAlert(conversation, alertMessage);
    if (unreadCount === 0) await dismissMessageAlert(userId);
    messageTimes[userId] = lastMessageTime;
  }
}

/** Like updateMessageAlerts for every conversation, but silent at the first backfill on this phone. */
export async function backfillMessageAlerts(
  history: AlertHistory,
  conversations: Conversation[],
  isSilenced: (userId: string) => boolean,
): Promise<void> {
  const { messageTimes } = history;
  await updateMessageAlerts(history, conversations, messageTimes ? isSilenced : () => true);
  for (const userId of Object.keys(messageTimes ?? {})) {
    const hasEnded = conversations.every((conversation) => conversation.userId !== userId);
    if (hasEnded) await dismissMessageAlert(userId);
  }
}
