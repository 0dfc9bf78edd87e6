import { eq } from 'drizzle-orm';

import { idempotencyKeys, sessions, signInCodes } from '../../database/schema/accounts';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';

export const authUserData: UserDataDeclaration = {
  tables: [sessions, idempotencyKeys],
  // A session or a code may have been revoked or used since the backup.
  transientTables: [sessions, signInCodes],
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
};
