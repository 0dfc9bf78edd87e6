import { and, eq, isNull, lte } from 'drizzle-orm';

import { bannedEmails, sessions, users } from '../../database/schema/accounts';
import { events } from '../../database/schema/events';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { cancelEvent } from '../events/event-lifecycle';
import { isEventActive, listHostedEvents } from '../events/event-records';
import { deletePhotoFiles } from '../photos/photo-files';
import { releaseUserRsvps } from '../rsvps/rsvp-changes';
import { createDeletionTombstone } from './deletion-tombstones';
import { IS_BANNED_USER, IS_DELETED_USER, type User } from './users';
import { scheduleVacuum } from './vacuum-schedule';

const BAN_REVERSAL_PERIOD_MS = 14 * DAY_MS;

/** Cancels the user's RSVPs, and the active events that the user hosts. */
function withdrawFromEvents(context: AppContext, userId: string): void {
  releaseUserRsvps(context, userId);
  for (const event of listHostedEvents(context, userId)) {
    if (isEventActive(context, event)) cancelEvent(context, event);
  }
}

/** Hides the account at once. purgeUser erases its data. */
export function deleteAccount(context: AppContext, userId: string): void {
  context.database
    .update(users)
    .set({ deleted: true, email: null })
    .where(eq(users.id, userId))
    .run();
  context.database.delete(sessions).where(eq(sessions.userId, userId)).run();
  createDeletionTombstone(context, userId);
  withdrawFromEvents(context, userId);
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
  withdrawFromEvents(context, userId);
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
  if (user.isBanned) {
    database.insert(bannedEmails).values({ emailHmac: user.emailHmac }).onConflictDoNothing().run();
  }
  database
    .delete(events)
    .where(and(eq(events.hostId, user.id), isNull(events.publishedAt)))
    .run();
  // A description is the host's own text and can name the host.
  database.update(events).set({ description: '' }).where(eq(events.hostId, user.id)).run();
  // Foreign keys cascade to every other row by or about the user.
  database.delete(users).where(eq(users.id, user.id)).run();
  scheduleVacuum(context);
  // Files go before the commit: after a crash the row is still there, and the purge repeats.
  deletePhotoFiles(context, user.id);
}
