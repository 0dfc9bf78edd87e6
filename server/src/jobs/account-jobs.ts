import {
  enforceBan,
  listNewlyBannedUsers,
  listPurgeableUsers,
  purgeUser,
} from '../features/accounts/account-removal';
import type { AppContext } from '../features/app-context';

export function enforceBans(context: AppContext): void {
  for (const user of listNewlyBannedUsers(context)) {
    context.transactions.run(() => enforceBan(context, user.id));
  }
}

export function purgeAccounts(context: AppContext): void {
  for (const user of listPurgeableUsers(context)) {
    context.transactions.run(() => purgeUser(context, user));
  }
  // The write-ahead log keeps deleted rows until it is truncated. A concurrent reader can prevent
  // that, so every run tries again, whether or not it purged a user.
  context.database.$client.pragma('wal_checkpoint(TRUNCATE)');
}
