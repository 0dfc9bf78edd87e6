import { and, eq, gt, not, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { pendingAnnouncements } from '../../database/schema/events';
import { privacySettings, searchAreas } from '../../database/schema/profiles';
import { calculateDistanceKm } from '../../shared/distance';
import { getEventStatus } from '../../shared/event-status';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { type EventRecord, findEvent } from '../events/event-records';
import { IS_SEARCH_FINISHED } from '../profiles/search-status';
import { loadBlockedIds } from '../relationships/relationships';
import { createEventNotification } from './notification-delivery';

// One batch blocks the event loop, so its size bounds the delay of other requests.
const BATCH_SIZE = 200;

type Announcement = typeof pendingAnnouncements.$inferSelect;

const selectSubscriberBatch = definePreparedQuery((database) =>
  database
    .select({
      userId: users.id,
      lat: searchAreas.lat,
      lng: searchAreas.lng,
      radiusKm: searchAreas.radiusKm,
    })
    .from(users)
    .innerJoin(searchAreas, eq(searchAreas.userId, users.id))
    .innerJoin(privacySettings, eq(privacySettings.userId, users.id))
    .where(
      and(
        gt(users.id, sql.placeholder('afterUserId')),
        eq(users.notifyNewEvent, true),
        IS_ACTIVE_USER,
        not(IS_SEARCH_FINISHED),
      ),
    )
    .orderBy(users.id)
    .limit(BATCH_SIZE),
);

/** Returns the last user id of a full batch, or undefined after the final batch. */
function notifySubscriberBatch(
  context: AppContext,
  event: EventRecord,
  afterUserId: string,
): string | undefined {
  const excludedIds = loadBlockedIds(context, event.hostId).add(event.hostId);
  const subscribers = selectSubscriberBatch(context.database).all({ afterUserId });
  for (const subscriber of subscribers) {
    if (
      calculateDistanceKm(subscriber, event) <= subscriber.radiusKm &&
      !excludedIds.has(subscriber.userId)
    ) {
      context.transactions.runIsolated(() =>
        createEventNotification(context, subscriber.userId, 'newEvent', event.id),
      );
    }
  }
  return subscribers[BATCH_SIZE - 1]?.userId;
}

/** Writes one batch and its progress in one transaction, so a restart loses and repeats nothing. */
export function continueAnnouncement(context: AppContext, announcement: Announcement): void {
  const { database, clock } = context;
  const event = findEvent(context, announcement.eventId);
  const isUpcoming = event && getEventStatus(event, clock.now()) === 'published';
  const lastUserId = isUpcoming
    ? notifySubscriberBatch(context, event, announcement.lastUserId)
    : undefined;

  const isAnnouncement = eq(pendingAnnouncements.eventId, announcement.eventId);
  if (lastUserId) {
    database.update(pendingAnnouncements).set({ lastUserId }).where(isAnnouncement).run();
  } else {
    database.delete(pendingAnnouncements).where(isAnnouncement).run();
  }
}

/** Writes the first batch of newEvent notifications. A job writes the remaining batches. */
export function startAnnouncement(context: AppContext, eventId: string): void {
  const announcement = { eventId, lastUserId: '' };
  context.database.insert(pendingAnnouncements).values(announcement).run();
  continueAnnouncement(context, announcement);
}

export function findPendingAnnouncement({ database }: AppContext): Announcement | undefined {
  return database.select().from(pendingAnnouncements).get();
}
