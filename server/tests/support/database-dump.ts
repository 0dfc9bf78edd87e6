/** Returns every table's rows as sorted JSON strings, by table name. */
export function dumpTables(connection) {
  const tableNames = connection
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((tableName) => {
      const rows = connection.prepare(`SELECT * FROM "${tableName}"`).all();
      return [tableName, rows.map((row) => JSON.stringify(row)).sort()];
    }),
  );
}

export function dumpSchema(connection) {
  return connection.prepare('SELECT name, sql FROM sqlite_schema ORDER BY name').all();
}
