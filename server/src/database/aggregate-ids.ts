import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Aggregates idColumn into a sorted array, which the driver reads faster than one row per id. */
export function aggregateIds(idColumn: SQLWrapper): SQL<string[]> {
  return sql`json_group_array(${idColumn})`.mapWith((json: string) =>
    (JSON.parse(json) as string[]).sort(),
  );
}
