import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { WindowArtwork, WindowText } from '@/components/live-event/window-artwork';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';
import type { AttendeeStatusLabel } from '@/utils/live-event/live-event-labels';

type StatusViewProps = ComponentProps<typeof LiveRoundLayout> & { label: AttendeeStatusLabel };

/** The window with a title and a message. Its children follow the message. */
export function StatusView({ label, children, ...layoutProps }: StatusViewProps) {
  const { firstName, userId } = useOwnProfile();
  useAnnouncement(label.title);

  return (
    <LiveRoundLayout {...layoutProps}>
      <Column justify="center" style={styles.content}>
        <WindowArtwork>
          {label.icon ? (
            <Icon name={label.icon} size={96} color="onAccent" />
          ) : (
            <WindowText
              label={firstName}
              value={getAttendeeCode(userId)}
              valueVariant="statistic"
            />
          )}
        </WindowArtwork>
        <Column gap="md" style={styles.texts}>
          <Text role="heading" variant="title1" align="center">
            {label.title}
          </Text>
          <Text variant="input" color="textSecondary" align="center">
            {label.message}
          </Text>
        </Column>
        <Column gap="lg">{children}</Column>
      </Column>
    </LiveRoundLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  texts: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
});
