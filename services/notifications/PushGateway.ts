import type {
  EventSummary,
  NotificationRecord,
  StreamMessage,
} from '@/services/api/generated/ApiSchema';
import type { StoredSession } from '@/services/device/Adapters';
import type { Unsubscribe } from '@/services/HandlerSet';

/** The system prompt can be shown only while the permission is 'undetermined'. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** What an alert is about. A reminder that the phone scheduled has no record, and so no id. */
export type AlertTarget = Pick<NotificationRecord, 'type' | 'refId'> & { id?: string };

export type PushGateway = {
  getPermission(): Promise<PushPermission>;
  /** Requests an undetermined permission. Returns the push token, or null without permission. */
  register(): Promise<string | null>;
  /** Starts delivery for session, whatever the permission. */
  connect(session: StoredSession, onUnauthorized: () => void): Unsubscribe;
  onReceive(handler: (message: StreamMessage) => void): Unsubscribe;
  /** Reports each tap on an alert, including the tap that launched the app. */
  onOpen(handler: (target: AlertTarget) => void): Unsubscribe;
  /** Replaces the reminders that are scheduled on the phone with one for each of events. */
  scheduleReminders(session: StoredSession, events: EventSummary[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the alerts, reminders, badge and background task of the user who signed out. */
  clearUserState(): Promise<void>;
};
