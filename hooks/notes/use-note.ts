import { useQuery } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import type { RecordCache } from '@/services/api/RecordCache';
import type { Note } from '@/types/api.generated';

export function getNoteKey(userId: string) {
  return ['notes', userId];
}

/** Returns undefined until the note loads, from the server or from a cached list of met profiles. */
export function useSavedNoteText(userId: string): string | undefined {
  const api = useApi();
  const recordCache = useRecordCache();
  return useQuery({
    queryKey: getNoteKey(userId),
    queryFn: () => api.get('/notes/{userId}', { path: { userId } }),
    initialData: () => recordCache.findNote(userId)?.record,
    initialDataUpdatedAt: () => recordCache.findNote(userId)?.updatedAt,
  }).data?.text;
}

export async function cacheSavedNote(
  recordCache: RecordCache,
  userId: string,
  note: Note,
): Promise<void> {
  await cacheWriteResult(recordCache.queryClient, getNoteKey(userId), note);
  recordCache.updateNote(userId, note);
}
