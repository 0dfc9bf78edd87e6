import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useSession } from '@/hooks/app/use-session';
import { invalidateChangedQueries } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { StreamMessage } from '@/services/api/generated/ApiSchema';

function listStaleQueryKeys(message: StreamMessage): QueryKey[] {
  switch (message.type) {
    case 'heartbeat':
      return [];
    // The server does not replay the messages that it sent while the stream was closed.
    case 'ready':
      return [queryKeys.notifications, queryKeys.events];
    case 'notification':
      return [
        queryKeys.notifications,
        message.notification.profile ? queryKeys.profiles : queryKeys.events,
      ];
    case 'eventUpdated':
      return [
        queryKeys.event(message.eventId),
        queryKeys.metProfiles(message.eventId),
        queryKeys.nearbyEvents,
        queryKeys.ownEvents,
      ];
  }
}

/** Keeps the stream open, and refetches the queries that its messages make stale. */
export function useStream(): void {
  const { pushGateway } = useAdapters();
  const { session, endSession } = useSession();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      pushGateway.onReceive((message) => {
        for (const queryKey of listStaleQueryKeys(message))
          void invalidateChangedQueries(queryClient, queryKey);
      }),
    [pushGateway, queryClient],
  );

  useEffect(() => {
    if (session) return pushGateway.connect(session, () => void endSession());
  }, [pushGateway, session, endSession]);
}
