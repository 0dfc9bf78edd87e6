import { eq } from 'drizzle-orm';

import {
  idempotencyKeys,
  sessions,
  signInCodes,
  signInLinks,
  verifiedRequests,
} from '../../database/schema/accounts';
import { banMailbox } from '../accounts/email-bans';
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
  purgeData(context, { isBanned, email }) {
    if (isBanned && email) banMailbox(context, email);
  },
};
