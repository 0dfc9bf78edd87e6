import type { StoredSession } from '@/services/device/Adapters';
import type { Unsubscribe } from '@/services/HandlerSet';
import type { EventSummary, NotificationRecord } from '@/types/api.generated';

/** The system prompt can be shown only while the permission is 'undetermined'. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** What an alert is about. A reminder that the phone scheduled has no record, and so no id. */
export type AlertTarget = {
  id?: string;
  type: string;
  refId: string;
  profile?: { userId: string };
};

/** The type of a message's alert, whose refId is the sender's id. It has no record either. */
export const MESSAGE_ALERT_TYPE = 'message';

export type PushGateway = {
  getPermission(): Promise<PushPermission>;
  /** Requests an undetermined permission. Returns the push token, or null without permission. */
  register(): Promise<string | null>;
  /** Starts delivery for session, whatever the permission. */
  startDelivery(session: StoredSession): Unsubscribe;
  onReceive(handler: (record: NotificationRecord) => void): Unsubscribe;
  /** Reports each tap on an alert, including the tap that launched the app. */
  onOpen(handler: (target: AlertTarget) => void): Unsubscribe;
  /** Replaces the reminders that are scheduled on the phone with one for each of events. */
  scheduleReminders(session: StoredSession, events: EventSummary[]): Promise<void>;
  /** Dismisses the alert for messages from userId, and shows none until the result is called. */
  silenceConversation(userId: string): Unsubscribe;
  /** Removes the delivered alerts that are from or about userId. */
  dismissUserAlerts(userId: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the alerts, reminders, badge and background task of the user who signed out. */
  clearUserState(): Promise<void>;
};
