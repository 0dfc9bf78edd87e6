import { and, eq, or } from 'drizzle-orm';

import {
  blocks,
  followHistory,
  follows,
  orphanedBlocks,
  picks,
} from '../../database/schema/connections';
import { getUser } from '../accounts/users';
import { listConnectedIds, sendProfileUpdate } from '../profiles/profile-updates';
import { matchAvailableUser } from '../relationships/availability';
import { loadRelationships } from '../relationships/relationships';
import {
  formatExportRow,
  formatExportRows,
  type UserDataDeclaration,
} from '../user-data-declaration';
import { orphanBlocks, selectOwnBlocks } from './blocks';
import { listOwnPicks } from './pick-records';
import { restoreRules } from './restore-rules';

export const connectionUserData: UserDataDeclaration = {
  tables: [follows, followHistory, blocks, orphanedBlocks, picks],
  exportData: (context, userId) => ({
    follows: formatExportRows(
      context.database
        .select()
        .from(follows)
        .where(and(eq(follows.followerId, userId), matchAvailableUser(userId, follows.followeeId))),
    ),
    blocks: formatExportRows(selectOwnBlocks(context, userId)),
    picks: listOwnPicks(context, userId).map(formatExportRow),
  }),
  /** Each connection gets one update, as after a block, although the purge calls this again. */
  withdrawUser(context, userId) {
    const { deleted, bannedAt } = getUser(context, userId);
    const wasWithdrawnByBan = deleted && bannedAt !== null;
    if (!wasWithdrawnByBan) {
      sendProfileUpdate(context, userId, listConnectedIds(loadRelationships(context, userId)));
    }
    if (!deleted) return;
    context.database
      .delete(follows)
      .where(or(eq(follows.followerId, userId), eq(follows.followeeId, userId)))
      .run();
  },
  purgeData: (context, user) => orphanBlocks(context, user.id),
  restoreRules,
};
