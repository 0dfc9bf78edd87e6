import type { QueryClient, QueryKey, Updater } from '@tanstack/react-query';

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

/** Caches the result of a write. A read that started earlier would undo it, so it is cancelled. */
export async function cacheWriteResult<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updater: Updater<Data | undefined, Data | undefined>,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, updater);
}
