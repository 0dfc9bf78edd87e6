import { and, eq, isNull, or, sql } from 'drizzle-orm';

import { reports } from '../../database/schema/connections';
import { matchAvailableUser } from '../relationships/availability';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';
import { restoreRules } from './restore-rules';

export const reportUserData: UserDataDeclaration = {
  tables: [reports],
  exportData({ database }, userId) {
    // A report about any unavailable user is exported as a purge leaves it: without targetId while
    // it is open, and not at all once it is closed.
    const isTargetAvailable = matchAvailableUser(userId, reports.targetId);
    const targetId = sql`CASE WHEN ${isTargetAvailable} THEN ${reports.targetId} END`;
    const { eventId, reason, createdAt } = reports;
    return {
      reports: formatExportRows(
        database
          .select({ targetId, eventId, reason, createdAt })
          .from(reports)
          .where(
            and(eq(reports.reporterId, userId), or(isNull(reports.closedAt), isTargetAvailable)),
          ),
      ),
    };
  },
  restoreRules,
};
