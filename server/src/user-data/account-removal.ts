import { and, eq, isNull, lte } from 'drizzle-orm';

import { sessions, users } from '../database/schema/accounts';
import { createDeletionTombstone } from '../features/accounts/deletion-tombstones';
import { IS_BANNED_USER, IS_DELETED_USER, type User } from '../features/accounts/users';
import { scheduleVacuum } from '../features/accounts/vacuum-schedule';
import type { AppContext } from '../features/app-context';
import { deleteUserPhotoFiles } from '../lib/photo-files';
import { DAY_MS } from '../shared/durations';
import { USER_DATA_DECLARATIONS } from './declarations';

const BAN_REVERSAL_PERIOD_MS = 14 * DAY_MS;

function withdrawUser(context: AppContext, userId: string): void {
  for (const declaration of USER_DATA_DECLARATIONS) declaration.withdrawUser?.(context, userId);
}

/** Hides the account at once. purgeUser erases its data. */
export function deleteAccount(context: AppContext, userId: string): void {
  context.database.update(users).set({ deleted: true }).where(eq(users.id, userId)).run();
  context.database.delete(sessions).where(eq(sessions.userId, userId)).run();
  createDeletionTombstone(context, userId);
  withdrawUser(context, userId);
  // Cleared last, because each ended conversation keeps an HMAC of the address.
  context.database.update(users).set({ email: null }).where(eq(users.id, userId)).run();
}

export function listNewlyBannedUsers({ database }: AppContext): User[] {
  return database
    .select()
    .from(users)
    .where(and(IS_BANNED_USER, isNull(users.bannedAt)))
    .all();
}

export function enforceBan(context: AppContext, userId: string): void {
  context.database
    .update(users)
    .set({ bannedAt: context.clock.now() })
    .where(eq(users.id, userId))
    .run();
  withdrawUser(context, userId);
}

/** Gives every ban a new reversal period, and returns their number. */
export function restartBans(context: AppContext): number {
  const bannedUsers = context.database
    .select()
    .from(users)
    .where(and(IS_BANNED_USER, eq(users.deleted, false)))
    .all();
  for (const user of bannedUsers) enforceBan(context, user.id);
  return bannedUsers.length;
}

export function listPurgeableUsers({ database, clock }: AppContext): User[] {
  const isBanFinal = and(IS_BANNED_USER, lte(users.bannedAt, clock.now() - BAN_REVERSAL_PERIOD_MS));
  // UNION ALL uses the two partial indexes, where UNION scans users twice.
  return database
    .select()
    .from(users)
    .where(IS_DELETED_USER)
    .unionAll(
      database
        .select()
        .from(users)
        .where(and(isBanFinal, eq(users.deleted, false))),
    )
    .all();
}

export function purgeUser(context: AppContext, user: User): void {
  const { database } = context;
  // An account that an admin marked as deleted still has its RSVPs and events.
  deleteAccount(context, user.id);
  for (const declaration of USER_DATA_DECLARATIONS) declaration.purgeData?.(context, user);
  // Foreign keys cascade to every other row by or about the user.
  database.delete(users).where(eq(users.id, user.id)).run();
  scheduleVacuum(context);
  // Files go before the commit: after a crash the row is still there, and the purge repeats.
  deleteUserPhotoFiles(context, user.id);
}
