import type { ReactElement, Ref } from 'react';
import { FlatList, type NativeScrollEvent, type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';

import { useKeyboardOverlap } from '@/components/messages/message-composer';
import { MessageRow } from '@/components/messages/message-row';
import { CARD_GAP, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useIsKeyboardAnimatingRef } from '@/hooks/app/use-keyboard-animation';
import type { Profile } from '@/types/api.generated';
import type { TimelineItem } from '@/utils/messages/timeline';

/** Beyond this distance from the newest message, the user is reading older ones. */
const END_DISTANCE = 80;

/** FlatList passes on its ref and inverted. */
function ChatScrollView(scrollViewProps: ScrollViewProps) {
  return (
    <KeyboardChatScrollView
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      offset={useKeyboardOverlap()}
      {...scrollViewProps}
    />
  );
}

function renderScrollComponent(scrollViewProps: ScrollViewProps) {
  return <ChatScrollView {...scrollViewProps} />;
}

/** On iOS the open keyboard is a content inset, which makes the offset at the end negative. */
function isAtEnd({ contentOffset, contentInset }: Partial<NativeScrollEvent>): boolean {
  return (contentOffset?.y ?? 0) + (contentInset?.top ?? 0) < END_DISTANCE;
}

function getItemKey({ id, viewing }: TimelineItem): string {
  return viewing ? `viewing-${viewing.id}` : id;
}

type MessageListProps = {
  ref: Ref<FlatList<TimelineItem>>;
  /** Newest first. */
  items: TimelineItem[];
  profile: Profile;
  /** Shown above the oldest item. */
  header: ReactElement | null;
  onLoadOlder: () => void;
  onScroll: (isAtEnd: boolean) => void;
};

/** The list is inverted, so an older page extends its far end and moves nothing. */
export function MessageList({
  ref,
  items,
  profile,
  header,
  onLoadOlder,
  onScroll,
}: MessageListProps) {
  const isKeyboardAnimatingRef = useIsKeyboardAnimatingRef();

  // On Android the keyboard's animation moves the offset away from the end, and then back.
  function handleScroll(event: NativeScrollEvent) {
    if (isAtEnd(event) || !isKeyboardAnimatingRef.current) onScroll(isAtEnd(event));
  }

  return (
    <FlatList
      ref={ref}
      inverted
      aria-label="Messages"
      role="group"
      tabIndex={0}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previousMessage={items[index + 1]} profile={profile} />
      )}
      renderScrollComponent={renderScrollComponent}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      onEndReached={onLoadOlder}
      onEndReachedThreshold={1}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      ListFooterComponent={header}
      ListFooterComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET, paddingTop: CARD_GAP },
  header: { flexGrow: 1, paddingTop: SPACING.sm },
});
