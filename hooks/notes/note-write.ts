import { cacheSavedNote } from '@/hooks/notes/use-note';
import { ApiError } from '@/services/api/ApiErrors';
import { LEGACY_NOTE_DRAFTS_KEY, type UserStorage } from '@/services/storage/UserStorage';
import type { WriteKind } from '@/services/write-queue/WriteKind';
import type { WriteQueue } from '@/services/write-queue/WriteQueue';
import { getNoteError } from '@/utils/text/text-length';

export type NoteChange = {
  /** The subject of the note. */
  userId: string;
  text: string;
  /** True if the saved note had not loaded, so that text must extend it instead of replacing it. */
  shouldAppend: boolean;
};

export function getNoteLane(userId: string): string {
  return `note/${userId}`;
}

export const noteWrite: WriteKind<NoteChange> = {
  name: 'note',
  getLane: ({ userId }) => getNoteLane(userId),
  async send({ payload: { userId, text, shouldAppend } }, { api, recordCache, replacePayload }) {
    const path = { userId };
    if (shouldAppend) {
      // The joined text is stored before it is sent, so that a retry cannot append twice.
      const savedNote = await api.get('/notes/{userId}', { path });
      const joinedText = `${savedNote.text}\n${text}`.trim();
      return replacePayload({ userId, text: joinedText, shouldAppend: false });
    }
    if (getNoteError(text)) throw new RangeError('text is longer than TEXT_LENGTHS.note.max');
    const note = await api.put('/notes/{userId}', { path, body: { text } });
    await cacheSavedNote(recordCache, userId, note);
  },
  describeRefusal: () => 'Your note wasn’t saved.',
  // No screen can show the note about a blocked or deleted subject.
  shouldKeepRefused: (error) => !(error instanceof ApiError && error.code === 'PROFILE_NOT_FOUND'),
};

/** Replaces any unsent change to the same note. */
export function queueNoteChange(writeQueue: WriteQueue, change: NoteChange): void {
  writeQueue.replaceWrites(noteWrite, ({ payload }) => payload.userId === change.userId, change);
}

/** Moves the unsent notes that version 1.0.0 stored into writeQueue. */
export async function migrateNoteDrafts(
  storage: UserStorage,
  writeQueue: WriteQueue,
): Promise<void> {
  const drafts =
    await storage.getJson<Record<string, Omit<NoteChange, 'userId'>>>(LEGACY_NOTE_DRAFTS_KEY);
  if (!drafts) return;
  for (const [userId, draft] of Object.entries(drafts))
    queueNoteChange(writeQueue, { userId, ...draft });
  await storage.removeItem(LEGACY_NOTE_DRAFTS_KEY);
}
