import { createRequire } from 'node:module';
import path from 'node:path';

import { SERVER_DIRECTORY } from './project-paths';

const Database = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('better-sqlite3');

/** Runs statement on a second connection to the server's database, and returns rows as arrays. */
export function runStatement(server, statement, ...parameters) {
  const database = new Database(path.join(server.dataDirectory, 'housewarm.db'));
  const rows = database
    .prepare(statement)
    .raw()
    .all(...parameters);
  database.close();
  return rows;
}
