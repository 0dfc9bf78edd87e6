import { useQuery } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { useApi } from '@/hooks/app/use-session';
import { useQueuedWrites, useWriteQueue } from '@/hooks/app/use-write-queue';
import { DEALBREAKER_FIELDS } from '@/server/src/shared/profile-fields';
import type { WriteKind } from '@/services/write-queue/WriteKind';
import type { PrivacyInput } from '@/types/api.generated';
import { applyPrivacyChanges } from '@/utils/privacy/privacy';

export const PRIVACY_KEY = ['me', 'privacy'];

export const privacyWrite: WriteKind<PrivacyInput> = {
  name: 'privacy',
  getLane: () => 'privacy',
  async send({ payload }, { api, recordCache: { queryClient } }) {
    const privacy = await api.put('/me/privacy', { body: payload });
    await cacheWriteResult(queryClient, PRIVACY_KEY, privacy);
    // The visibility of these fields changes the user's own restrictedFields, and whom they match.
    if (DEALBREAKER_FIELDS.some((field) => payload.fieldVisibility?.[field]))
      void queryClient.invalidateQueries();
  },
  describeRefusal: () => 'Your privacy change wasn’t saved.',
};

/** The settings that the server has confirmed, which decide what others see. */
export function usePrivacyQuery({ refetchOnMount }: { refetchOnMount?: 'always' } = {}) {
  const api = useApi();
  return useQuery({ queryKey: PRIVACY_KEY, queryFn: () => api.get('/me/privacy'), refetchOnMount });
}

/** Returns the queued changes as one, or undefined when there are none. */
export function useUnsavedPrivacyChanges(): PrivacyInput | undefined {
  const changes = useQueuedWrites(privacyWrite).map(({ payload }) => payload);
  return changes.length > 0 ? changes.reduce(applyPrivacyChanges) : undefined;
}

/** Queues a change, which is sent until the server answers, after a restart too. */
export function useChangePrivacy(): (changes: PrivacyInput) => void {
  const writeQueue = useWriteQueue();
  return (changes) => void writeQueue.addWrite(privacyWrite, changes);
}
