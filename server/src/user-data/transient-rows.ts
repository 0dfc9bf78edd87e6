import type { Database } from '../database/connection';
import { USER_DATA_DECLARATIONS } from './declarations';

export function deleteTransientRows(database: Database): void {
  for (const { transientTables = [] } of USER_DATA_DECLARATIONS) {
    for (const table of transientTables) database.delete(table).run();
  }
}
