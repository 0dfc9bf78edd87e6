import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/hooks/query-keys';
import { flattenPages } from '@/hooks/query-options';
import type {
  Connection,
  ConnectionPage,
  FollowState,
  ProfileSummary,
} from '@/services/api/generated/ApiSchema';
import {
  adjustConnectionCounts,
  RELATIONSHIP_FLAGS,
  RELATIONSHIP_TYPES,
  type RelationshipType,
} from '@/utils/follow-state';

/** A notification holds only a summary of its profile. Every other response holds all of it. */
export type FollowTarget = Connection | (ProfileSummary & FollowState);

function updatePages(
  data: InfiniteData<ConnectionPage>,
  relationshipType: RelationshipType,
  previous: FollowState,
  target: FollowTarget,
): ConnectionPage[] {
  const isMember = target[RELATIONSHIP_FLAGS[relationshipType]];
  const isListed = flattenPages(data).some(({ userId }) => userId === target.userId);
  const addedItems = isMember && !isListed && 'role' in target ? [target] : [];

  return data.pages.map((page, pageIndex) => ({
    ...page,
    counts: adjustConnectionCounts(page.counts, previous, target),
    items: [
      ...(pageIndex === 0 ? addedItems : []),
      ...page.items.filter(({ userId }) => isMember || userId !== target.userId),
    ],
  }));
}

/** Adds target to the cached connection lists that its flags select, and removes it from the rest. */
export function updateConnectionLists(
  queryClient: QueryClient,
  previous: FollowState,
  target: FollowTarget,
): void {
  for (const relationshipType of RELATIONSHIP_TYPES) {
    const queryKey = queryKeys.connections(relationshipType);
    queryClient.setQueryData<InfiniteData<ConnectionPage>>(
      queryKey,
      (data) => data && { ...data, pages: updatePages(data, relationshipType, previous, target) },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }
}
