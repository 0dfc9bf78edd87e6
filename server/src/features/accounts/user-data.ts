import { accountDeletions } from '../../database/schema/account-deletions';
import { bannedEmails, users } from '../../database/schema/accounts';
import type { UserDataDeclaration } from '../user-data-declaration';
import { restoreRules } from './restore-rules';

export const accountUserData: UserDataDeclaration = {
  tables: [users, accountDeletions],
  // The profiles feature exports the account, because its roles depend on the profile.
  exportData: () => ({}),
  purgeData({ database }, { isBanned, emailHmac }) {
    if (isBanned) database.insert(bannedEmails).values({ emailHmac }).onConflictDoNothing().run();
  },
  restoreRules,
};
