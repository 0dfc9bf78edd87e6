import { eq } from 'drizzle-orm';

import {
  idempotencyKeys,
  sessions,
  signInCodes,
  signInLinks,
  verifiedRequests,
} from '../../database/schema/accounts';
import { banMailbox, listMailboxUsers } from '../accounts/email-bans';
import { findUser, IS_ACTIVE_USER } from '../accounts/users';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const authUserData: UserDataDeclaration = {
  tables: [sessions, idempotencyKeys],
  // A session, a code or a link may have been revoked or used since the backup.
  transientTables: [sessions, signInCodes, signInLinks, verifiedRequests],
  exportData({ database }, userId) {
    const { createdAt, lastUsedAt, pushToken } = sessions;
    return {
      sessions: formatExportRows(
        database
          .select({ createdAt, lastUsedAt, pushToken })
          .from(sessions)
          .where(eq(sessions.userId, userId)),
      ),
    };
  },
  withdrawUser(context, userId) {
    const user = findUser(context, userId);
    if (!user?.isBanned || !user.email) return;
    for (const { id } of listMailboxUsers(context, user.email, IS_ACTIVE_USER)) {
      context.database.delete(sessions).where(eq(sessions.userId, id)).run();
    }
  },
  purgeData(context, { isBanned, email }) {
    if (isBanned && email) banMailbox(context, email);
  },
};
