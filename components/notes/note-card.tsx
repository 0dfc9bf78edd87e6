import { useState } from 'react';

import { NoteButton } from '@/components/notes/note-button';
import { NoteSheet } from '@/components/notes/note-sheet';
import { useSavedNoteText } from '@/hooks/notes/use-note';
import type { ProfileSummary } from '@/types/api.generated';

type EditableNoteProps = { profile: ProfileSummary; savedText: string | undefined };

/** For a list whose response includes the notes, so that a row sends no request of its own. */
export function EditableNote({ profile, savedText }: EditableNoteProps) {
  const [subject, setSubject] = useState<ProfileSummary>();
  return (
    <>
      <NoteButton profile={profile} savedText={savedText} onPress={() => setSubject(profile)} />
      {subject && <NoteSheet profile={subject} onClose={() => setSubject(undefined)} />}
    </>
  );
}

/** Loads, shows and edits the user's private note about profile. */
export function NoteCard({ profile }: { profile: ProfileSummary }) {
  return <EditableNote profile={profile} savedText={useSavedNoteText(profile.userId)} />;
}
