import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useSession } from '@/hooks/app/use-session';
import { useStreamMessage } from '@/hooks/app/use-stream-message';
import { CONVERSATIONS_KEY } from '@/hooks/messages/use-conversations';
import type { ConversationList } from '@/types/api.generated';
import { formatMessagePreview } from '@/utils/messages/format-message';

function useIsScreenVisible(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  return useIsFocused() && isInForeground;
}

/** While the screen is visible, silences its alerts and marks the messages up to sequence as read. */
export function useOpenConversation(userId: string, sequence: number | undefined): void {
  const { pushGateway } = useAdapters();
  const { createBackgroundApi } = useSession();
  const queryClient = useQueryClient();
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();

  const { mutate: markRead } = useMutation({
    mutationFn: (body: { sequence: number }) =>
      createBackgroundApi().post('/conversations/{userId}/read', { path: { userId }, body }),
    onSuccess() {
      // While the stream is open, it has already delivered the new count.
      const isCountStale = queryClient
        .getQueryData<ConversationList>(CONVERSATIONS_KEY)
        ?.conversations.some((summary) => summary.userId === userId && summary.unreadCount > 0);
      if (isCountStale) void invalidateChangedQueries(queryClient, CONVERSATIONS_KEY);
    },
  });

  useEffect(() => {
    if (isVisible && !isOffline && sequence) markRead({ sequence });
  }, [isVisible, isOffline, sequence, markRead]);

  useEffect(() => {
    if (isVisible) return pushGateway.silenceConversation(userId);
  }, [isVisible, pushGateway, userId]);

  // Without an alert, a screen reader would not notice the message.
  useStreamMessage('conversationUpdated', ({ conversation, message }) => {
    if (isVisible && message?.senderId === userId)
      AccessibilityInfo.announceForAccessibility(formatMessagePreview(message, conversation));
  });
}
