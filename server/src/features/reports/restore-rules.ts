import type { Database } from '../../database/connection';
import { reports } from '../../database/schema/connections';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';

/** A user whom the restored database lacks is null in a report, as after a purge. */
function findRestoredUserId(context: AppContext, userId: string | null): string | null {
  return userId !== null && findUser(context, userId) ? userId : null;
}

function mergeReports(context: AppContext, laterDatabase: Database): number {
  let reportCount = 0;
  for (const report of laterDatabase.select().from(reports).all()) {
    const reporterId = findRestoredUserId(context, report.reporterId);
    const targetId = findRestoredUserId(context, report.targetId);
    reportCount += context.database
      .insert(reports)
      .values({ ...report, reporterId, targetId })
      .onConflictDoNothing()
      .run().changes;
  }
  return reportCount;
}

export const restoreRules = { reportCount: mergeReports };
