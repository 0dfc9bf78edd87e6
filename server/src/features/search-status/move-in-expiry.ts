import { and, eq, isNull, lt, lte, or } from 'drizzle-orm';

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

function listDueProfiles(context: AppContext) {
  const { userId, isPaused, autoPauseAt } = privacySettings;
  return context.database
    .select({ userId, autoPauseAt, firstName: profiles.firstName })
    .from(profiles)
    .innerJoin(privacySettings, eq(userId, profiles.userId))
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(
      and(
        lt(profiles.moveInTo, getEarliestToday(context)),
        eq(isPaused, false),
        or(isNull(autoPauseAt), lte(autoPauseAt, context.clock.now())),
        IS_ACTIVE_USER,
      ),
    )
    .limit(BATCH_SIZE)
    .all();
}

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

/** Notifies or pauses active profiles whose moveInTo has passed. Returns their number. */
export function processExpiredProfileBatch(context: AppContext): number {
  const dueProfiles = listDueProfiles(context);
  for (const { userId, firstName, autoPauseAt } of dueProfiles) {
    if (autoPauseAt === null) scheduleAutoPause(context, userId, firstName);
    else updatePauseState(context, userId, { isPaused: true, pauseReason: 'moveInExpired' });
  }
  return dueProfiles.length;
}
