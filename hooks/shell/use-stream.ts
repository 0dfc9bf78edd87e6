import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { OWN_PROFILE_KEY } from '@/hooks/account/use-own-profile';
import { cacheWriteResult, invalidateChangedQueries } from '@/hooks/app/query-cache';
import { createEventQueryKey, queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useSession } from '@/hooks/app/use-session';
import { useStreamMessage } from '@/hooks/app/use-stream-message';
import { getConnectionsKey } from '@/hooks/connections/connection-cache';
import { NEARBY_EVENTS_KEY } from '@/hooks/events/use-nearby-events';
import { OWN_EVENTS_KEY } from '@/hooks/events/use-own-events';
import { useWaitlistUpdates } from '@/hooks/events/use-waitlist-updates';
import { MET_PROFILES_KEY } from '@/hooks/live-event/use-met-profiles';
import { getRoundKey } from '@/hooks/live-event/use-round';
import { useMessageSynchronization } from '@/hooks/messages/use-message-synchronization';
import { NOTIFICATIONS_KEY } from '@/hooks/notifications/use-notifications';
import { useProfileSynchronization } from '@/hooks/shell/use-profile-synchronization';
import type { NotificationRecord } from '@/types/api.generated';

function getSubjectKey({ type, profile }: NotificationRecord): QueryKey {
  if (type === 'stillLooking') return OWN_PROFILE_KEY;
  return profile ? queryKeyPrefixes.profiles : queryKeyPrefixes.events;
}

/** Keeps the stream open, and refetches the queries that its messages make stale. */
export function useStream(): void {
  const { stream, pushGateway } = useAdapters();
  const { session, endSession } = useSession();
  const queryClient = useQueryClient();
  useProfileSynchronization();
  useMessageSynchronization();

  function invalidateQueries(...keys: QueryKey[]) {
    for (const queryKey of keys) void invalidateChangedQueries(queryClient, queryKey);
  }

  // The server does not replay the messages that it sent while the stream was closed.
  useStreamMessage('ready', () => invalidateQueries(NOTIFICATIONS_KEY, queryKeyPrefixes.events));
  useStreamMessage('eventUpdated', ({ eventId, round }) => {
    if (round) return void cacheWriteResult(queryClient, getRoundKey(eventId), round);
    invalidateQueries(
      createEventQueryKey({ eventId }),
      [...MET_PROFILES_KEY, eventId],
      NEARBY_EVENTS_KEY,
      OWN_EVENTS_KEY,
    );
  });
  // A message reorders the Mutual list, which refetches when its tab is next opened.
  useStreamMessage('conversationUpdated', () => {
    void queryClient.invalidateQueries({
      queryKey: getConnectionsKey('mutual'),
      refetchType: 'none',
    });
  });
  useWaitlistUpdates();

  const handleRecord = useEffectEvent((record: NotificationRecord) =>
    invalidateQueries(NOTIFICATIONS_KEY, getSubjectKey(record)),
  );
  useEffect(() => pushGateway.onReceive((record) => handleRecord(record)), [pushGateway]);

  useEffect(() => {
    if (session) return pushGateway.startDelivery(session);
  }, [pushGateway, session]);

  useEffect(() => {
    if (session) return stream.connect(session.token, () => void endSession('expired'));
  }, [stream, session, endSession]);
}
