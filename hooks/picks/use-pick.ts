import { useQueuedWrites, useWriteQueue } from '@/hooks/app/use-write-queue';
import { pickWrite } from '@/hooks/picks/pick-write';
import { usePicksQuery } from '@/hooks/picks/use-picks';
import type { ProfileSummary } from '@/types/api.generated';

/** The user's pick of one attendee, with any unsent change. The screen loads the picks. */
export function usePick(eventId: string, { userId, firstName }: ProfileSummary) {
  const writeQueue = useWriteQueue();
  const picks = usePicksQuery(eventId, { enabled: false }).data;

  function isSamePick({ payload }: { payload: { eventId: string; userId: string } }): boolean {
    return payload.eventId === eventId && payload.userId === userId;
  }

  const queuedChange = useQueuedWrites(pickWrite).find(isSamePick)?.payload;
  return {
    isPicked: queuedChange?.isPicked ?? picks?.pendingUserIds.includes(userId) ?? false,
    isMatched: picks?.matches.some((profile) => profile.userId === userId) ?? false,
    setPicked: (isPicked: boolean) =>
      writeQueue.replaceWrites(pickWrite, isSamePick, { eventId, userId, firstName, isPicked }),
  };
}
