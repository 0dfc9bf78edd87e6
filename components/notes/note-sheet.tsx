import { type PropsWithChildren, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { DURATIONS_MS } from '@/constants/theme';
import { useSavedNoteText } from '@/hooks/notes/use-note';
import { useNoteEditor } from '@/hooks/notes/use-note-editor';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import type { ProfileSummary } from '@/types/api.generated';
import { formatTextLength, getNoteError } from '@/utils/text/text-length';

type NoteSheetProps = PropsWithChildren<{ profile: ProfileSummary; onClose: () => void }>;

/** Edits the note about profile, online or offline. Its children appear above the field. */
export function NoteSheet({ profile, onClose, children }: NoteSheetProps) {
  const savedText = useSavedNoteText(profile.userId);
  const { text, setText } = useNoteEditor(profile.userId, savedText);
  const inputRef = useRef<TextInput>(null);

  // With autoFocus, Android opens no keyboard: the modal's window cannot take focus yet.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, []);

  return (
    <BottomSheet
      title={`About ${profile.firstName}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {children}
      <TextField
        ref={inputRef}
        label="Private note"
        hint={`Only you see it · ${formatTextLength(text, TEXT_LENGTHS.note.max)}`}
        placeholder="What do you want to remember? It saves as you type."
        error={getNoteError(text)}
        value={text}
        onChangeText={setText}
        multiline
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, maxHeight: 150 },
});
