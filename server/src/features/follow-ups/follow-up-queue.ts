import { and, desc, eq, gt, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import {
  type FollowUpType,
  latestFollowUps,
  scheduledFollowUps,
} from '../../database/schema/follow-ups';
import type { FollowUp } from '../../database/schema/mail';
import { DAY_MS, HOUR_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { enqueueFollowUpMail } from '../mail/mail-outbox';
import type { ScheduledFollowUp } from '../notifications/follow-up-schedule';
import {
  isOptionalMailEnabled,
  type NotificationSetting,
} from '../notifications/notification-settings';
import { createFollowUpContent } from './follow-up-content';
import { listRecapRefIds } from './recap-mail';
import { findEventAwaitingRecap } from './recap-schedule';
import { getRecapTime } from './recap-time';

type FollowUpPolicy = {
  requiredSetting: NotificationSetting;
  /** Between two mails of this type to one user. */
  minIntervalMs: number;
  /** One mail covers all of the user's scheduled causes of this type. */
  isDigest: boolean;
};

const POLICIES: Record<FollowUpType, FollowUpPolicy> = {
  reminder: { requiredSetting: 'eventReminder', minIntervalMs: 0, isDigest: false },
  recap: { requiredSetting: 'isEmailEnabled', minIntervalMs: 0, isDigest: false },
  newEvent: { requiredSetting: 'newEvent', minIntervalMs: 7 * DAY_MS, isDigest: false },
  mutual: { requiredSetting: 'newFollower', minIntervalMs: HOUR_MS, isDigest: true },
  newFollower: { requiredSetting: 'newFollower', minIntervalMs: DAY_MS, isDigest: true },
};

const IS_CAUSE = and(
  eq(scheduledFollowUps.userId, sql.placeholder('userId')),
  eq(scheduledFollowUps.type, sql.placeholder('type')),
  eq(scheduledFollowUps.refId, sql.placeholder('refId')),
);

const selectDueCause = definePreparedQuery((database) =>
  database
    .select()
    .from(scheduledFollowUps)
    .where(lte(scheduledFollowUps.dueAt, sql.placeholder('maxDueAt')))
    .orderBy(desc(eq(scheduledFollowUps.type, 'recap')), scheduledFollowUps.dueAt)
    .limit(1),
);

const updateDueAt = definePreparedQuery((database) =>
  database
    .update(scheduledFollowUps)
    .set({ dueAt: sql`${sql.placeholder('nextDueAt')}` })
    .where(IS_CAUSE),
);

const deleteCause = definePreparedQuery((database) =>
  database.delete(scheduledFollowUps).where(IS_CAUSE),
);

const selectLatestFollowUp = definePreparedQuery((database) =>
  database
    .select()
    .from(latestFollowUps)
    .where(
      and(
        eq(latestFollowUps.userId, sql.placeholder('userId')),
        eq(latestFollowUps.type, sql.placeholder('type')),
      ),
    ),
);

/** Returns a recap first, because it replaces other follow-ups that are due with it. */
export function findDueFollowUp(
  { database }: AppContext,
  maxDueAt: number,
): ScheduledFollowUp | undefined {
  return selectDueCause(database).get({ maxDueAt });
}

/** Returns the refId of each deleted row. */
function deleteUserCauses({ database }: AppContext, userId: string, condition?: SQL): string[] {
  return database
    .delete(scheduledFollowUps)
    .where(and(eq(scheduledFollowUps.userId, userId), condition))
    .returning()
    .all()
    .map((row) => row.refId);
}

/**
 * Between a check-in and its recap a user gets one mutual mail, after the event has ended. Further
 * follows and new events wait for the recap.
 */
function getEarliestQueueTime(context: AppContext, { userId, type }: ScheduledFollowUp): number {
  const { minIntervalMs } = POLICIES[type];
  if (minIntervalMs === 0) return 0;

  const lastQueuedAt = selectLatestFollowUp(context.database).get({ userId, type })?.queuedAt ?? 0;
  const intervalEnd = lastQueuedAt + minIntervalMs;
  const event = findEventAwaitingRecap(context, userId);
  if (!event) return intervalEnd;
  const isFirstMutualMail = type === 'mutual' && lastQueuedAt < event.endsAt;
  return Math.max(intervalEnd, isFirstMutualMail ? event.endsAt : getRecapTime(event));
}

function enqueueCauseMail(context: AppContext, cause: ScheduledFollowUp): void {
  const { userId, type, refId, expiresAt } = cause;
  const { requiredSetting, isDigest } = POLICIES[type];
  const now = context.clock.now();
  const isSameDigest = and(
    eq(scheduledFollowUps.type, type),
    gt(scheduledFollowUps.expiresAt, now),
  );
  const otherRefIds = isDigest ? deleteUserCauses(context, userId, isSameDigest) : [];
  const followUp: FollowUp = { type, refIds: [refId, ...otherRefIds] };
  if (!isOptionalMailEnabled(context, userId, requiredSetting)) return;
  if (!createFollowUpContent(context, userId, followUp)) return;

  enqueueFollowUpMail(context, { userId, followUp, requiredSetting, expiresAt });
  context.database
    .insert(latestFollowUps)
    .values({ userId, type, queuedAt: now })
    .onConflictDoUpdate({
      target: [latestFollowUps.userId, latestFollowUps.type],
      set: { queuedAt: now },
    })
    .run();
  if (type === 'recap') {
    const coveredRefIds = listRecapRefIds(context, userId, refId);
    deleteUserCauses(context, userId, inArray(scheduledFollowUps.refId, coveredRefIds));
  }
}

export function postponeFollowUp(
  { database }: AppContext,
  cause: ScheduledFollowUp,
  dueAt: number,
): void {
  updateDueAt(database).run({ nextDueAt: dueAt, ...cause });
}

/** Postpones cause, or removes it and queues its mail if there is still something to say. */
export function processFollowUp(context: AppContext, cause: ScheduledFollowUp): void {
  const { database, clock } = context;
  const dueAt = getEarliestQueueTime(context, cause);
  if (dueAt > clock.now()) return postponeFollowUp(context, cause, dueAt);
  deleteCause(database).run(cause);
  if (cause.expiresAt > clock.now()) enqueueCauseMail(context, cause);
}
