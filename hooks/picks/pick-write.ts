import { cacheWriteResult } from '@/hooks/app/query-cache';
import { PICKS_KEY } from '@/hooks/picks/use-picks';
import { ApiError } from '@/services/api/ApiErrors';
import type { WriteKind } from '@/services/write-queue/WriteKind';
import type { WriteQueue } from '@/services/write-queue/WriteQueue';
import type { OwnPicks } from '@/types/api.generated';

type PickChange = { eventId: string; userId: string; firstName: string; isPicked: boolean };

function applyPickChange(picks: OwnPicks, { userId, isPicked }: PickChange): OwnPicks {
  const otherUserIds = picks.pendingUserIds.filter((pendingId) => pendingId !== userId);
  return { ...picks, pendingUserIds: isPicked ? [...otherUserIds, userId] : otherUserIds };
}

export const pickWrite: WriteKind<PickChange> = {
  name: 'pick',
  getLane: ({ eventId }) => `pick/${eventId}`,
  async send({ payload, occurredAt }, { api, recordCache: { queryClient } }) {
    const path = { id: payload.eventId, userId: payload.userId };
    const queryKey = [...PICKS_KEY, payload.eventId];
    try {
      await (payload.isPicked
        ? api.put('/events/{id}/picks/{userId}', { path, body: { occurredAt } })
        : api.delete('/events/{id}/picks/{userId}', { path }));
    } catch (error) {
      // A notice that names a blocked, banned or deleted user would make the block noticeable.
      if (error instanceof ApiError && error.code === 'PROFILE_NOT_FOUND') return;
      throw error;
    }
    await cacheWriteResult<OwnPicks>(
      queryClient,
      queryKey,
      (picks) => picks && applyPickChange(picks, payload),
    );
    await queryClient.invalidateQueries({ queryKey });
  },
  describeRefusal: ({ firstName, isPicked }) =>
    `Your pick of ${firstName} wasn’t ${isPicked ? 'saved' : 'undone'}.`,
};

/** Removes the unsent picks of userId, or by default of everyone. */
export function discardQueuedPicks(writeQueue: WriteQueue, userId?: string): void {
  writeQueue.removeWrites(
    pickWrite,
    ({ payload }) => userId === undefined || payload.userId === userId,
  );
}
