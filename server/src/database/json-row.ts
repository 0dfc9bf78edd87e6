import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

function selectJsonValue(column: SQLiteColumn): SQL {
  switch (column.dataType) {
    case 'boolean':
      return sql`json(CASE ${column} = 1 WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
    case 'json':
      return sql`json(${column})`;
    default:
      return sql`${column}`;
  }
}

/**
 * Selects the row of table as one JSON value, which is faster for a wide table than converting each
 * column in the driver and the ORM. table must have no real column, because JSON rounds its digits.
 */
export function selectJsonRow<Table extends SQLiteTable>(table: Table) {
  const entries = Object.entries<SQLiteColumn>(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.raw(`'${key}'`)}, ${selectJsonValue(column)}`,
  );
  return sql`json_object(${sql.join(entries, sql`, `)})`.mapWith(
    (json: string) => JSON.parse(json) as Table['$inferSelect'],
  );
}
