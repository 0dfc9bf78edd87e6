import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useTheme } from '@/hooks/app/use-theme';
import type { NoteChange } from '@/hooks/notes/note-write';
import { useQueuedNote } from '@/hooks/notes/use-note-editor';
import type { QueuedWrite } from '@/services/write-queue/WriteKind';
import type { ProfileSummary } from '@/types/api.generated';
import { getNoteError } from '@/utils/text/text-length';

const MAX_LINE_COUNT = 5;

type NoteButtonProps = {
  profile: ProfileSummary;
  savedText: string | undefined;
  /** Looks like a text field and shows one line. */
  isSingleLine?: boolean;
  onPress: () => void;
};

function describeQueuedNote({ payload, refusal }: QueuedWrite<NoteChange>, isOffline: boolean) {
  if (getNoteError(payload.text)) return 'Only on this phone until you shorten it';
  if (refusal) return 'Only on this phone. Edit it to try again';
  return isOffline ? 'Saved on this phone for now' : 'Saving…';
}

function EmptyNoteButton({ profile, isSingleLine, onPress }: NoteButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`Add a private note about ${profile.firstName}`}
      onPress={onPress}
      style={[
        styles.button,
        styles.outline,
        isSingleLine ? styles.singleLine : styles.dashed,
        { backgroundColor: colors.surface, borderColor: colors.borderStrong },
      ]}
    >
      <Icon
        name={isSingleLine ? 'lock-closed' : 'create-outline'}
        size={16}
        color="textSecondary"
      />
      <Text
        variant={isSingleLine ? 'input' : 'footnote'}
        color="textSecondary"
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {isSingleLine ? `Private note about ${profile.firstName}` : 'Add a private note'}
      </Text>
      {isSingleLine && <Icon name="create-outline" size={20} color="textSecondary" />}
    </Touchable>
  );
}

/** Shows the unsent note about profile, or else savedText, or else an invitation to write a note. */
export function NoteButton(props: NoteButtonProps) {
  const { profile, savedText, isSingleLine, onPress } = props;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const queuedNote = useQueuedNote(profile.userId);
  const text = queuedNote?.payload.text.trim() ?? savedText;
  const statusText = queuedNote && describeQueuedNote(queuedNote, isOffline);
  if (!text) return <EmptyNoteButton {...props} />;

  return (
    <Touchable
      aria-label={`Private note about ${profile.firstName}: ${text}`}
      accessibilityHint={statusText ?? 'Edits the note'}
      onPress={onPress}
      style={[
        styles.button,
        isSingleLine && styles.singleLine,
        { backgroundColor: colors.accentContainer },
      ]}
    >
      <Icon name="lock-closed" size={16} color="onAccentContainer" />
      <Column fills>
        <Text
          variant={isSingleLine ? 'input' : 'footnote'}
          numberOfLines={isSingleLine ? 1 : MAX_LINE_COUNT}
        >
          {text}
        </Text>
        {statusText ? (
          <Text variant="caption" color="onAccentContainer">
            {statusText}
          </Text>
        ) : null}
      </Column>
      {isSingleLine && <Icon name="create-outline" size={20} color="onAccentContainer" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.input,
  },
  outline: { borderWidth: 1 },
  dashed: { borderStyle: 'dashed' },
  singleLine: { minHeight: 52, paddingHorizontal: 14, borderRadius: RADII.block },
});
