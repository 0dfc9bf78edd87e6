import { PushPermissionNotice } from '@/components/notifications/push-permission-notice';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup, SwitchRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import {
  useNotificationSettingsQuery,
  usePendingSettingChanges,
  useUpdateNotificationSettings,
} from '@/hooks/notifications/use-notification-settings';
import { useRequestPushPermission } from '@/hooks/notifications/use-push-permission';
import type { NotificationSettings } from '@/types/api.generated';

const TOGGLES = [
  { setting: 'newMessage', title: 'New messages', icon: 'chatbubble', tone: 'person' },
  { setting: 'newEvent', title: 'New events nearby', icon: 'calendar', tone: 'event' },
  { setting: 'eventReminder', title: 'Event reminders', icon: 'alarm', tone: 'event' },
  { setting: 'newFollower', title: 'New followers', icon: 'person-add', tone: 'person' },
  {
    setting: 'isEmailEnabled',
    title: 'Email me',
    subtitle: 'Get these by email too. RSVP updates always arrive.',
    icon: 'mail',
    tone: 'accent',
  },
] as const;

export function NotificationSettingsSection() {
  const query = useNotificationSettingsQuery();
  const { mutate: updateSettings } = useUpdateNotificationSettings();
  const requestPermission = useRequestPushPermission();
  const pendingChanges = usePendingSettingChanges();
  const settings = { ...query.data, ...pendingChanges };

  function changeSetting(setting: keyof NotificationSettings, isOn: boolean) {
    updateSettings({ [setting]: isOn });
    if (isOn && setting !== 'isEmailEnabled') requestPermission();
  }

  return (
    <Column gap="lg">
      <Row gap="md" justify="space-between">
        <SectionTitle>Notify me about</SectionTitle>
        {Object.keys(pendingChanges).length > 0 && (
          <Text variant="caption" color="textSecondary">
            Saving…
          </Text>
        )}
      </Row>
      <PushPermissionNotice />
      {query.error && !query.data ? (
        <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <RowGroup>
          {TOGGLES.map(({ setting, ...rowProps }) => (
            <SwitchRow
              key={setting}
              isOn={settings[setting] ?? false}
              isDisabled={!query.data}
              offlineAction="change this"
              onChange={(isOn) => changeSetting(setting, isOn)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
