import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConversationStarters } from '@/components/messages/conversation-starters';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ScreenFooter } from '@/components/ui/screen';
import { TextBox } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SuggestViewingButton } from '@/components/viewings/suggest-viewing-button';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { useComposer } from '@/hooks/messages/use-composer';
import type { Profile, Viewing } from '@/types/api.generated';

export const COMPOSER_INPUT_ID = 'message-input';

/** The part of the composer's bottom safe area that the open keyboard covers. */
export function useKeyboardOverlap(): number {
  return Math.max(useSafeAreaInsets().bottom - CARD_GAP, 0);
}

type MessageComposerProps = {
  profile: Profile;
  latestViewing: Viewing | undefined;
  isConversationEmpty: boolean;
  onSent: () => void;
};

/** Owns the typed text, so a keystroke renders nothing outside it. */
export function MessageComposer({
  profile,
  latestViewing,
  isConversationEmpty,
  onSent,
}: MessageComposerProps) {
  const { colors } = useTheme();
  const keyboardOverlap = useKeyboardOverlap();
  const { text, isEmpty, error, changeText, sendMessage } = useComposer(profile.userId, onSent);
  const inputRef = useRef<TextInput>(null);
  const canSend = !isEmpty && !error;

  function insertStarter(starter: string) {
    changeText(starter);
    inputRef.current?.focus();
  }

  return (
    <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
      {isConversationEmpty && text === '' && (
        <ConversationStarters profile={profile} onSelect={insertStarter} />
      )}
      <ScreenFooter>
        <FieldError message={error} />
        <Row gap="md" align="flex-end">
          <SuggestViewingButton
            profile={profile}
            latestViewing={latestViewing}
            onSuggested={onSent}
          />
          <TextBox
            ref={inputRef}
            nativeID={COMPOSER_INPUT_ID}
            aria-label="Message"
            placeholder={`Message ${profile.firstName}`}
            multiline
            value={text}
            onChangeText={changeText}
            isInvalid={Boolean(error)}
            boxStyle={styles.inputBox}
            style={styles.input}
          />
          <Touchable
            aria-label="Send"
            isRepeatable
            isDisabled={isEmpty}
            onPress={sendMessage}
            style={[
              styles.sendButton,
              { backgroundColor: canSend ? colors.primary : colors.surfaceMuted },
            ]}
          >
            <Icon name="arrow-up" size={22} color={canSend ? 'onPrimary' : 'textSecondary'} />
          </Touchable>
        </Row>
      </ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  inputBox: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  input: { minHeight: 0, maxHeight: 124, paddingVertical: 11 },
  sendButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
