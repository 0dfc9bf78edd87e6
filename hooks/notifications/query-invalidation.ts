import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** invalidateQueries alone reuses a first load in flight, whose response can predate the change. */
export async function invalidateChangedQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const firstLoadCount = queryClient.isFetching({
    queryKey,
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  if (firstLoadCount > 0) await queryClient.invalidateQueries({ queryKey });
}
