import type {
  EventSummary,
  NotificationRecord,
  StreamMessage,
} from '@/services/api/generated/ApiSchema';
import type { StoredSession } from '@/services/device/Adapters';
import { HandlerSet } from '@/services/HandlerSet';
import type {
  AlertTarget,
  PushGateway,
  PushPermission,
} from '@/services/notifications/PushGateway';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

type FakePushGatewayOptions = {
  isDenied?: () => boolean;
  /** Defaults to no connection. */
  connect?: PushGateway['connect'];
  /** The alert whose tap launched the app. */
  launchTarget?: AlertTarget;
};

/** Shows no alerts. Tests read its fields, and deliver messages and taps through its emit methods. */
export class FakePushGateway implements PushGateway {
  hasRequestedPermission = false;
  reminderEvents: EventSummary[] = [];
  badgeCount = 0;
  readonly connect: PushGateway['connect'];
  private readonly messageHandlers = new HandlerSet<StreamMessage>();
  private readonly openHandlers = new HandlerSet<AlertTarget>();

  constructor(private readonly options: FakePushGatewayOptions = {}) {
    this.connect = options.connect ?? (() => () => {});
  }

  async getPermission(): Promise<PushPermission> {
    if (this.options.isDenied?.()) return 'denied';
    return this.hasRequestedPermission ? 'granted' : 'undetermined';
  }

  async register() {
    this.hasRequestedPermission = true;
    return this.options.isDenied?.() ? null : FAKE_PUSH_TOKEN;
  }

  onReceive(handler: (message: StreamMessage) => void) {
    return this.messageHandlers.addHandler(handler);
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

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }

  async clearUserState() {
    this.reminderEvents = [];
    this.badgeCount = 0;
  }

  emitMessage(message: StreamMessage): void {
    this.messageHandlers.callHandlers(message);
  }

  emitNotification(notification: NotificationRecord): void {
    this.emitMessage({ type: 'notification', notification });
  }

  emitAlertTap(target: AlertTarget): void {
    this.openHandlers.callHandlers(target);
  }
}
