import type { Database } from './connection';

/** Returns a getter that prepares the query once per database connection. */
export function definePreparedQuery<PreparedQuery>(
  buildQuery: (database: Database) => { prepare(): PreparedQuery },
): (database: Database) => PreparedQuery {
  const preparedQueries = new WeakMap<Database, PreparedQuery>();
  return (database) => {
    let preparedQuery = preparedQueries.get(database);
    if (!preparedQuery) {
      preparedQuery = buildQuery(database).prepare();
      preparedQueries.set(database, preparedQuery);
    }
    return preparedQuery;
  };
}
