import { and, eq, or } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { accountDeletions } from '../../database/schema/account-deletions';
import { bannedEmails, users } from '../../database/schema/accounts';
import { calculateSha256 } from '../../lib/hashing';
import type { AppContext } from '../app-context';
import { createDeletionTombstone } from './deletion-tombstones';
import { IS_BANNED_USER, IS_DELETED_USER, type User } from './users';

function loadTombstoneHashes({ database }: AppContext): Set<string> {
  const tombstones = database.select().from(accountDeletions).all();
  return new Set(tombstones.map((tombstone) => tombstone.userIdHash));
}

/** Only marks the accounts, as the console does. The restore purges them after the last rule. */
function mergeDeletions(context: AppContext, laterDatabase: Database): number {
  const { database } = context;
  for (const tombstone of laterDatabase.select().from(accountDeletions).all()) {
    database.insert(accountDeletions).values(tombstone).onConflictDoNothing().run();
  }
  // A deletion made in the console has no tombstone until the next purge.
  for (const user of laterDatabase.select().from(users).where(IS_DELETED_USER).all()) {
    createDeletionTombstone(context, user.id);
  }

  const tombstoneHashes = loadTombstoneHashes(context);
  const deletedUsers = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.deleted, false))
    .all()
    .filter(({ id }) => tombstoneHashes.has(calculateSha256(id)));
  for (const { id } of deletedUsers) {
    database.update(users).set({ deleted: true }).where(eq(users.id, id)).run();
  }
  return deletedUsers.length;
}

/** Returns the number of changed rows. An address has another id after an earlier restore. */
function mergeBan(context: AppContext, laterUser: User, isDeleted: boolean): number {
  const { database } = context;
  const hasSameEmail = eq(users.email, laterUser.email ?? '');
  const isSameUser = or(eq(users.id, laterUser.id), and(hasSameEmail, eq(users.deleted, false)));
  if (database.select().from(users).where(isSameUser).get()) {
    const isUnbanned = and(isSameUser, eq(users.isBanned, false));
    return database.update(users).set({ isBanned: true }).where(isUnbanned).run().changes;
  }
  database.update(users).set({ email: null }).where(and(hasSameEmail, IS_DELETED_USER)).run();
  // The user signed up after the backup. A row without a profile holds a ban that can be lifted.
  return database
    .insert(users)
    .values({ ...laterUser, photoId: null, deleted: isDeleted })
    .run().changes;
}

function mergeBans(context: AppContext, laterDatabase: Database): number {
  const tombstoneHashes = loadTombstoneHashes(context);
  let banCount = 0;
  for (const user of laterDatabase.select().from(users).where(IS_BANNED_USER).all()) {
    banCount += mergeBan(context, user, tombstoneHashes.has(calculateSha256(user.id)));
  }
  for (const row of laterDatabase.select().from(bannedEmails).all()) {
    banCount += context.database
      .insert(bannedEmails)
      .values(row)
      .onConflictDoNothing()
      .run().changes;
  }
  return banCount;
}

function mergeHostRevocations({ database }: AppContext, laterDatabase: Database): number {
  const revokedHosts = database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.isHost, true))
    .all()
    .filter(
      ({ id }) =>
        laterDatabase.select().from(users).where(eq(users.id, id)).get()?.isHost === false,
    );
  for (const { id } of revokedHosts) {
    database.update(users).set({ isHost: false }).where(eq(users.id, id)).run();
  }
  return revokedHosts.length;
}

export const restoreRules = {
  deletedAccountCount: mergeDeletions,
  banCount: mergeBans,
  revokedHostCount: mergeHostRevocations,
};
