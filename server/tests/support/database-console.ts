import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';

import { DATABASE_FILE_NAME } from '../../src/database/connection';

/** Opens a second connection that, like the sqlite3 console, has foreign keys off. */
export function openDatabaseConsole({ dataDirectory }) {
  const connection = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
  connection.pragma('foreign_keys = OFF');
  onTestFinished(() => void connection.close());
  return connection;
}

export function banUser(server, user) {
  openDatabaseConsole(server)
    .prepare('UPDATE users SET is_banned = 1 WHERE email = ?')
    .run(user.email);
}
