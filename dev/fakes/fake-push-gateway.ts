import type { StoredSession } from '@/services/device/Adapters';
import { HandlerSet } from '@/services/HandlerSet';
import type {
  AlertTarget,
  PushGateway,
  PushPermission,
} from '@/services/notifications/PushGateway';
import type { ServerStream } from '@/services/stream/ServerStream';
import type { EventSummary, NotificationRecord } from '@/types/api.generated';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

type FakePushGatewayOptions = {
  isDenied?: () => boolean;
  /** The source of the records that onReceive reports, besides emitNotification. */
  stream?: ServerStream;
  /** The alert whose tap launched the app. */
  launchTarget?: AlertTarget;
};

/** Shows no alerts. Tests read its fields, and deliver records and taps through its emit methods. */
export class FakePushGateway implements PushGateway {
  hasRequestedPermission = false;
  reminderEvents: EventSummary[] = [];
  badgeCount = 0;
  readonly silencedUserIds = new Set<string>();
  readonly dismissedUserIds: string[] = [];
  private readonly recordHandlers = new HandlerSet<NotificationRecord>();
  private readonly openHandlers = new HandlerSet<AlertTarget>();

  constructor(private readonly options: FakePushGatewayOptions = {}) {}

  startDelivery() {
    const unsubscribe = this.options.stream?.onMessage((message) => {
      if (message.type === 'notification') this.emitNotification(message.notification);
    });
    return () => unsubscribe?.();
  }

  async getPermission(): Promise<PushPermission> {
    if (this.options.isDenied?.()) return 'denied';
    return this.hasRequestedPermission ? 'granted' : 'undetermined';
  }

  async register() {
    this.hasRequestedPermission = true;
    return this.options.isDenied?.() ? null : FAKE_PUSH_TOKEN;
  }

  onReceive(handler: (record: NotificationRecord) => void) {
    return this.recordHandlers.addHandler(handler);
  }

  onOpen(handler: (target: AlertTarget) => void) {
    const { launchTarget } = this.options;
    this.options.launchTarget = undefined;
    if (launchTarget) handler(launchTarget);
    return this.openHandlers.addHandler(handler);
  }

  async scheduleReminders(_session: StoredSession, events: EventSummary[]) {
    this.reminderEvents = events;
  }

  silenceConversation(userId: string) {
    this.silencedUserIds.add(userId);
    return () => void this.silencedUserIds.delete(userId);
  }

  async dismissUserAlerts(userId: string) {
    this.dismissedUserIds.push(userId);
  }

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }

  async clearUserState() {
    this.reminderEvents = [];
    this.badgeCount = 0;
  }

  emitNotification(notification: NotificationRecord): void {
    this.recordHandlers.callHandlers(notification);
  }

  emitAlertTap(target: AlertTarget): void {
    this.openHandlers.callHandlers(target);
  }
}
