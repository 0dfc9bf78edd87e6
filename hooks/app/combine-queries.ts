import type { RefetchOptions, UseQueryResult } from '@tanstack/react-query';

/** Joins queries for QueryContent. data is undefined until every query has data. */
export function combineQueries<Data extends Record<string, unknown>>(queriesByName: {
  [Name in keyof Data]: UseQueryResult<Data[Name]>;
}) {
  const entries = Object.entries<UseQueryResult>(queriesByName);
  const queries = entries.map(([, query]) => query);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.data]));

  return {
    data: queries.every((query) => query.data !== undefined) ? (data as Data) : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error ?? null,
    isFetching: queries.some((query) => query.isFetching),
    isStale: queries.some((query) => query.isStale),
    refetch: (options?: RefetchOptions) =>
      Promise.race(queries.map((query) => query.refetch(options))),
  };
}
