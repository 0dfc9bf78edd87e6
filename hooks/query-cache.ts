import {
  type QueryClient,
  type QueryKey,
  replaceEqualDeep,
  type Updater,
} from '@tanstack/react-query';

import { type JsonRecord, listRecords, mapRecords } from '@/utils/json-records';

/**
 * Returns the most recently fetched record that satisfies isMatch. A profile or an event is cached
 * in many responses, and matching by fields covers every response shape.
 */
export function findCachedRecord<Match extends JsonRecord>(
  queryClient: QueryClient,
  isMatch: (record: JsonRecord) => record is Match,
): { record: Match; updatedAt: number } | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);

  for (const { data, dataUpdatedAt } of states) {
    const record = listRecords(data).find(isMatch);
    if (record) return { record, updatedAt: dataUpdatedAt };
  }
  return undefined;
}

/** Keeps each query's dataUpdatedAt, which the offline banner shows. */
export function updateCachedRecords(
  queryClient: QueryClient,
  transform: (record: JsonRecord) => JsonRecord | undefined,
): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = replaceEqualDeep(query.state.data, mapRecords(query.state.data, transform));
    if (data !== query.state.data) query.setState({ data });
  }
}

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
