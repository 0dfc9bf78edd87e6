import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useQueuedMessages } from '@/hooks/messages/use-messages';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Conversation } from '@/types/api.generated';
import { formatMessagePreview, formatPreviewTime } from '@/utils/messages/format-message';

/** The last message and the unread count. A press opens the conversation. */
export function ConversationPreview({ conversation }: { conversation: Conversation }) {
  const { userId, firstName, unreadCount, lastMessage } = conversation;
  const navigation = useStackNavigation();
  const clock = useClockSettings();
  const now = useServerTime(MINUTE_MS);
  const [queuedMessage] = useQueuedMessages(userId);

  const isUnread = unreadCount > 0;
  const preview = formatMessagePreview(queuedMessage ?? lastMessage, conversation);
  const status = queuedMessage ? 'Not sent' : formatPreviewTime(lastMessage.createdAt, now, clock);
  const unreadLabel = isUnread ? `, ${unreadCount} unread` : '';

  return (
    <Touchable
      aria-label={`Conversation with ${firstName}${unreadLabel}. ${preview}, ${status}`}
      onPress={() => navigation.navigate('Conversation', { userId })}
      style={styles.row}
    >
      <Icon
        name={isUnread ? 'chatbubble' : 'chatbubble-outline'}
        color={isUnread ? 'personAccent' : 'textSecondary'}
      />
      <Text
        variant={isUnread ? 'label' : 'body'}
        color={isUnread ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {preview}
      </Text>
      <Text variant="caption" color="textSecondary">
        {status}
      </Text>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
