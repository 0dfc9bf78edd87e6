import type { InfiniteData } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { flattenPages, mapPageItems } from '@/hooks/app/query-options';
import {
  applyProfileChange,
  type ProfileChange,
  type QueryRecords,
} from '@/services/api/RecordCache';
import type { ConnectionPage } from '@/types/api.generated';
import {
  adjustConnectionCounts,
  RELATIONSHIP_FLAGS,
  RELATIONSHIP_TYPES,
  type RelationshipType,
  UNCONNECTED_STATE,
} from '@/utils/connections/follow-state';

type ConnectionData = InfiniteData<ConnectionPage>;

export const CONNECTIONS_KEY = [...queryKeyPrefixes.profiles, 'connections'];

export function getConnectionsKey(relationshipType: RelationshipType) {
  return [...CONNECTIONS_KEY, relationshipType];
}

/** Adds the profile to the list if its new flags select that list, and otherwise removes it. */
function updateMembership(
  data: ConnectionData,
  relationshipType: RelationshipType,
  { previous, fields }: ProfileChange,
): ConnectionData {
  if (!previous) return data;
  const target = { ...previous, ...(fields ?? UNCONNECTED_STATE) };
  const isMember = target[RELATIONSHIP_FLAGS[relationshipType]];
  const isListed = flattenPages(data).some(({ userId }) => userId === target.userId);
  const addedItems =
    isMember && !isListed && 'role' in previous ? [{ ...previous, ...fields }] : [];
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    counts: adjustConnectionCounts(page.counts, previous, target),
    items: [
      ...(pageIndex === 0 ? addedItems : []),
      ...page.items.filter(({ userId }) => isMember || userId !== target.userId),
    ],
  }));
  return { ...data, pages };
}

export const connectionRecords = RELATIONSHIP_TYPES.map(
  (relationshipType): QueryRecords<ConnectionData> => ({
    queryKey: getConnectionsKey(relationshipType),
    listProfiles: flattenPages,
    updateProfile(data, change) {
      const updatedData = mapPageItems(data, (profile) => applyProfileChange(profile, change));
      return updateMembership(updatedData, relationshipType, change);
    },
  }),
);
