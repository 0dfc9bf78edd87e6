import { eq } from 'drizzle-orm';

import { tableAssignments } from '../../database/schema/live-events';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const liveEventUserData: UserDataDeclaration = {
  tables: [tableAssignments],
  exportData: ({ database }, userId) => ({
    tableAssignments: formatExportRows(
      database.select().from(tableAssignments).where(eq(tableAssignments.userId, userId)),
    ),
  }),
};
