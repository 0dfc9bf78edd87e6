import { eq } from 'drizzle-orm';

import { notes } from '../../database/schema/connections';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const noteUserData: UserDataDeclaration = {
  tables: [notes],
  exportData: ({ database }, userId) => ({
    notes: formatExportRows(database.select().from(notes).where(eq(notes.authorId, userId))),
  }),
};
