import { and, eq } from 'drizzle-orm';

import { notes } from '../../database/schema/connections';
import { matchAvailableUser } from '../relationships/availability';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const noteUserData: UserDataDeclaration = {
  tables: [notes],
  exportData: ({ database }, userId) => ({
    notes: formatExportRows(
      database
        .select()
        .from(notes)
        .where(and(eq(notes.authorId, userId), matchAvailableUser(userId, notes.subjectId))),
    ),
  }),
};
