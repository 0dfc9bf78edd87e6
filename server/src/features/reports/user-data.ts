import { eq } from 'drizzle-orm';

import { reports } from '../../database/schema/connections';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const reportUserData: UserDataDeclaration = {
  tables: [reports],
  exportData({ database }, userId) {
    const { targetId, reason, createdAt } = reports;
    return {
      reports: formatExportRows(
        database
          .select({ targetId, reason, createdAt })
          .from(reports)
          .where(eq(reports.reporterId, userId)),
      ),
    };
  },
};
