import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { cacheWriteResult, findCachedRecord, updateCachedRecords } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { MetProfile, Note } from '@/services/api/generated/ApiSchema';
import type { JsonRecord } from '@/utils/json-records';

function isMetProfile(record: JsonRecord, userId: string): record is MetProfile {
  return record.userId === userId && 'note' in record;
}

/** Returns undefined until the note loads, from the server or from a cached list of met profiles. */
export function useSavedNoteText(userId: string): string | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const findMetProfile = () =>
    findCachedRecord(queryClient, (record) => isMetProfile(record, userId));

  return useQuery({
    queryKey: queryKeys.note(userId),
    queryFn: () => api.get('/notes/{userId}', { path: { userId } }),
    initialData() {
      const match = findMetProfile();
      return match && { text: match.record.note };
    },
    initialDataUpdatedAt: () => findMetProfile()?.updatedAt,
  }).data?.text;
}

export async function cacheSavedNote(
  queryClient: QueryClient,
  userId: string,
  note: Note,
): Promise<void> {
  await cacheWriteResult(queryClient, queryKeys.note(userId), note);
  updateCachedRecords(queryClient, (record) =>
    isMetProfile(record, userId) ? { ...record, note: note.text } : record,
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.allMetProfiles });
}
