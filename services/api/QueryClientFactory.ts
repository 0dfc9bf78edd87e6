import { QueryCache, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '@/server/src/shared/durations';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import { CACHE_LIFETIME_MS } from '@/services/storage/QueryPersistence';

const STALE_TIME_MS = 15 * SECOND_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (isResourceUnavailable(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      // With networkMode 'always' a request fails while offline instead of waiting in a queue.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
