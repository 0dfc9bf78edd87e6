import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { IconFact } from '@/components/ui/icon-fact';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { messageWrite } from '@/hooks/messages/message-write';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { TimelineItem } from '@/utils/messages/timeline';
import { formatTime } from '@/utils/time/format-time';

// A status line under every message would move the list twice for each one.
const SENDING_STATUS_DELAY_MS = 2 * SECOND_MS;
const COPY_ACTIONS = [{ name: 'copy', label: 'Copy' }];

const BUBBLE_COLORS = {
  own: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  received: { fill: 'surface', border: 'border', content: 'textPrimary' },
  refused: { fill: 'dangerContainer', border: 'danger', content: 'textPrimary' },
} as const;

function QueuedStatus({ createdAt }: { createdAt: string }) {
  const isOffline = useIsOffline();
  const isDelayed = useClockValue((now) => now > Date.parse(createdAt) + SENDING_STATUS_DELAY_MS);
  if (!isOffline && !isDelayed) return null;
  return (
    <IconFact icon="time-outline" label={isOffline ? 'Sends when you’re online' : 'Sending…'} />
  );
}

function RefusedStatus({ writeId }: { writeId: string }) {
  const writeQueue = useWriteQueue();
  return (
    <Row gap="lg" justify="flex-end" wraps>
      <Touchable onPress={() => writeQueue.retryWrite(writeId)} style={styles.retryButton}>
        <IconFact icon="alert-circle" label="Not sent. Tap to retry" accentColor="danger" />
      </Touchable>
      <TextButton
        label="Delete"
        variant="smallLabel"
        color="textSecondary"
        onPress={() => writeQueue.removeWrites(messageWrite, ({ id }) => id === writeId)}
      />
    </Row>
  );
}

type MessageBubbleProps = { message: TimelineItem; senderName: string; isOwn: boolean };

/** A tap shows the time, or retries a refused message. A long press copies the text. */
export function MessageBubble({ message, senderName, isOwn }: MessageBubbleProps) {
  const { id, text, createdAt, delivery } = message;
  const { colors } = useTheme();
  const { playHaptic } = useAdapters();
  const writeQueue = useWriteQueue();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const time = formatTime(createdAt, useClockSettings());
  const [isTimeVisible, setIsTimeVisible] = useState(false);

  const isRefused = delivery === 'refused';
  const senderColors = isOwn ? BUBBLE_COLORS.own : BUBBLE_COLORS.received;
  const { fill, border, content } = isRefused ? BUBBLE_COLORS.refused : senderColors;

  function copyText() {
    playHaptic('selection');
    setStringAsync(text).then(() => showToast('Message copied.'), showErrorToast);
  }

  return (
    <Column gap="xxs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <Pressable
        role="button"
        aria-label={`${senderName}: ${text}, ${time}`}
        accessibilityActions={COPY_ACTIONS}
        onAccessibilityAction={copyText}
        onPress={() => (isRefused ? writeQueue.retryWrite(id) : setIsTimeVisible(!isTimeVisible))}
        onLongPress={copyText}
        hitSlop={SPACING.xxs}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Text color={content} style={styles.text}>
          {text}
        </Text>
      </Pressable>
      {isTimeVisible && (
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      )}
      {delivery === 'queued' && <QueuedStatus createdAt={createdAt} />}
      {isRefused && <RefusedStatus writeId={id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.block,
    borderWidth: 1,
  },
  own: { borderBottomRightRadius: SPACING.sm },
  received: { borderBottomLeftRadius: SPACING.sm },
  text: { writingDirection: 'auto' },
  retryButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
