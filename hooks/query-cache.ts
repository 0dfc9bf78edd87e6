// A profile or an event is cached in many responses. These functions find a record by its fields,
// so they cover every response shape.

import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { type JsonRecord, listRecords, mapRecords } from '@/utils/json-records';

/** Returns the most recently fetched record that satisfies isMatch. */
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
