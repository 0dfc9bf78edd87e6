import { runDueVacuum } from '../features/accounts/vacuum-schedule';
import type { AppContext } from '../features/app-context';
import { deleteClosedReportsOfPurgedUsers } from '../features/reports/reports';
import {
  enforceBan,
  listNewlyBannedUsers,
  listPurgeableUsers,
  purgeUser,
} from '../user-data/account-removal';
import { runRowTransaction } from './row-transaction';

export function enforceBans(context: AppContext): void {
  for (const user of listNewlyBannedUsers(context)) {
    runRowTransaction(context, () => enforceBan(context, user.id));
  }
}

export function purgeAccounts(context: AppContext): void {
  for (const user of listPurgeableUsers(context)) {
    runRowTransaction(context, () => purgeUser(context, user));
  }
  try {
    context.transactions.run(() => deleteClosedReportsOfPurgedUsers(context));
    runDueVacuum(context);
  } finally {
    // The write-ahead log keeps deleted rows until it is truncated. A concurrent reader can prevent
    // that, so every run tries again. It also frees the disk space that a failed VACUUM took.
    context.database.$client.pragma('wal_checkpoint(TRUNCATE)');
  }
}
