import { eq, getTableColumns } from 'drizzle-orm';

import { events, rsvps } from '../../database/schema/events';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';
import { restoreRules } from './restore-rules';
import { releaseUserRsvps } from './rsvp-changes';

export const rsvpUserData: UserDataDeclaration = {
  tables: [rsvps],
  exportData({ database }, userId) {
    const { title, startsAt } = events;
    return {
      rsvps: formatExportRows(
        database
          .select({ title, startsAt, ...getTableColumns(rsvps) })
          .from(rsvps)
          .innerJoin(events, eq(events.id, rsvps.eventId))
          .where(eq(rsvps.userId, userId)),
      ),
    };
  },
  withdrawUser: releaseUserRsvps,
  restoreRules,
};
