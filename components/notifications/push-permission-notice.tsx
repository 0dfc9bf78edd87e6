import { Notice } from '@/components/ui/notice';
import {
  useOpenPushSettings,
  usePushPermission,
  useRequestPushPermission,
} from '@/hooks/notifications/use-push-permission';

/** Offers to turn alerts on. It renders nothing once the permission is granted. */
export function PushPermissionNotice() {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const openSettings = useOpenPushSettings();

  if (permission === 'undetermined') {
    return (
      <Notice
        tone="accent"
        icon="notifications"
        title="Get alerts on this phone"
        message="Know when a message arrives or a seat opens up."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="accent"
        icon="notifications-off"
        title="Alerts are off on this phone"
        message="You’ll still find everything under the bell."
        action={{ label: 'Settings', onPress: openSettings }}
      />
    );
  }
  return null;
}
