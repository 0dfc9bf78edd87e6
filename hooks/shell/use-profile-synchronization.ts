import { matchQuery, type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import type { PagedData } from '@/hooks/app/query-options';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { useStreamMessage } from '@/hooks/app/use-stream-message';
import { CONNECTIONS_KEY, getConnectionsKey } from '@/hooks/connections/connection-cache';
import { isFollowPending } from '@/hooks/connections/use-follow';
import { MAP_CONTENT_KEY } from '@/hooks/map/use-map-content';
import { NOTIFICATIONS_KEY } from '@/hooks/notifications/use-notifications';
import {
  invalidateUnrankedProfiles,
  REDACTED_FIELDS,
  removeCachedProfile,
} from '@/hooks/profiles/profile-cache';
import { replaceProfileCopies } from '@/hooks/profiles/profile-copies';
import { PROFILE_DETAIL_KEY } from '@/hooks/profiles/use-profile';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { Profile } from '@/types/api.generated';

function isCompleteMutualList(query: Query): boolean {
  if (!matchQuery({ queryKey: getConnectionsKey('mutual') }, query)) return false;
  return (query.state.data as PagedData<Profile>).pages.at(-1)?.nextCursor === null;
}

/** Removes from every cached copy what another user has withdrawn, as soon as the app learns of it. */
export function useProfileSynchronization(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordCache = useRecordCache();

  /** A response can predate a pending follow, whose optimistic state must stay. */
  function applyProfiles(profiles: Profile[]) {
    const settledProfiles = profiles.filter(({ userId }) => !isFollowPending(queryClient, userId));
    if (settledProfiles.length > 0) replaceProfileCopies(recordCache, settledProfiles);
  }

  function removeProfile(userId: string) {
    removeCachedProfile(recordCache, userId);
    // An open Profile Detail shows the unavailable state only after a 404 of its own.
    void queryClient.invalidateQueries({ queryKey: [...PROFILE_DETAIL_KEY, userId] });
  }

  /** Only the server knows which fields were withdrawn, so a failed request drops them all. */
  function refetchProfile(userId: string) {
    api.get('/profiles/{userId}', { path: { userId } }).then(
      (profile) => applyProfiles([profile]),
      (error: unknown) =>
        isResourceUnavailable(error)
          ? removeProfile(userId)
          : recordCache.updateProfile({ userId, fields: REDACTED_FIELDS }),
    );
  }

  const handleFetchedQuery = useEffectEvent((query: Query) => {
    const profiles = recordCache.listProfiles(query);
    applyProfiles(profiles);
    if (!isCompleteMutualList(query)) return;

    // These follows ended while the stream was closed, and no list returns the profile any more.
    const mutualCopies = recordCache.listProfiles().filter(({ isMutual }) => isMutual);
    const formerMutualIds = new Set(mutualCopies.map(({ userId }) => userId));
    for (const { userId } of profiles) formerMutualIds.delete(userId);
    for (const userId of formerMutualIds) refetchProfile(userId);
  });
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
          handleFetchedQuery(event.query as Query);
      }),
    [queryClient],
  );

  useStreamMessage('ready', () => invalidateUnrankedProfiles(queryClient));
  useStreamMessage('profileUpdated', ({ userId }) => {
    if (recordCache.findProfile(userId)) refetchProfile(userId);
    // The pending follow refetches these when it settles.
    if (isFollowPending(queryClient, userId)) return;
    // A response that is in flight can predate the change.
    void queryClient.invalidateQueries({
      queryKey: queryKeyPrefixes.profiles,
      fetchStatus: 'fetching',
    });
    for (const queryKey of [CONNECTIONS_KEY, NOTIFICATIONS_KEY, MAP_CONTENT_KEY])
      void invalidateChangedQueries(queryClient, queryKey);
  });
}
