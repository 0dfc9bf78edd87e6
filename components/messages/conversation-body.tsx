import { useRef, useState } from 'react';
import { type FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardGestureArea, KeyboardStickyView } from 'react-native-keyboard-controller';

import { ConversationIntro } from '@/components/messages/conversation-intro';
import {
  COMPOSER_INPUT_ID,
  MessageComposer,
  useKeyboardOverlap,
} from '@/components/messages/message-composer';
import { MessageList } from '@/components/messages/message-list';
import { Button } from '@/components/ui/button';
import { IconFact } from '@/components/ui/icon-fact';
import { layoutStyles } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { TextButton } from '@/components/ui/text-button';
import { CARD_GAP, SHADOWS } from '@/constants/theme';
import type { RecentMessages } from '@/hooks/messages/message-cache';
import { useOlderMessages, useQueuedMessages } from '@/hooks/messages/use-messages';
import { useOpenConversation } from '@/hooks/messages/use-open-conversation';
import type { Profile } from '@/types/api.generated';
import { createTimeline, type TimelineItem } from '@/utils/messages/timeline';
import { formatCount } from '@/utils/text/format-number';

function LatestMessagesButton({ newCount, onPress }: { newCount: number; onPress: () => void }) {
  return (
    <KeyboardStickyView offset={{ opened: useKeyboardOverlap() }} style={styles.overlay}>
      <Button
        label={newCount > 0 ? formatCount(newCount, 'new message') : 'Latest'}
        icon="arrow-down"
        variant={newCount > 0 ? 'filled' : 'outlined'}
        isCompact
        onPress={onPress}
        style={styles.latestButton}
      />
    </KeyboardStickyView>
  );
}

type ConversationBodyProps = {
  profile: Profile;
  /** Undefined while offline, if the conversation has never loaded. */
  recent: RecentMessages | undefined;
};

export function ConversationBody({ profile, recent }: ConversationBodyProps) {
  const { userId } = profile;
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const windowHeight = useWindowDimensions().height;
  const recentMessages = recent?.messages ?? [];
  const older = useOlderMessages(userId, recentMessages.at(-1));
  const queuedMessages = useQueuedMessages(userId);
  // While the user reads older messages, newer ones stay out of the list, so that nothing moves.
  const [maxSequence, setMaxSequence] = useState(Infinity);

  const shownMessages = recentMessages.filter(({ sequence }) => sequence <= maxSequence);
  const items = createTimeline([...shownMessages, ...older.messages], queuedMessages);
  const receivedMessages = recentMessages.filter(({ senderId }) => senderId === userId);
  useOpenConversation(
    userId,
    receivedMessages.find(({ sequence }) => sequence <= maxSequence)?.sequence,
  );

  function handleScroll(isAtEnd: boolean) {
    setMaxSequence(isAtEnd ? Infinity : (shownMessages[0]?.sequence ?? Infinity));
  }

  function showLatestMessages() {
    setMaxSequence(Infinity);
    // The platform clamps this offset to the end, which is negative above the iOS keyboard.
    listRef.current?.scrollToOffset({ offset: -windowHeight, animated: false });
  }

  function renderHeader() {
    if (!recent) return null;
    if (!older.hasMore)
      return <ConversationIntro profile={profile} sourceEvent={recent?.sourceEvent} />;
    if (!older.hasFailed) return <Spinner label="Loading earlier messages" />;
    return (
      <TextButton
        label="Load earlier messages"
        offlineAction="load earlier messages"
        onPress={older.loadMore}
      />
    );
  }

  return (
    <KeyboardGestureArea
      interpolator="ios"
      textInputNativeID={COMPOSER_INPUT_ID}
      style={layoutStyles.fill}
    >
      <View style={layoutStyles.fill}>
        <MessageList
          ref={listRef}
          items={items}
          profile={profile}
          header={renderHeader()}
          onLoadOlder={() => !older.hasFailed && older.loadMore()}
          onScroll={handleScroll}
        />
        {maxSequence !== Infinity && (
          <LatestMessagesButton
            newCount={receivedMessages.filter(({ sequence }) => sequence > maxSequence).length}
            onPress={showLatestMessages}
          />
        )}
      </View>
      {profile.isMutual ? (
        <MessageComposer
          profile={profile}
          latestViewing={recentMessages.find(({ viewing }) => viewing)?.viewing}
          isConversationEmpty={recent !== undefined && items.length === 0}
          onSent={showLatestMessages}
        />
      ) : (
        <ScreenFooter style={styles.lockedFooter}>
          <IconFact
            icon="lock-closed-outline"
            label="You can message only while you follow each other."
          />
        </ScreenFooter>
      )}
    </KeyboardGestureArea>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: CARD_GAP, alignSelf: 'center' },
  latestButton: { boxShadow: SHADOWS.pin },
  lockedFooter: { minHeight: 66, alignItems: 'center', justifyContent: 'center' },
});
