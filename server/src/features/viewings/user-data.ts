import { and, eq, or } from 'drizzle-orm';

import { viewings } from '../../database/schema/messages';
import { createViewingView } from '../messages/message-records';
import { matchAvailableUser } from '../relationships/availability';
import type { UserDataDeclaration } from '../user-data-declaration';
import { restoreRules } from './restore-rules';
import { deletePairViewings } from './viewing-cancellation';
import { getOtherParticipantId } from './viewing-records';

export const viewingUserData: UserDataDeclaration = {
  tables: [viewings],
  exportData: ({ database }, userId) => ({
    viewings: database
      .select()
      .from(viewings)
      .where(
        or(
          and(eq(viewings.suggesterId, userId), matchAvailableUser(userId, viewings.inviteeId)),
          and(eq(viewings.inviteeId, userId), matchAvailableUser(userId, viewings.suggesterId)),
        ),
      )
      .orderBy(viewings.createdAt, viewings.id)
      .all()
      .map(createViewingView),
  }),
  withdrawUser(context, userId) {
    const isParticipant = or(eq(viewings.suggesterId, userId), eq(viewings.inviteeId, userId));
    const rows = context.database.select().from(viewings).where(isParticipant).all();
    for (const otherUserId of new Set(rows.map((row) => getOtherParticipantId(row, userId)))) {
      deletePairViewings(context, userId, otherUserId);
    }
  },
  restoreRules,
};
