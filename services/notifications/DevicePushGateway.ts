import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiErrors';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { Adapters, StoredSession } from '@/services/device/Adapters';
import { HandlerSet, type Unsubscribe } from '@/services/HandlerSet';
import {
  type AlertHistory,
  readAlertHistory,
  writeAlertHistory,
} from '@/services/notifications/AlertHistory';
import { selectReminderEvents } from '@/services/notifications/AlertRules';
import {
  replaceReminders,
  showMissedAlerts,
  showNewAlerts,
} from '@/services/notifications/AlertScheduler';
import {
  defineBackfillTask,
  registerBackfillTask,
  unregisterBackfillTask,
} from '@/services/notifications/BackgroundBackfill';
import * as LocalNotifications from '@/services/notifications/LocalNotifications';
import { backfillMessageAlerts, updateMessageAlerts } from '@/services/notifications/MessageAlerts';
import type { PushGateway } from '@/services/notifications/PushGateway';
import type { EventSummary, NotificationRecord, StreamMessage } from '@/types/api.generated';

const INSTALLATION_TOKEN_KEY = 'housewarm/installation-token';

async function getInstallationToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(INSTALLATION_TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_TOKEN_KEY, token);
  return token;
}

async function removeDeviceState(): Promise<void> {
  await LocalNotifications.removeAllAlerts();
  await unregisterBackfillTask();
}

/** Turns the server's stream, notifications and conversations into local notifications. */
export class DevicePushGateway implements PushGateway {
  readonly getPermission = LocalNotifications.getPermission;
  readonly onOpen = LocalNotifications.addAlertTapListener;
  readonly setBadgeCount = LocalNotifications.setBadgeCount;
  private readonly recordHandlers = new HandlerSet<NotificationRecord>();
  private readonly silencedUserIds = new Set<string>();
  private readonly isSilenced = (userId: string) => this.silencedUserIds.has(userId);
  private lastOperation: Promise<unknown> = Promise.resolve();

  /** Construct it while the entry module loads, because that defines the background task. */
  constructor(
    private readonly options: Pick<Adapters, 'apiUrl' | 'httpAdapter' | 'stream' | 'tokenStore'>,
  ) {
    LocalNotifications.enableForegroundAlerts();
    defineBackfillTask(() => this.synchronizeInBackground());
  }

  async register(): Promise<string | null> {
    if (!(await LocalNotifications.requestPermission())) return null;
    await registerBackfillTask();
    return this.enqueueOperation(getInstallationToken);
  }

  startDelivery(session: StoredSession): Unsubscribe {
    let isBackfillDue = false;

    const handleMessage = async (message: StreamMessage) => {
      if (message.type === 'notification') {
        this.recordHandlers.callHandlers(message.notification);
        await this.updateAlerts(session, (history) =>
          showNewAlerts(history, [message.notification]),
        );
      }
      if (message.type === 'conversationUpdated') {
        await this.updateAlerts(session, (history) =>
          updateMessageAlerts(history, [message.conversation], this.isSilenced),
        );
      }
      if (message.type === 'conversationEnded') await this.dismissMessageAlert(message.userId);
      if (message.type === 'ready' || isBackfillDue) {
        isBackfillDue = false;
        await this.backfillAlerts(session);
      }
    };
    // After a failure, the next message or heartbeat starts a backfill.
    return this.options.stream.onMessage(
      (message) => void handleMessage(message).catch(() => (isBackfillDue = true)),
    );
  }

  onReceive(handler: (record: NotificationRecord) => void): Unsubscribe {
    return this.recordHandlers.addHandler(handler);
  }

  scheduleReminders(session: StoredSession, events: EventSummary[]): Promise<void> {
    return this.updateAlerts(session, (history) => replaceReminders(history, events));
  }

  silenceConversation(userId: string): Unsubscribe {
    this.silencedUserIds.add(userId);
    void this.dismissMessageAlert(userId);
    return () => void this.silencedUserIds.delete(userId);
  }

  dismissUserAlerts(userId: string): Promise<void> {
    return this.enqueueOperation(() => LocalNotifications.dismissUserAlerts(userId));
  }

  clearUserState(): Promise<void> {
    return this.enqueueOperation(removeDeviceState);
  }

  private async synchronizeInBackground(): Promise<void> {
    const session = await this.options.tokenStore.readSession();
    if (!session) return this.clearUserState();

    try {
      await Promise.all([this.backfillAlerts(session), this.refreshReminders(session)]);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      await this.updateAlerts(session, removeDeviceState);
    }
  }

  private dismissMessageAlert(userId: string): Promise<void> {
    return this.enqueueOperation(() => LocalNotifications.dismissMessageAlert(userId));
  }

  private async backfillAlerts(session: StoredSession): Promise<void> {
    await this.backfillNotifications(session);
    const { conversations } = await this.createApi(session).get('/conversations');
    await this.updateAlerts(session, (history) =>
      backfillMessageAlerts(history, conversations, this.isSilenced),
    );
  }

  private async backfillNotifications(session: StoredSession): Promise<void> {
    const { items, unreadCount } = await this.createApi(session).get('/notifications');
    await this.updateAlerts(session, async (history) => {
      await showMissedAlerts(history, items);
      await this.setBadgeCount(unreadCount);
    });
  }

  private async refreshReminders(session: StoredSession): Promise<void> {
    const api = this.createApi(session);
    const [{ items }, settings] = await Promise.all([
      api.get('/me/events'),
      api.get('/me/notification-settings'),
    ]);
    await this.scheduleReminders(session, selectReminderEvents(items, settings));
  }

  private createApi({ token }: StoredSession): ApiClient {
    const { apiUrl, httpAdapter } = this.options;
    return createApiClient({ apiUrl, httpAdapter, token });
  }

  /** Does nothing once session has ended, so a late response leaves no trace of its user. */
  private updateAlerts(
    session: StoredSession,
    update: (history: AlertHistory) => Promise<void>,
  ): Promise<void> {
    return this.enqueueOperation(async () => {
      if (!(await this.isCurrentSession(session))) return;
      const history = await readAlertHistory(session.userId);
      try {
        await update(history);
      } finally {
        if (await this.isCurrentSession(session)) await writeAlertHistory(session.userId, history);
      }
    });
  }

  private async isCurrentSession({ token }: StoredSession): Promise<boolean> {
    return (await this.options.tokenStore.readSession())?.token === token;
  }

  /** Operations run one at a time, so the stream and a backfill cannot alert for the same record. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
