import { eq } from 'drizzle-orm';

import { latestFollowUps, scheduledFollowUps, sentRecaps } from '../../database/schema/follow-ups';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const followUpUserData: UserDataDeclaration = {
  tables: [scheduledFollowUps, latestFollowUps, sentRecaps],
  transientTables: [scheduledFollowUps],
  // The other two tables repeat the user's notifications and check-ins.
  exportData: ({ database }, userId) => ({
    latestFollowUps: formatExportRows(
      database.select().from(latestFollowUps).where(eq(latestFollowUps.userId, userId)),
    ),
  }),
  purgeData({ database }, user) {
    database.delete(scheduledFollowUps).where(eq(scheduledFollowUps.refId, user.id)).run();
  },
};
