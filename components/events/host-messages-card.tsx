import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { HostMessage } from '@/types/api.generated';
import { formatRelativeTime } from '@/utils/notifications/format-notification';
import { formatCount } from '@/utils/text/format-number';

type HostMessagesCardProps = { messages?: HostMessage[]; isHost: boolean; now: number };

/** Shows the newest of messages, and the others on request. It renders nothing without any. */
export function HostMessagesCard({ messages = [], isHost, now }: HostMessagesCardProps) {
  const { timeZone } = useClockSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMessages = isExpanded ? messages : messages.slice(0, 1);
  const hiddenCount = messages.length - visibleMessages.length;

  if (messages.length === 0) return null;
  return (
    <Card>
      <Column gap="lg">
        <Row gap="lg">
          <IconTile icon="megaphone" tone="accent" />
          <Text role="heading" variant="title3" style={layoutStyles.fill}>
            {isHost ? 'Sent to guests' : 'From your host'}
          </Text>
        </Row>
        {visibleMessages.map(({ id, text, createdAt }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Column gap="xxs">
              <Text selectable>{text}</Text>
              <Text variant="caption" color="textSecondary">
                {formatRelativeTime(createdAt, now, timeZone)}
              </Text>
            </Column>
          </Fragment>
        ))}
      </Column>
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${formatCount(hiddenCount, 'earlier message')}`}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start', marginBottom: -SPACING.lg },
});
