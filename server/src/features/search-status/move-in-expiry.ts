import { and, eq, lt, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { privacySettings, profiles } from '../../database/schema/profiles';
import { AUTO_PAUSE_DELAY_DAYS } from '../../shared/search-status';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { createOpenAppUrl } from '../events/event-links';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail-outbox';
import { createStillLookingNotification } from '../notifications/notification-delivery';
import { getEarliestToday } from '../profiles/own-profile';
import { AUTO_PAUSE_DELAY_MS, updatePauseState } from '../profiles/search-status';

// One batch blocks the event loop, so its size bounds the delay of other requests.
const BATCH_SIZE = 50;

export type ProfileCursor = { moveInTo: string; userId: string };

// It includes paused profiles, which accumulate, so that the limit bounds the rows that it reads.
const selectExpiredBatch = definePreparedQuery((database) =>
  database
    .select({
      userId: profiles.userId,
      moveInTo: profiles.moveInTo,
      firstName: profiles.firstName,
      isPaused: privacySettings.isPaused,
      autoPauseAt: privacySettings.autoPauseAt,
    })
    .from(profiles)
    .innerJoin(privacySettings, eq(privacySettings.userId, profiles.userId))
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(
      and(
        sql`(${profiles.moveInTo}, ${profiles.userId}) > (${sql.placeholder('moveInTo')}, ${sql.placeholder('userId')})`,
        lt(profiles.moveInTo, sql.placeholder('today')),
        IS_ACTIVE_USER,
      ),
    )
    .orderBy(profiles.moveInTo, profiles.userId)
    .limit(BATCH_SIZE),
);

function renderStillLookingMail(context: AppContext, firstName: string) {
  return renderMail(context, {
    subject: 'Still looking?',
    heading: 'Still looking?',
    paragraphs: [
      `The move-in dates on your profile have passed, ${firstName}. Choose new ones to stay in Discover.`,
      `Otherwise we’ll pause your profile in ${AUTO_PAUSE_DELAY_DAYS} days. Your connections and messages stay, and new dates bring you back any time.`,
    ],
    button: { label: 'Update my search', url: createOpenAppUrl(context, 'me') },
    note: 'Already found someone? Congratulations! Open Me and tap “I found someone”.',
  });
}

function scheduleAutoPause(context: AppContext, userId: string, firstName: string): void {
  const autoPauseAt = context.clock.now() + AUTO_PAUSE_DELAY_MS;
  updatePauseState(context, userId, { autoPauseAt });
  createStillLookingNotification(context, userId);
  enqueueMail(context, {
    userId,
    ...renderStillLookingMail(context, firstName),
    expiresAt: autoPauseAt,
  });
}

/**
 * Notifies or pauses the active profiles after cursor whose moveInTo has passed. Returns the next
 * cursor, or undefined after the final batch.
 */
export function processExpiredProfileBatch(
  context: AppContext,
  cursor: ProfileCursor = { moveInTo: '', userId: '' },
): ProfileCursor | undefined {
  const today = getEarliestToday(context);
  const rows = selectExpiredBatch(context.database).all({ today, ...cursor });
  for (const { userId, firstName, autoPauseAt } of rows.filter(({ isPaused }) => !isPaused)) {
    context.transactions.runIsolated(() => {
      if (autoPauseAt === null) {
        scheduleAutoPause(context, userId, firstName);
      } else if (autoPauseAt <= context.clock.now()) {
        updatePauseState(context, userId, { isPaused: true, pauseReason: 'moveInExpired' });
      }
    });
  }
  return rows[BATCH_SIZE - 1];
}
