import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from '@/components/messages/message-bubble';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ViewingCard } from '@/components/viewings/viewing-card';
import { SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useServerTime } from '@/hooks/app/use-current-time';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Profile } from '@/types/api.generated';
import { formatMessageDay } from '@/utils/messages/format-message';
import type { TimelineItem } from '@/utils/messages/timeline';
import { isSameDay } from '@/utils/time/format-time';

function DaySeparator({ createdAt }: { createdAt: string }) {
  const { timeZone } = useClockSettings();
  const now = useServerTime(MINUTE_MS);
  return (
    <Row gap="lg" style={styles.separator}>
      <Column fills>
        <Divider />
      </Column>
      <Text role="heading" variant="badge" color="textSecondary">
        {formatMessageDay(createdAt, now, timeZone)}
      </Text>
      <Column fills>
        <Divider />
      </Column>
    </Row>
  );
}

type MessageRowProps = {
  message: TimelineItem;
  previousMessage: TimelineItem | undefined;
  /** The other user. */
  profile: Profile;
};

export const MessageRow = memo(function MessageRow({
  message,
  previousMessage,
  profile,
}: MessageRowProps) {
  const { timeZone } = useClockSettings();
  const { senderId, createdAt, viewing } = message;
  const isOwn = senderId !== profile.userId;
  const startsDay = !previousMessage || !isSameDay(previousMessage.createdAt, createdAt, timeZone);
  const isGrouped =
    !startsDay && previousMessage.senderId === senderId && !previousMessage.viewing && !viewing;

  return (
    <View style={isGrouped ? styles.groupedRow : styles.row}>
      {startsDay && <DaySeparator createdAt={createdAt} />}
      {viewing ? (
        <ViewingCard viewing={viewing} profile={profile} />
      ) : (
        <MessageBubble
          message={message}
          senderName={isOwn ? 'You' : profile.firstName}
          isOwn={isOwn}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
  groupedRow: { paddingTop: SPACING.xs },
  separator: { paddingTop: 10, paddingBottom: 14 },
});
