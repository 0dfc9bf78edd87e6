import {
  useAlertNavigation,
  useAppBadge,
  useEventReminders,
  usePushTokenRegistration,
} from '@/hooks/shell/use-device-alerts';
import { useStream } from '@/hooks/shell/use-stream';

/** Connects the PushGateway to the app. Mount it once, while a user with a profile is signed in. */
export function NotificationDelivery() {
  useStream();
  usePushTokenRegistration();
  useEventReminders();
  useAppBadge();
  useAlertNavigation();
  return null;
}
