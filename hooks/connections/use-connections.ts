import { useInfiniteQuery } from '@tanstack/react-query';

import { PAGED_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { getConnectionsKey } from '@/hooks/connections/connection-cache';
import type { RelationshipType } from '@/utils/connections/follow-state';

export function useConnectionsQuery(relationshipType: RelationshipType) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getConnectionsKey(relationshipType),
    queryFn: ({ pageParam }) =>
      api.get('/follows', { query: { relationshipType, cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

/** Returns the latest counts. It loads all three lists, which makes each available offline. */
export function useConnectionCounts(): Record<RelationshipType, number> | undefined {
  const queries = [
    useConnectionsQuery('following'),
    useConnectionsQuery('followers'),
    useConnectionsQuery('mutual'),
  ];
  const [latestQuery] = queries.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return latestQuery?.data?.pages.at(-1)?.counts;
}
