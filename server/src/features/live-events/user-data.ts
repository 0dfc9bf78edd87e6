import { eq } from 'drizzle-orm';

import {
  guests,
  pairingPlans,
  plannedAssignments,
  tableAssignments,
} from '../../database/schema/live-events';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const liveEventUserData: UserDataDeclaration = {
  tables: [tableAssignments, plannedAssignments, guests],
  exportData({ database }, userId) {
    const { roundNumber, tableNumber } = plannedAssignments;
    return {
      guest: database.select().from(guests).where(eq(guests.userId, userId)).get() ?? null,
      tableAssignments: formatExportRows(
        database.select().from(tableAssignments).where(eq(tableAssignments.userId, userId)),
      ),
      plannedAssignments: formatExportRows(
        database
          .selectDistinct({ eventId: pairingPlans.eventId, roundNumber, tableNumber })
          .from(plannedAssignments)
          .innerJoin(pairingPlans, eq(pairingPlans.id, plannedAssignments.planId))
          .where(eq(plannedAssignments.userId, userId)),
      ),
    };
  },
};
